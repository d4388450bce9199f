import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Label } from './Label';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface CheckRowProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Under the label. */
  children?: ReactNode;
}

export function CheckRow({ label, checked, onChange, children }: CheckRowProps): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)}>
      <Row gap="md">
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={30}
          color={checked ? 'success' : 'textFaint'}
        />
        <Column grow gap="xs">
          <Label>{label}</Label>
          {children}
        </Column>
      </Row>
    </Touchable>
  );
}
