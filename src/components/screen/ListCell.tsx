import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { Divider } from '../layout/Divider';
import { SectionHeader } from '../layout/SectionHeader';
import type { ListEntry } from './listEntries';

interface ListCellProps<Item> {
  entry: ListEntry<Item>;
  isGrouped: boolean;
  renderItem: (item: Item) => ReactNode;
}

/** One entry of a `ListScreen`. Grouped rows each draw their own part of the section's card. */
export function ListCell<Item>({
  entry,
  isGrouped,
  renderItem,
}: ListCellProps<Item>): ReactElement {
  const styles = useStyles();

  if (entry.type === 'title') {
    return (
      <View style={styles.spaced}>
        <SectionHeader title={entry.title} detail={entry.detail} />
      </View>
    );
  }
  if (entry.type === 'headerRow') {
    return <View style={[styles.grouped, styles.first]}>{entry.element}</View>;
  }
  if (!isGrouped) {
    return <View style={styles.spaced}>{renderItem(entry.item)}</View>;
  }
  return (
    <View
      style={[
        styles.grouped,
        entry.isFirst && styles.first,
        entry.isLast && styles.last,
      ]}
    >
      {!entry.isFirst && <Divider isInset />}
      {renderItem(entry.item)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  spaced: { paddingBottom: spacing.md },
  grouped: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
