import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, IconRow, Row } from '@/components/base';

interface AttachmentRowProps {
  name: string;
  sizeBytes: number;
  onOpen?: () => void;
  onRemove?: () => void;
}

function sizeText(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1024 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

export function AttachmentRow({
  name,
  sizeBytes,
  onOpen,
  onRemove,
}: AttachmentRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <Column grow>
        <IconRow
          icon="document-attach"
          title={name}
          subtitle={sizeText(sizeBytes)}
          onPress={onOpen}
        />
      </Column>
      {onRemove && (
        <IconButton
          icon="trash-outline"
          color="textSoft"
          label={t('requests.remove', { name })}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}
