import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Loaded } from '@/components/base';
import { useBrowsedProperties, type PropertyControls } from '@/hooks/properties/browse';
import { space } from '@/theme';
import { PinnedMap } from './PinnedMap';
import { ScopeBar, useEmptyProperties } from './ScopeBar';

/** The properties that the search and the filter leave, as pins. */
export function PropertyMap({ query, change }: PropertyControls): ReactNode {
  const browsed = useBrowsedProperties({ ...query, sort: 'code' });
  const empty = useEmptyProperties(browsed, change);
  return (
    <View style={styles.page}>
      <ScopeBar total={browsed.data?.length} mineOnly={query.mineOnly} change={change} />
      <Loaded from={browsed}>
        {(properties) =>
          properties.length === 0 ? (
            <EmptyState {...empty} />
          ) : (
            <PinnedMap properties={properties} subject={`${query.mineOnly}/${query.typed}`} />
          )
        }
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.md },
});
