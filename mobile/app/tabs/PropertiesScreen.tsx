import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Page, Row, Segmented } from '@/components/base';
import { OutboxCount } from '@/components/outbox/OutboxCount';
import { PropertyResults, PropertySearch, SortChoice } from '@/components/properties/Browsing';
import { useQueryStore } from '@/hooks/properties/browse';
import { useTextRoom, useTextScale } from '@/hooks/text-scale';

const views = ['list', 'map'] as const;
const TOGGLE_WIDTH = 96;
/** Below it, the title's line has no room for both the toggle and the outbox's count. */
const ROOMY_WIDTH = 390;

export function PropertiesScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useQueryStore();
  const [view, setView] = useState<(typeof views)[number]>('list');
  const isRoomy = useTextRoom() >= ROOMY_WIDTH;
  const toggle = (
    <View style={{ width: TOGGLE_WIDTH * useTextScale() }}>
      <Segmented
        label={t('properties.view')}
        options={views.map((value) => ({ value, label: t(`properties.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </View>
  );
  return (
    <Page
      body="list"
      title={t('common.tabs.Properties')}
      accessories={
        <>
          <OutboxCount />
          {isRoomy && toggle}
        </>
      }
      controls={
        <>
          <Row>
            <Column grow>
              <PropertySearch store={store} />
            </Column>
            {!isRoomy && toggle}
          </Row>
          {view === 'list' && <SortChoice store={store} />}
        </>
      }
    >
      <PropertyResults store={store} view={view} />
    </Page>
  );
}
