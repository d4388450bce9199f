import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, type BoundFieldProps } from '@/components/form';
import type { KeptPhoto } from '@/services/outbox/kept-photos';
import { PhotoTray } from './PhotoTray';

/** A form's value of `KeptPhoto[]`. */
export function PhotoField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output> & { limit: number },
): ReactNode {
  const { t } = useTranslation();
  const { control, name, limit, label, ...frame } = props;
  const { field, fieldState } = useController({ control, name });
  const photos = field.value as KeptPhoto[];
  return (
    <Field
      {...frame}
      label={limit > 1 ? `${label} ${photos.length}/${limit}` : label}
      fault={fieldState.error?.message}
      missing={t('photos.missing')}
    >
      <PhotoTray
        photos={photos}
        onChange={field.onChange}
        limit={limit}
        slot={name}
        ownerReads={frame.ownerReads}
      />
    </Field>
  );
}
