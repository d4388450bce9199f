import { repairCategories, urgencies, type RepairCategory } from '@genba/contract';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/base';
import { ChoiceField, DateField, Field, TextField } from '@/components/form';
import { ContractorField } from './ContractorField';

// The fields that the intake and the forms that change a repair share.

interface SharedProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  bare?: boolean;
}

export function KindFields<Values extends FieldValues, Output>(
  props: SharedProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const shared = props as SharedProps<FieldValues, Output>;
  return (
    <>
      <ChoiceField
        {...shared}
        name="category"
        label={t('repairs.fields.category')}
        columns={3}
        options={repairCategories.map((value) => ({ value, label: t(`terms.category.${value}`) }))}
      />
      <ChoiceField
        {...shared}
        name="urgency"
        label={t('repairs.fields.urgency')}
        options={urgencies.map((value) => ({
          value,
          label: t(`terms.urgency.${value}`),
          tone: value === 'urgent' ? 'danger' : 'primary',
        }))}
      />
    </>
  );
}

export function VisitFields<Values extends FieldValues, Output>({
  category,
  ...props
}: SharedProps<Values, Output> & { category: RepairCategory | null }): ReactNode {
  const { t } = useTranslation();
  const shared = props as SharedProps<FieldValues, unknown>;
  return (
    <>
      <ContractorField {...shared} category={category} />
      <DateField {...shared} optional name="visitDate" label={t('repairs.fields.visitDate')} />
    </>
  );
}

const entryAnswers = { allowed: true, refused: false, unknown: null } as const;
const answers = Object.keys(entryAnswers) as (keyof typeof entryAnswers)[];

/** Who reported it, and whether the unit may be entered while they are out. */
export function CallerFields<Values extends FieldValues, Output>(
  props: SharedProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const shared = props as SharedProps<FieldValues, Output>;
  const { field: mayEnter } = useController({ control: shared.control, name: 'mayEnter' });
  return (
    <>
      <TextField
        {...shared}
        optional
        name="reporterName"
        label={t('repairs.fields.reporterName')}
      />
      <TextField
        {...shared}
        optional
        name="reporterPhone"
        label={t('repairs.fields.reporterPhone')}
        inputMode="tel"
      />
      <Field bare={props.bare} optional label={t('repairs.fields.mayEnter')}>
        <Segmented
          label={t('repairs.fields.mayEnter')}
          options={answers.map((value) => ({ value, label: t(`repairs.entry.${value}`) }))}
          value={answers.find((answer) => entryAnswers[answer] === mayEnter.value)}
          onChange={(answer) => mayEnter.onChange(entryAnswers[answer])}
        />
      </Field>
    </>
  );
}
