import { checkResults, type CheckResult } from '@genba/contract';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Entry, Segmented } from '@/components/base';
import { FaultLine, OwnerReads } from '@/components/form';
import { TOUCH_SIZE, type Tone } from '@/theme';

export const resultTones: Record<CheckResult, Tone> = {
  ok: 'success',
  problem: 'danger',
  na: 'neutral',
};

interface Answers {
  checklist: { result: CheckResult | null; note: string }[];
}

interface AnswerFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  index: number;
  title: string;
  withNote: boolean;
  /** The last visit's note, which starts this one. Never a repair's text: the owner reads notes. */
  knownProblem?: string;
}

/** One checklist item's result and note. */
export function AnswerFields<Values extends FieldValues & Answers, Output>(
  props: AnswerFieldsProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const { index, title, withNote, knownProblem } = props;
  const control = props.control as unknown as Control<Answers>;
  const result = useController({ control, name: `checklist.${index}.result` }).field;
  const { field: note, fieldState } = useController({ control, name: `checklist.${index}.note` });
  function answer(next: CheckResult): void {
    result.onChange(next);
    if (!knownProblem) return;
    if (next === 'problem' && note.value === '') note.onChange(knownProblem);
    else if (next !== 'problem' && note.value === knownProblem) note.onChange('');
  }
  return (
    <>
      <Segmented
        label={title}
        options={checkResults.map((value) => ({
          value,
          label: t(`terms.checkResult.${value}`),
          tone: resultTones[value],
        }))}
        value={result.value}
        onChange={answer}
      />
      {withNote && (
        <Entry
          multiline
          label={t('reports.noteOn', { title })}
          placeholder={t(result.value === 'problem' ? 'reports.whatIsWrong' : 'reports.note')}
          value={note.value}
          onChangeText={note.onChange}
          style={styles.note}
        />
      )}
      {withNote && <OwnerReads />}
      <FaultLine fault={fieldState.error?.message} />
    </>
  );
}

const styles = StyleSheet.create({ note: { minHeight: TOUCH_SIZE } });
