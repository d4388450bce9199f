import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Column, Fault, Label, Row } from '@/components/base';
import { describeFault } from '@/services/feedback';

export interface FieldProps {
  label: string;
  optional?: boolean;
  /** Without its own card, to sit in one beside other fields. */
  bare?: boolean;
}

/** A field that is tied to one value of a form. */
export interface BoundFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** `fault` is the schema's message. */
export function FaultLine({ fault }: { fault: string | undefined }): ReactNode {
  if (fault === undefined) return null;
  return (
    <Fault>
      <Label role="alert" variant="detail" bold color="danger">
        {describeFault(fault)}
      </Label>
    </Fault>
  );
}

/** A label, an input and its error, on a card of their own. */
export function Field({
  label,
  optional,
  bare,
  fault,
  children,
}: FieldProps & { fault?: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const Frame = bare ? Column : Card;
  return (
    <Frame>
      <Row>
        <Label variant={bare ? 'detail' : 'strong'} bold>
          {label}
        </Label>
        {optional && <Label variant="caption">{t('common.optional')}</Label>}
      </Row>
      {children}
      <FaultLine fault={fault} />
    </Frame>
  );
}
