import { limits, type PhotoParentType } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, DeliveryBadge, Label, Row, SectionCard } from '@/components/base';
import { useEnqueue } from '@/hooks/data/outbox';
import { useAllRecords } from '@/hooks/data/records';
import { usePhotoCapture } from '@/hooks/photos/capture';
import type { EntryPlace } from '@/services/outbox/entries';
import { photoIntent } from '@/services/outbox/kept-photos';
import { Picture } from './Picture';

export interface PhotoSectionProps {
  parentType: PhotoParentType;
  /** The record. Its `photoIds` tell which photos are still on their way. */
  parent: { id: string; delivery?: string; photoIds?: string[] };
  /** Names added photos in the outbox. */
  place: EntryPlace | null;
  title?: string;
  /** Added photos are marked as before or after the work. */
  phased?: boolean;
}

/** A saved record's photos with their uploaders, and the buttons that add more. */
export function PhotoSection({ parentType, parent, place, title }: PhotoSectionProps): ReactNode {
  const { t } = useTranslation();
  const enqueue = useEnqueue();
  const filter = { parentType, parentId: parent.id };
  const photos = useAllRecords('photos', filter, !parent.delivery).data ?? [];
  const { capture, busy } = usePhotoCapture(
    limits.photosPerParent - photos.length,
    async (kept) => {
      for (const photo of kept) await enqueue([photoIntent(photo, filter)], place);
    },
  );
  return (
    <SectionCard title={`${title ?? t('photos.title')} ${photos.length}/${limits.photosPerParent}`}>
      <Row wrap>
        {photos.map((photo, index) => (
          <Column key={photo.id} gap="xs">
            <Picture
              url={photo.thumbnailUrl}
              accessibilityLabel={t('photos.one', { index: index + 1 })}
              style={styles.tile}
            />
            <Label variant="caption">{photo.uploaderName ?? t('common.vendor')}</Label>
            <DeliveryBadge delivery={photo.delivery} />
          </Column>
        ))}
      </Row>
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
    </SectionCard>
  );
}

const styles = StyleSheet.create({ tile: { width: 96, height: 96 } });
