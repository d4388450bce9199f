import type { ReactNode } from 'react';
import type { WorkListScope } from '@/utils/routes';

export function ReportPanel(_scope: WorkListScope): ReactNode {
  return null;
}
