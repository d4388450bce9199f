import type { FieldConflict, FieldEdit, RecordOf, Resource } from '@genba/contract';
import { useOnlineAction } from '@/hooks/data/online-action';
import type { ApiClient } from '@/services/api/client';
import { sendEdit, type EditTarget } from '@/services/edits/send-edit';

export type SaveOnline<Name extends Resource> = <Fields extends object>(
  target: (api: ApiClient) => EditTarget<RecordOf<Name>, Fields>,
  edit: FieldEdit<Fields>,
) => Promise<boolean | FieldConflict[]>;

/** The `save` of an edit form whose record is changed online. `onSent` hears of a saved record. */
export function useOnlineEdit<Name extends Resource>(
  resource: Name,
  onSent?: (record: RecordOf<Name>) => void,
): SaveOnline<Name> {
  const { run } = useOnlineAction();
  return async (target, edit) => {
    let found: FieldConflict[] = [];
    const isSent = await run(async ({ api, written }) => {
      const { record, conflicts } = await sendEdit(target(api), edit);
      written(resource, record);
      found = conflicts;
      if (conflicts.length === 0) onSent?.(record);
    });
    return found.length > 0 ? found : isSent;
  };
}
