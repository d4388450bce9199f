import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, SearchBox, Segmented } from '@/components/base';
import { OutboxCount } from '@/components/outbox/OutboxCount';
import { PropertyList } from '@/components/properties/PropertyList';
import { propertySorts, usePropertyControls } from '@/hooks/properties/browse';

export function PropertiesScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, settled, change } = usePropertyControls();
  return (
    <Page
      body="list"
      title={t('common.tabs.Properties')}
      accessories={<OutboxCount />}
      controls={
        <>
          <SearchBox
            placeholder={t('places.search')}
            value={query.typed}
            onChange={(typed) => change({ typed })}
          />
          <Segmented
            label={t('properties.sort')}
            options={propertySorts.map((value) => ({
              value,
              label: t(`properties.sorts.${value}`),
            }))}
            value={query.sort}
            onChange={(sort) => change({ sort })}
          />
        </>
      }
    >
      <PropertyList query={settled} change={change} />
    </Page>
  );
}
