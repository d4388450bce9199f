import { excerpt } from '@genba/contract';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, Label, Sheet } from '@/components/base';
import type { IntakeForm } from '@/hooks/repairs/intake-form';
import { useLikelyDuplicates } from '@/hooks/repairs/lists';
import { RepairRow } from './RepairRow';

/** Shows what is open at the property before saving, so that one leak is not logged three times. */
export function AlreadyOpen({ intake: { form, addTo } }: { intake: IntakeForm }): ReactNode {
  const { t } = useTranslation();
  const [id, propertyId, unitId, category] = useWatch({
    control: form.control,
    name: ['id', 'propertyId', 'unitId', 'category'],
  });
  const repairs = useLikelyDuplicates({ id, propertyId, unitId, category });
  const [reviewing, setReviewing] = useState(false);
  const [likeliest] = repairs;
  if (!likeliest) return null;
  const close = (): void => setReviewing(false);
  return (
    <>
      <Banner
        text={`${t('repairs.alreadyOpen', { count: repairs.length })}: ${excerpt(likeliest.description, 28)}`}
        action={{ label: t('repairs.review'), onPress: () => setReviewing(true) }}
      />
      {reviewing && (
        <Sheet title={t('repairs.openHere')} onClose={close}>
          <Label variant="detail">{t('repairs.addHint')}</Label>
          {repairs.map((repair) => (
            <Column key={repair.id} role="group" aria-label={repair.description}>
              <RepairRow item={repair} onOpen={close} />
              <Button
                variant="outline"
                label={t('repairs.addToThis')}
                onPress={() => {
                  close();
                  addTo(repair);
                }}
              />
            </Column>
          ))}
        </Sheet>
      )}
    </>
  );
}
