import type { QueryResult } from './queryResult';

/** The part of an RTK Query infinite query's result that a list depends on. */
interface PagedQueryResult<Item> extends QueryResult<unknown> {
  currentData?: { pages: { results: Item[] }[] };
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: QueryResult<unknown>;
  items: Item[];
  onEndReached: () => unknown;
  isLoadingMore: boolean;
}

/** Connects an infinite query to a `ListScreen`. */
export function getPagedListProps<Item extends { id: string }>(
  query: PagedQueryResult<Item>,
): PagedListProps<Item> {
  const results = query.currentData?.pages.flatMap(page => page.results) ?? [];
  // A row that is added between two page loads repeats the row at the page boundary.
  const itemsById = new Map(results.map(item => [item.id, item]));

  return {
    query: { ...query, data: query.currentData },
    items: [...itemsById.values()],
    onEndReached: () => query.hasNextPage && query.fetchNextPage(),
    isLoadingMore: query.isFetchingNextPage,
  };
}
