import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useWorkspace } from '@/hooks/workspace';
import { i18n } from '@/locales';
import { savedFeedback } from '@/services/device/haptics';
import { confirm, pointAtFault, shieldFromTaps, showFailure } from '@/services/feedback';
import { photosSettled } from '@/services/photos/under-way';
import { useAskBeforeLeaving } from './leaving';

export interface DraftedFormOptions<Values, Output> {
  /** The draft's name: the form and what it was opened for. Null keeps no draft. */
  draftName: string | null;
  /** Checks the values and turns them into what is saved. Use the contract's schema. */
  schema: z.ZodType<Output>;
  /** The values when there is no draft. `id` becomes the record's id. */
  initial: () => Values;
  /** Saves, and resolves to false or throws if it did not. */
  save: (output: Output, values: Values) => Promise<boolean | void>;
  onSaved: (output: Output) => void;
  /** After the user has thrown the draft away. */
  onDiscarded: () => void;
}

export interface DraftedForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** The values that it opened with: the draft's, or the initial ones. */
  opened: Values;
  /** A second tap, however quick, saves nothing more. */
  submit: () => void;
  draftName: string | null;
  saving: boolean;
  /** There are edits that no draft holds: those of a correction, or any on a full disk. */
  unkept: boolean;
  discard: () => void;
  /** Drops the draft, for a form whose content has gone elsewhere. */
  finish: () => void;
}

/** A building alone is no draft: kept, it would be wrong at the next one. */
function apartFromPlace({ propertyId, unitId, ...typed }: FieldValues): string {
  return JSON.stringify(typed);
}

function explainRefusal(): void {
  pointAtFault();
  showFailure(i18n.t('common.checkFields'));
}

/** A form whose values are stored as the user types, so a kill or the back button loses nothing. */
export function useDraftedForm<Values extends FieldValues & { id: string }, Output>(
  options: DraftedFormOptions<Values, Output>,
): DraftedForm<Values, Output> {
  const { draftName, schema, initial, save, onSaved, onDiscarded } = options;
  const { drafts } = useWorkspace();
  const { t } = useTranslation();
  const { name: routeName, params } = useRoute();
  const [opened] = useState<Values>(() => ({
    ...initial(),
    ...(draftName === null ? undefined : drafts.get(draftName)?.values),
  }));
  const form = useForm<Values, unknown, Output>({
    shouldFocusError: false,
    defaultValues: opened as DefaultValues<Values>,
    resolver: zodResolver(schema as z.ZodType<FieldValues, FieldValues>) as Resolver<
      Values,
      unknown,
      Output
    >,
  });
  const phase = useRef<'editing' | 'saving' | 'finished'>('editing');
  const [saving, setSaving] = useState(false);
  const [unkept, setUnkept] = useState(false);
  useAskBeforeLeaving(unkept, () => phase.current === 'finished');

  useEffect(() => {
    let stored = JSON.stringify(form.getValues());
    const untouched = apartFromPlace(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values);
        if (phase.current === 'finished' || json === stored) return;
        stored = json;
        if (draftName === null) return setUnkept(true);
        if (!drafts.get(draftName) && apartFromPlace(values) === untouched) return;
        const draft = {
          name: draftName,
          values: JSON.parse(json) as Values,
          route: { name: routeName, params },
        };
        drafts.put(draft).then(
          () => setUnkept(false),
          (error: unknown) => {
            setUnkept(true);
            showFailure(error);
          },
        );
      },
    });
  }, [form, drafts, draftName, routeName, params]);

  function finish(): void {
    phase.current = 'finished';
    // A draft that stays behind is dropped at the next start.
    if (draftName !== null) drafts.remove(draftName).catch(() => {});
  }

  async function saveOnce(output: Output): Promise<void> {
    if (phase.current !== 'editing') return;
    phase.current = 'saving';
    const saved = await save(output, form.getValues()).catch((error: unknown) => {
      showFailure(error);
      return false;
    });
    if (saved === false) {
      phase.current = 'editing';
      return;
    }
    finish();
    savedFeedback();
    shieldFromTaps();
    onSaved(output);
  }

  async function discard(): Promise<void> {
    const question = { title: t('common.discardDraftQuestion'), action: t('common.discard') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    finish();
    onDiscarded();
  }

  async function checkAndSave(): Promise<void> {
    // A photo that is still being compressed belongs to this record.
    if (!(await photosSettled())) return showFailure(t('photos.someLeftOut'));
    // `handleSubmit` draws every field again, which only a refusal needs.
    const checked = schema.safeParse(form.getValues());
    await (checked.success
      ? saveOnce(checked.data)
      : form.handleSubmit(saveOnce, explainRefusal)());
  }

  async function submit(): Promise<void> {
    if (phase.current !== 'editing') return;
    setSaving(true);
    await checkAndSave();
    if (phase.current === 'editing') setSaving(false);
  }

  return {
    form,
    opened,
    draftName,
    saving,
    unkept,
    finish,
    submit: () => void submit(),
    discard: () => void discard(),
  };
}
