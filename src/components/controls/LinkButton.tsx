import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { DISABLED_OPACITY, sizes } from '../../theme/tokens';
import { Text } from '../display/Text';
import { Spinner } from '../feedback/Spinner';
import { type LabelledAction, Touchable } from './Touchable';

const LAYOUT_HEIGHT = 20;

interface LinkButtonProps extends LabelledAction {
  tone?: Tone;
  isDisabled?: boolean;
  'aria-label'?: string;
}

/** A text action in a row or header. It takes one line of height and has a full touch target. */
export function LinkButton({
  label,
  tone = 'success',
  isBusy = false,
  isDisabled = false,
  ...touchableProps
}: LinkButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      {isBusy ? (
        <Spinner color={tone} />
      ) : (
        <Text variant="bodyStrong" color={tone} align="right">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: (LAYOUT_HEIGHT - sizes.touchTarget) / 2,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
