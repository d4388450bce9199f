import { useState } from 'react';
import { useWorkspace } from '@/hooks/workspace';
import { showFailure } from '@/services/feedback';
import type { KeptPhoto } from '@/services/outbox/kept-photos';
import { takePhotos, type PhotoSource } from '@/services/photos/take-photos';

export interface PhotoCapture {
  capture: (source: PhotoSource) => void;
  busy: boolean;
}

export function usePhotoCapture(
  room: number,
  onKept: (photos: KeptPhoto[]) => void | Promise<void>,
): PhotoCapture {
  const { files } = useWorkspace();
  const [busy, setBusy] = useState(false);
  return {
    busy,
    capture(source) {
      setBusy(true);
      takePhotos(files, source, room)
        .then(onKept)
        .catch(showFailure)
        .finally(() => setBusy(false));
    },
  };
}
