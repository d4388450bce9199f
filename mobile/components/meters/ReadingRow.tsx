import type { MeterType } from '@genba/contract';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  DeliveryBadge,
  Facts,
  IconRow,
  Label,
  Row,
  Sheet,
  type IconName,
} from '@/components/base';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { RowThumbnail } from '@/components/photos/Picture';
import { useRecord } from '@/hooks/data/records';
import { useFormats } from '@/hooks/formats';
import type { Shown } from '@/services/cache/overlay';
import { dotted, placeName } from '@/utils/formats';

const icons: Record<MeterType, IconName> = { water: 'water', electric: 'flash', gas: 'flame' };

function ReadingSheet({
  reading,
  onClose,
}: {
  reading: Shown<'meter-readings'>;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormats();
  const photo = useRecord('photos', reading.photoId ?? undefined).data;
  const shown = (value: number | null): string => (value === null ? '–' : format.number(value));
  return (
    <Sheet title={placeName(reading)} onClose={onClose}>
      <Facts
        facts={[
          [t('meters.type'), t(`terms.meterType.${reading.meterType}`)],
          [t('meters.value'), shown(reading.value)],
          [t('meters.previous'), shown(reading.previousValue)],
          [t('meters.usage'), shown(reading.usage)],
          [
            t('meters.readAt'),
            dotted(format.dayAndClock(reading.readAt), reading.readByName ?? t('common.office')),
          ],
        ]}
      />
      {photo && <PhotoStrip photos={[photo]} />}
    </Sheet>
  );
}

export const ReadingRow = memo(function ReadingRow({
  item,
}: {
  item: Shown<'meter-readings'>;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormats();
  // A list recycles its rows, so the sheet is tied to a reading and not to the row.
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <>
      <IconRow
        icon={icons[item.meterType]}
        leading={item.thumbnailUrl && <RowThumbnail url={item.thumbnailUrl} />}
        title={placeName(item)}
        subtitle={dotted(t(`terms.meterType.${item.meterType}`), format.dayAndClock(item.readAt))}
        trailing={<Label bold>{format.number(item.value)}</Label>}
        onPress={() => setOpenId(item.id)}
      >
        <Row wrap gap="xs">
          {item.usage !== null && (
            <Badge
              tone="primary"
              label={t('meters.usageOf', { usage: format.number(item.usage) })}
            />
          )}
          {item.replaced && <Badge tone="secondary" label={t('meters.replaced')} />}
          <DeliveryBadge delivery={item.delivery} />
        </Row>
      </IconRow>
      {openId === item.id && <ReadingSheet reading={item} onClose={() => setOpenId(null)} />}
    </>
  );
});
