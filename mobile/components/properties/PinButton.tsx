import type { Property } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/base';
import { usePinHere } from '@/hooks/properties/pin';

export function PinButton({ property }: { property: Property }): ReactNode {
  const { t } = useTranslation();
  const { pinHere, busy } = usePinHere(property);
  const label = t(property.lat === null ? 'visits.pin.set' : 'visits.pin.move');
  return <Button variant="plain" icon="location" label={label} busy={busy} onPress={pinHere} />;
}
