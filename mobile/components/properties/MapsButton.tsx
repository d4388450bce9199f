import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/base';
import { openInMapsApp } from '@/services/device/other-apps';
import { showFailure } from '@/services/feedback';
import type { MapPlace } from '@/utils/map-links';

export function MapsButton({ place }: { place: MapPlace }): ReactNode {
  const { t } = useTranslation();
  const open = (): void =>
    void openInMapsApp(place).catch(() => showFailure(t('properties.noMapsApp')));
  return (
    <Button variant="plain" icon="navigate" label={t('properties.openInMaps')} onPress={open} />
  );
}
