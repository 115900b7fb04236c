import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';

interface DividerProps {
  orientation?: 'horizontal' | 'vertical';
  /** Aligns the ends with the content of a `ListRow`. */
  isInset?: boolean;
}

export function Divider({
  orientation = 'horizontal',
  isInset = false,
}: DividerProps): ReactElement {
  const styles = useStyles();

  return <View style={[styles[orientation], isInset && styles.inset]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  horizontal: { height: 1, backgroundColor: colors.border },
  vertical: { width: 1, alignSelf: 'stretch', backgroundColor: colors.border },
  inset: { marginHorizontal: spacing.lg },
}));
