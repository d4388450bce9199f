import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/base';
import { OutboxCount } from '@/components/outbox/OutboxCount';

export function PropertiesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('common.tabs.Properties')} accessories={<OutboxCount />}>
      {null}
    </Page>
  );
}
