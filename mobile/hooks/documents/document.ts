import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Loadable } from '@/hooks/data/cached';
import { useWorkspace } from '@/hooks/workspace';
import type { ApiClient } from '@/services/api/client';
import {
  removeTemporaryFile,
  writeTemporaryFile,
  type NamedBytes,
} from '@/services/device/temporary-files';

export interface OpenDocument extends NamedBytes {
  /** Its copy on this phone. */
  uri: string;
}

/** The name that the server gives it, else its title, ending in what it really is. */
function fileNameOf(disposition: string | undefined, title: string, mime: string): string {
  const [, given] = /filename\*=UTF-8''([^;]+)/.exec(disposition ?? '') ?? [];
  const stem = (given ? decodeURIComponent(given) : title).replace(/\.(pdf|jpe?g|png|webp)$/i, '');
  return `${stem}.${mime.replace(/^.*\//, '').replace('jpeg', 'jpg')}`;
}

async function fetchDocument(api: ApiClient, path: string, title: string): Promise<OpenDocument> {
  const { bytes, mime, disposition } = await api.download(path);
  const file = { name: fileNameOf(disposition, title, mime), mime, bytes: new Uint8Array(bytes) };
  return { ...file, uri: writeTemporaryFile(file) };
}

/** Fetched anew each time that it is opened, since a report's PDF changes with the report. */
export function useDocument(path: string, title: string): Loadable<OpenDocument> {
  const { api } = useWorkspace();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['document', path, title],
    queryFn: () => fetchDocument(api, path, title),
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
  useEffect(() => data && (() => removeTemporaryFile(data.uri)), [data]);
  return { data, error: isFetching ? null : error, retry: () => void refetch() };
}
