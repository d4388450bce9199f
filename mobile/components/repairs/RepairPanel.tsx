import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PageFooter, RecordList } from '@/components/base';
import { usePagedRecords } from '@/hooks/data/records';
import { useAppNavigation } from '@/hooks/navigation';
import type { WorkListScope } from '@/utils/routes';
import { RepairRow } from './RepairRow';

export function RepairPanel({ propertyId, unitId }: WorkListScope): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const repairs = usePagedRecords('repairs', { status: 'open', propertyId, unitId });
  return (
    <>
      <RecordList
        list={repairs}
        Row={RepairRow}
        empty={{ icon: 'construct', text: t('repairs.none') }}
      />
      <PageFooter>
        <Button
          grow
          icon="add"
          label={t('repairs.new')}
          onPress={() => navigation.navigate('RepairIntake', { propertyId, unitId })}
        />
      </PageFooter>
    </>
  );
}
