import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore, type StoreApi } from 'zustand';
import { SearchBox, Segmented } from '@/components/base';
import { propertySorts, type PropertyQuery } from '@/hooks/properties/browse';
import { PropertyList } from './PropertyList';
import { PropertyMap } from './PropertyMap';

interface Browsing {
  store: StoreApi<PropertyQuery>;
}

export function PropertySearch({ store }: Browsing): ReactNode {
  const { t } = useTranslation();
  return (
    <SearchBox
      placeholder={t('places.search')}
      value={useStore(store, (query) => query.typed)}
      onChange={(typed) => store.setState({ typed })}
    />
  );
}

export function SortChoice({ store }: Browsing): ReactNode {
  const { t } = useTranslation();
  return (
    <Segmented
      label={t('properties.sort')}
      options={propertySorts.map((value) => ({ value, label: t(`properties.sorts.${value}`) }))}
      value={useStore(store, (query) => query.sort)}
      onChange={(sort) => store.setState({ sort })}
    />
  );
}

export function PropertyResults({ store, view }: Browsing & { view: 'list' | 'map' }): ReactNode {
  const Results = view === 'list' ? PropertyList : PropertyMap;
  return <Results query={useStore(store)} change={store.setState} />;
}
