import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { ListSkeleton } from '../feedback/ListSkeleton';
import { Spinner } from '../feedback/Spinner';
import { QueryFallback } from '../query/QueryFallback';
import type { QueryResult } from '../query/queryResult';
import { StaleDataBanner } from '../query/StaleDataBanner';
import { ListCell } from './ListCell';
import { flattenSections, type ListSection } from './listEntries';
import { ScreenFrame } from './ScreenFrame';
import { type ScrollingScreenProps, useScrollProps } from './useScrollProps';

// By default FlashList anchors the first visible row, which hides a row inserted at the top.
const SCROLL_ANCHORING = { disabled: true };

interface ListScreenProps<Item> extends ScrollingScreenProps {
  /** Shorthand for one untitled section. */
  items?: readonly Item[];
  sections?: readonly ListSection<Item>[];
  getItemKey: (item: Item) => string;
  /** Rows are recycled, so they must not keep local state about their item. */
  renderItem: (item: Item) => ReactNode;
  /** Joins the rows of each section into one card. */
  isGrouped?: boolean;
  /** Scrolls with the rows, and stays mounted in every state. */
  listHeader?: ReactNode;
  /** Drives the skeleton, the error and stale states, and pull to refresh. */
  query?: QueryResult<unknown>;
  skeleton?: ReactElement;
  emptyState?: ReactElement;
  onScroll?: ScrollViewProps['onScroll'];
  onEndReached?: () => unknown;
  isLoadingMore?: boolean;
}

/** A screen whose content is a virtualized list. */
export function ListScreen<Item>({
  header,
  footer,
  items = [],
  sections = [{ key: 'items', items }],
  getItemKey,
  renderItem,
  isGrouped = false,
  listHeader,
  query,
  onRefresh = query?.refetch,
  skeleton = <ListSkeleton isGrouped={isGrouped} />,
  emptyState,
  onScroll,
  onEndReached,
  isLoadingMore = false,
}: ListScreenProps<Item>): ReactElement {
  const scrollProps = useScrollProps({ footer, onRefresh });
  const isDataMissing = query !== undefined && query.data === undefined;
  const entries = isDataMissing ? [] : flattenSections(sections, getItemKey);

  return (
    <ScreenFrame header={header} footer={footer}>
      <FlashList
        {...scrollProps}
        contentContainerStyle={[
          scrollProps.contentContainerStyle,
          entries.length === 0 && styles.emptyContent,
        ]}
        data={entries}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.type}
        renderItem={({ item: entry }) => (
          <ListCell
            entry={entry}
            isGrouped={isGrouped}
            renderItem={renderItem}
          />
        )}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onScroll={onScroll}
        onEndReached={onEndReached}
        ListHeaderComponent={
          <>
            {query && <StaleDataBanner query={query} style={styles.banner} />}
            {listHeader ? (
              <View style={styles.listHeader}>{listHeader}</View>
            ) : null}
          </>
        }
        ListEmptyComponent={
          isDataMissing ? (
            <QueryFallback query={query} skeleton={skeleton} />
          ) : (
            emptyState
          )
        }
        ListFooterComponent={isLoadingMore ? <Spinner /> : undefined}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  banner: { marginBottom: spacing.md },
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
});
