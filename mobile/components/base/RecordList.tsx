import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import type { Loadable } from '@/hooks/data/cached';
import type { PagedList } from '@/hooks/data/records';
import { useOnline } from '@/hooks/workspace';
import { space } from '@/theme';
import { Card } from './Card';
import { useBottomClearance } from './Page';
import { useRefreshControl } from './Refreshable';
import { Awaiting, EmptyState, RefreshFailure, Spinner, type EmptyStateProps } from './States';
import { Box } from './Stack';

interface RecordListProps<Item> {
  list: Loadable<Item[]> & Partial<Pick<PagedList<Item>, 'hasMore' | 'loadMore'>>;
  /** One row, which the list puts on a card. Wrap it in `memo`, so that only a changed row is drawn again. */
  Row: ComponentType<{ item: Item }>;
  empty: EmptyStateProps;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** The list goes back to its top when this changes, as for a new search. */
  subject?: string;
  /** Runs with pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

const keyOf = (item: { id: string }): string => item.id;
// New rows belong at the top, in view.
const ANCHORING = { disabled: true };
/** As on a phone. The web's default is twice this, which every search and opening would pay for. */
const DRAW_AHEAD = 250;
/** The list measures after each batch of its first rows, which by default is two. */
const FIRST_ROWS = { initialDrawBatchSize: 8 };

/** A list of cards with its loading, empty, error and refresh states. It goes in a `Page list`. */
export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>): ReactNode {
  const { list, Row, empty, header, subject, onRefresh } = props;
  const scroller = useRef<FlashListRef<Item>>(null);
  useEffect(() => scroller.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  const online = useOnline();
  const paddingBottom = useBottomClearance();
  const renderItem = useCallback(
    ({ item }: { item: Item }): ReactElement => (
      <Card snug style={styles.row}>
        <Row item={item} />
      </Card>
    ),
    [Row],
  );
  return (
    <FlashList
      ref={scroller}
      contentContainerStyle={{ paddingBottom }}
      data={list.data}
      renderItem={renderItem}
      keyExtractor={keyOf}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      drawDistance={useDeferredValue(DRAW_AHEAD, 0)}
      overrideProps={FIRST_ROWS}
      refreshControl={useRefreshControl(onRefresh)}
      maintainVisibleContentPosition={ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <Box style={styles.header}>
          {header}
          {list.data && <RefreshFailure {...list} />}
        </Box>
      }
      ListEmptyComponent={list.data ? <EmptyState {...empty} /> : <Awaiting {...list} />}
      ListFooterComponent={list.hasMore && online ? <Spinner /> : <Box style={styles.end} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xs },
  row: { marginHorizontal: space.lg, marginVertical: space.xs },
  end: { height: space.md },
});
