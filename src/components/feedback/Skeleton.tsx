import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A placeholder block. `SkeletonGroup` animates and labels a set of them. */
export function Skeleton({
  height,
  width = '100%',
  radius = 8,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: colors.surfaceRaised,
      }}
    />
  );
}
