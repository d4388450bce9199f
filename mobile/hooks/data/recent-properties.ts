import { useMemo } from 'react';
import { useWorkspace } from '@/hooks/workspace';
import { lastOpenedFirst } from '@/services/sync/kept-properties';
import { usePropertyIndex } from './directory';

/** The properties that screens have shown on this phone, the latest first. */
export function useRecentPropertyIds(): string[] {
  const { cache } = useWorkspace();
  const properties = usePropertyIndex().data?.byCode;
  return useMemo(
    () => lastOpenedFirst(properties ?? [], cache).map(({ id }) => id),
    [cache, properties],
  );
}
