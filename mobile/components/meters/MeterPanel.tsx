import type { ReactNode } from 'react';
import type { WorkListScope } from '@/utils/routes';

export function MeterPanel(_scope: WorkListScope): ReactNode {
  return null;
}
