import { useDeferredValue, type ReactNode } from 'react';

/** Draws what starts out of view just after the screen has opened, so that it opens sooner. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
