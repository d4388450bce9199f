import type { ReactNode } from 'react';
import type { WorkListScope } from '@/utils/routes';

export function MoveInPanel(_scope: WorkListScope): ReactNode {
  return null;
}

export function MoveOutPanel(_scope: WorkListScope): ReactNode {
  return null;
}
