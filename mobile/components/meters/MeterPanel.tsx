import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipBar, PageFooter, RecordList } from '@/components/base';
import { PropertyChip } from '@/components/form';
import { usePagedRecords } from '@/hooks/data/records';
import { useAppNavigation } from '@/hooks/navigation';
import type { WorkListScope } from '@/utils/routes';
import { ReadingRow } from './ReadingRow';

export function MeterPanel(scope: WorkListScope): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [propertyId, setPropertyId] = useState(scope.propertyId);
  const place = { propertyId, unitId: scope.unitId };
  return (
    <>
      <RecordList
        list={usePagedRecords('meter-readings', place)}
        Row={ReadingRow}
        empty={{ icon: 'speedometer', text: t('meters.none'), hint: t('meters.noneHint') }}
        header={
          !scope.propertyId && (
            <ChipBar>
              <PropertyChip value={propertyId} onChange={setPropertyId} />
            </ChipBar>
          )
        }
      />
      <PageFooter>
        <Button
          grow
          icon="add"
          label={t('meters.new')}
          onPress={() => navigation.navigate('MeterForm', place)}
        />
      </PageFooter>
    </>
  );
}
