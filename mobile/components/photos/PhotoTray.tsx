import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, IconButton, Row } from '@/components/base';
import { usePhotoCapture } from '@/hooks/photos/capture';
import type { KeptPhoto } from '@/services/outbox/kept-photos';
import { keptUrl } from '@/services/outbox/previews';
import { Picture } from './Picture';

export interface PhotoTrayProps {
  photos: KeptPhoto[];
  onChange: (photos: KeptPhoto[]) => void;
  /** How many it may hold. */
  limit: number;
}

/** The photos of a form that is not saved yet, and the buttons that add to them. */
export function PhotoTray({ photos, onChange, limit }: PhotoTrayProps): ReactNode {
  const { t } = useTranslation();
  const { capture, busy } = usePhotoCapture(limit - photos.length, (kept) =>
    onChange([...photos, ...kept]),
  );
  return (
    <Column>
      <Row wrap>
        {photos.map((photo, index) => (
          <Column key={photo.id}>
            <Picture
              url={keptUrl(photo.file)}
              accessibilityLabel={t('photos.one', { index: index + 1 })}
              style={styles.tile}
            />
            <IconButton
              icon="trash-outline"
              label={t('photos.remove')}
              onPress={() => onChange(photos.filter((other) => other !== photo))}
            />
          </Column>
        ))}
      </Row>
      {photos.length < limit && (
        <Row>
          <Button
            grow
            variant="outline"
            icon="camera"
            label={t('photos.take')}
            busy={busy}
            onPress={() => capture('camera')}
          />
          <Button
            grow
            variant="outline"
            icon="images"
            label={t('photos.choose')}
            disabled={busy}
            onPress={() => capture('library')}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ tile: { width: 96, height: 96 } });
