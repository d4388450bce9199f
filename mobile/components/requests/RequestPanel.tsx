import type { ReactNode } from 'react';
import type { WorkListScope } from '@/utils/routes';

export function RequestPanel(_scope: WorkListScope): ReactNode {
  return null;
}
