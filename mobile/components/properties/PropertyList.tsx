import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, RecordList } from '@/components/base';
import {
  useBrowsedProperties,
  type BrowsedProperties,
  type PropertyControls,
} from '@/hooks/properties/browse';
import { openPermissionSettings } from '@/services/device/other-apps';
import { DistanceOrigin, PropertyRow } from './PropertyRow';
import { ScopeBar, useEmptyProperties } from './ScopeBar';

function FallbackBanner({ fallback, locate }: BrowsedProperties): ReactNode {
  const { t } = useTranslation();
  if (!fallback) return null;
  const text = t(`properties.${fallback}`);
  if (fallback === 'locating') return <Banner tone="primary" icon="locate" text={text} />;
  const retry = { label: t('common.retry'), onPress: () => void locate() };
  if (fallback === 'unavailable') return <Banner icon="location" text={text} action={retry} />;
  return openPermissionSettings ? (
    <Banner
      icon="location"
      text={text}
      action={{ label: t('properties.openSettings'), onPress: openPermissionSettings }}
    />
  ) : (
    <Banner icon="location" text={`${text} ${t('properties.deniedInBrowser')}`} action={retry} />
  );
}

export const PropertyList = memo(function PropertyList({
  query,
  change,
}: PropertyControls): ReactNode {
  const browsed = useBrowsedProperties(query);
  return (
    <DistanceOrigin value={browsed.origin}>
      <RecordList
        subject={[query.sort, browsed.origin !== null, query.mineOnly, query.typed].join()}
        list={browsed}
        Row={PropertyRow}
        empty={useEmptyProperties(browsed, change)}
        onRefresh={query.sort === 'distance' ? browsed.locate : undefined}
        header={
          <>
            <ScopeBar total={browsed.data?.length} mineOnly={query.mineOnly} change={change} />
            <FallbackBanner {...browsed} />
          </>
        }
      />
    </DistanceOrigin>
  );
});
