import { photoSchema, type Markup, type Photo } from '@genba/contract';
import type { ApiClient } from '@/services/api/client';
import type { EditTarget } from './send-edit';

export const markupOf = ({ caption, marks }: Markup): Markup => ({ caption, marks });

export function markupTarget(api: ApiClient, photoId: string): EditTarget<Photo, Markup> {
  const path = `/photos/${photoId}`;
  return {
    read: () => api.get(path, photoSchema),
    fieldsOf: markupOf,
    write: (markup, latest) =>
      api.send('put', `${path}/markup`, photoSchema, { ...markup, seen: markupOf(latest) }),
  };
}
