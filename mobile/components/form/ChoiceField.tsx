import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Segmented, type SegmentedProps } from '@/components/base';
import { Field, type BoundFieldProps } from './Field';

export function ChoiceField<Values extends FieldValues, Output, Value extends string | boolean>(
  props: BoundFieldProps<Values, Output> & Pick<SegmentedProps<Value>, 'options' | 'columns'>,
): ReactNode {
  const { control, name, options, columns, ...frame } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...frame} chosen fault={fieldState.error?.message}>
      <Segmented<Value>
        label={frame.label}
        options={options}
        columns={columns}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
