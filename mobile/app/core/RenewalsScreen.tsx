import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, RecordList } from '@/components/base';
import { RenewalRow } from '@/components/properties/RenewalRow';
import { usePagedRecords } from '@/hooks/data/records';

export function RenewalsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page body="list" title={t('home.renewals')} subtitle={t('properties.renewal.window')}>
      <RecordList
        list={usePagedRecords('renewals', {})}
        Row={RenewalRow}
        empty={{ icon: 'document-text', text: t('properties.renewal.none') }}
      />
    </Page>
  );
}
