import type { ReactNode } from 'react';
import { useSavedPhotoEditing } from '@/hooks/photos/editing';
import type { Shown } from '@/services/records/changes';
import { PhotoGrid } from './PhotoGrid';

/** A few saved photos, such as a checklist item's. */
export function PhotoStrip({ photos }: { photos: Shown<'photos'>[] }): ReactNode {
  const editing = useSavedPhotoEditing();
  return photos.length > 0 && <PhotoGrid photos={photos} editing={editing} />;
}
