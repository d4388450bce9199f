import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '@/components/base';
import type { BoundFieldProps } from '@/components/form';

export function ReplacedField<Values extends FieldValues, Output>(
  props: Pick<BoundFieldProps<Values, Output>, 'control' | 'name'>,
): ReactNode {
  const { t } = useTranslation();
  const { field } = useController(props);
  return (
    <CheckRow
      label={t('meters.wasReplaced')}
      checked={field.value === true}
      onChange={field.onChange}
    />
  );
}
