import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar, Page, RecordList } from '@/components/base';
import { RenewalRow } from '@/components/properties/RenewalRow';
import { useAllRecords, usePagedRecords } from '@/hooks/data/records';
import type { ScreenProps } from '@/hooks/navigation';

export function RenewalsScreen({ route, navigation }: ScreenProps<'Renewals'>): ReactNode {
  const { t } = useTranslation();
  const longOverdue = route.params?.list === 'long-overdue';
  const total = useAllRecords('renewals', { longOverdue: true }).data?.length ?? 0;
  const lists = (
    <ChipBar>
      <Chip
        label={t('properties.renewal.current')}
        selected={!longOverdue}
        onPress={() => navigation.setParams({ list: undefined })}
      />
      <Chip
        label={t('properties.renewal.longOverdue', { total })}
        selected={longOverdue}
        onPress={() => navigation.setParams({ list: 'long-overdue' })}
      />
    </ChipBar>
  );
  return (
    <Page
      body="list"
      title={t('home.renewals')}
      subtitle={t(`properties.renewal.${longOverdue ? 'longOverdueWindow' : 'window'}`)}
    >
      <RecordList
        list={usePagedRecords('renewals', { longOverdue })}
        Row={RenewalRow}
        header={(total > 0 || longOverdue) && lists}
        empty={{ icon: 'document-text', text: t('properties.renewal.none') }}
      />
    </Page>
  );
}
