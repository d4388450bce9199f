import { repairCategories, urgencies } from '@genba/contract';
import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, DateField, TextField } from '@/components/form';

// The fields that the intake and the edit sheet share.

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

export function VisitFields<Values extends FieldValues, Output>(
  props: SharedProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const shared = props as SharedProps<FieldValues, Output>;
  return (
    <>
      <TextField {...shared} optional name="contractor" label={t('repairs.fields.contractor')} />
      <DateField {...shared} optional name="visitDate" label={t('repairs.fields.visitDate')} />
    </>
  );
}
