import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Label, Row } from '@/components/base';

/** Stands beside every field whose text is printed in an owner's documents. */
export function OwnerReads(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Icon name="eye-outline" size={16} color="secondary" />
      <Label variant="caption" color="secondary" style={{ flexShrink: 1 }}>
        {t('documents.ownerReads')}
      </Label>
    </Row>
  );
}
