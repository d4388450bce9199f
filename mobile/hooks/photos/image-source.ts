import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useWorkspace } from '@/hooks/workspace';
import { keptFileOf } from '@/services/outbox/previews';

/** What to show for a photo's URL, whether it is on the server or still on the phone. */
export function useImageSource(url: string): ImageSource | null {
  const { api, files } = useWorkspace();
  const file = keptFileOf(url);
  const { data: uri } = useQuery({
    queryKey: ['kept-file', file],
    queryFn: () => files.uriOf(file ?? ''),
    enabled: file !== null,
  });
  return useMemo(
    () => (file === null ? api.sourceOf(url) : uri ? { uri } : null),
    [api, url, file, uri],
  );
}
