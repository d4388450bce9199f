import { recordSchemaOf, type RecordOf } from '@genba/contract';
import type { ApiClient } from '@/services/api/client';
import type { EditTarget } from './send-edit';

export type MessageResource = 'posts' | 'comments';

export interface MessageFields {
  body: string;
  mentions: string[];
}

export function messageTarget<Name extends MessageResource>(
  api: ApiClient,
  resource: Name,
  id: string,
): EditTarget<RecordOf<Name>, MessageFields> {
  const path = `/${resource}/${id}`;
  const schema = recordSchemaOf(resource);
  return {
    read: () => api.get(path, schema),
    fieldsOf: ({ body, mentions }) => ({ body, mentions }),
    write: (fields, latest) =>
      api.send('patch', path, schema, { ...fields, seen: { body: latest.body } }),
  };
}
