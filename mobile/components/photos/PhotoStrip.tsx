import type { ReactNode } from 'react';
import type { Shown } from '@/services/cache/overlay';
import { PhotoGrid } from './PhotoGrid';

/** A few photos to look at, such as a checklist item's. */
export function PhotoStrip({ photos }: { photos: Shown<'photos'>[] }): ReactNode {
  return photos.length > 0 && <PhotoGrid photos={photos} />;
}
