import type { ReactElement } from 'react';

export interface ListSection<Item> {
  key: string;
  title?: string;
  detail?: string;
  /** A row before the items, such as a table's column headings. */
  headerRow?: ReactElement;
  items: readonly Item[];
}

export type ListEntry<Item> = { key: string } & (
  | { type: 'title'; title: string; detail?: string }
  | { type: 'headerRow'; element: ReactElement }
  | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean }
);

/** Flattens `sections` into the rows of one virtualized list, omitting those without items. */
export function flattenSections<Item>(
  sections: readonly ListSection<Item>[],
  getItemKey: (item: Item) => string,
): ListEntry<Item>[] {
  return sections
    .filter(section => section.items.length > 0)
    .flatMap(section => flattenSection(section, getItemKey));
}

function flattenSection<Item>(
  { key, title, detail, headerRow, items }: ListSection<Item>,
  getItemKey: (item: Item) => string,
): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  if (title !== undefined) {
    entries.push({ type: 'title', key: `${key}:title`, title, detail });
  }
  if (headerRow) {
    entries.push({
      type: 'headerRow',
      key: `${key}:headerRow`,
      element: headerRow,
    });
  }
  return entries.concat(
    items.map((item, index) => ({
      type: 'item',
      key: `${key}:item:${getItemKey(item)}`,
      item,
      isFirst: index === 0 && !headerRow,
      isLast: index === items.length - 1,
    })),
  );
}
