import type { Repair } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Facts, SectionCard } from '@/components/base';
import { useFormats } from '@/hooks/formats';
import { useAppNavigation } from '@/hooks/navigation';
import { useRepairFacts } from './repair-facts';

export function RepairDetails({ repair }: { repair: Repair }): ReactNode {
  const { t } = useTranslation();
  const format = useFormats();
  const navigation = useAppNavigation();
  const factsOf = useRepairFacts(repair);
  return (
    <SectionCard
      title={t('repairs.details')}
      accessory={
        <Button
          variant="plain"
          label={t('repairs.editDetails')}
          onPress={() => navigation.navigate('RepairEdit', { id: repair.id })}
        />
      }
    >
      <Facts
        facts={[
          ...factsOf([
            'category',
            'urgency',
            'reporterName',
            'mayEnter',
            'completedOn',
            'ownerSummary',
          ]),
          [t('repairs.fields.createdAt'), format.dayAndClock(repair.createdAt)],
          [t('repairs.fields.createdBy'), repair.createdByName ?? t('common.office')],
        ]}
      />
    </SectionCard>
  );
}
