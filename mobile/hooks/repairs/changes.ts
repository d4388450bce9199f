import {
  repairChangeInput,
  repairSchema,
  type Repair,
  type RepairChangeInput,
} from '@genba/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { useOnlineAction } from '@/hooks/data/online-action';
import { useAskBeforeLeaving } from '@/hooks/forms/leaving';
import { confirmLeaving } from '@/services/feedback';

export interface RepairChanges {
  /** Resolves to whether it was applied. A change against an older version is refused, with a message. */
  change: (change: RepairChangeInput) => Promise<boolean>;
  busy: boolean;
}

export function useRepairChanges(id: string): RepairChanges {
  const { run, busy } = useOnlineAction();
  return {
    busy,
    change: (change) =>
      run(async ({ api, written }) =>
        written('repairs', await api.send('patch', `/repairs/${id}`, repairSchema, change)),
      ),
  };
}

type DetailValues = z.input<typeof repairChangeInput>;

export interface RepairDetailsForm {
  control: Control<DetailValues, unknown, RepairChangeInput>;
  submit: () => void;
  /** Asks first if anything was changed. */
  leave: () => void;
  busy: boolean;
}

export function useRepairDetailsForm(repair: Repair, onDone: () => void): RepairDetailsForm {
  const { change, busy } = useRepairChanges(repair.id);
  const [opened] = useState((): DetailValues => {
    const { version, category, urgency, description, contractor, visitDate } = repair;
    return { version, category, urgency, description, contractor, visitDate };
  });
  const [seenVersion, setSeenVersion] = useState(repair.version);
  const [refused, setRefused] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(repairChangeInput),
    defaultValues: opened,
  });
  useAskBeforeLeaving(isDirty);
  // Once told of a conflict, the user may save again over the version that has now arrived.
  if (refused && repair.version !== seenVersion) {
    setSeenVersion(repair.version);
    setRefused(false);
  }
  const submit = handleSubmit(async (values) => {
    const edited = Object.entries(values).filter(
      ([field, value]) => value !== opened[field as keyof typeof opened],
    );
    if (await change({ ...Object.fromEntries(edited), version: seenVersion })) onDone();
    else setRefused(true);
  });
  async function leave(): Promise<void> {
    if (!isDirty || (await confirmLeaving())) onDone();
  }
  return { control, busy, submit: () => void submit(), leave: () => void leave() };
}
