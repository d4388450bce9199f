import { unitSchema, type Property, type Unit } from '@genba/contract';
import { useTranslation } from 'react-i18next';
import { useOnlineAction } from '@/hooks/data/online-action';
import { useFormats } from '@/hooks/formats';
import { confirm, showNotice } from '@/services/feedback';
import { placeName } from '@/utils/formats';

/** Asks first, since a recorded renewal goes to the office. */
export function useRenewalRecording(
  property: Property,
  unit: Unit,
): { record: (dueDate: string) => Promise<void>; busy: boolean } {
  const { t } = useTranslation();
  const format = useFormats();
  const { run, busy } = useOnlineAction();
  async function record(dueDate: string): Promise<void> {
    const names = { propertyCode: property.code, propertyName: property.name };
    const place = placeName({ ...names, unitNumber: unit.number });
    const agreed = await confirm({
      title: t('properties.renewal.question'),
      message: t('properties.renewal.consequence', { place, date: format.date(dueDate) }),
      action: t('properties.renewal.action'),
    });
    if (!agreed) return;
    await run(async ({ api, written }) => {
      const renewed = await api.send('post', `/units/${unit.id}/renewal`, unitSchema, { dueDate });
      written('units', renewed);
      written('renewals', { ...renewed, ...names }, { removed: true });
      showNotice(t('properties.renewal.recorded'));
    });
  }
  return { record, busy };
}
