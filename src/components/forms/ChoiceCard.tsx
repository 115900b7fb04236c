import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes } from '../../theme/tokens';
import { CardGroup } from '../layout/CardGroup';
import { ChoiceRow, type ChoiceRowProps } from './ChoiceRow';

/** A `ChoiceRow` in its own card, outlined while selected. */
export function ChoiceCard(props: ChoiceRowProps): ReactElement {
  const styles = useStyles();

  return (
    <View>
      <CardGroup>
        <ChoiceRow padding="large" {...props} />
      </CardGroup>
      {props.isSelected && (
        <View style={[StyleSheet.absoluteFill, styles.outline]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: {
    borderWidth: sizes.outline,
    borderColor: colors.primary,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
}));
