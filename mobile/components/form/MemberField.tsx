import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, IconRow } from '@/components/base';
import { useActiveMembers } from '@/hooks/data/directory';
import { Field, type BoundFieldProps } from './Field';

interface MemberSheetProps {
  title: string;
  value: string | null;
  onChoose: (memberId: string | null) => void;
  onClose: () => void;
  /** Offers "nobody" under this label. */
  noneLabel?: string;
}

export function MemberSheet({ noneLabel, ...sheet }: MemberSheetProps): ReactNode {
  const members = useActiveMembers().map(({ id, displayName }) => ({
    value: id,
    label: displayName,
  }));
  const none = noneLabel ? [{ value: null, label: noneLabel }] : [];
  return <ChoiceSheet<string | null> {...sheet} options={[...none, ...members]} />;
}

export function MemberField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const { control, name, ...frame } = props;
  const { field, fieldState } = useController({ control, name });
  const [choosing, setChoosing] = useState(false);
  const member = useActiveMembers().find(({ id }) => id === field.value);
  return (
    <Field {...frame} chosen fault={fieldState.error?.message}>
      <IconRow
        icon="person"
        title={member?.displayName ?? t('common.select')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <MemberSheet
          title={frame.label}
          value={field.value}
          noneLabel={frame.optional ? t('common.unassigned') : undefined}
          onChoose={field.onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
}
