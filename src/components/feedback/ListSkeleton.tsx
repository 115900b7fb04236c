import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { CardGroup } from '../layout/CardGroup';
import { Skeleton } from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
  /** Whether the rows share one card. */
  isGrouped?: boolean;
}

export function ListSkeleton({
  rowCount = 6,
  isGrouped = true,
}: ListSkeletonProps): ReactElement {
  const rows = Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={styles.row}>
      <Skeleton width={44} height={44} radius={radii.pill} />
      <View style={styles.text}>
        <Skeleton width="55%" height={14} />
        <Skeleton width="75%" height={10} />
      </View>
      <Skeleton width={72} height={26} radius={radii.pill} />
    </View>
  ));

  if (isGrouped) {
    return <CardGroup>{rows}</CardGroup>;
  }
  return (
    <View style={styles.cards}>
      {rows.map(row => (
        <CardGroup key={row.key}>{row}</CardGroup>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  row: {
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1, gap: spacing.sm },
});
