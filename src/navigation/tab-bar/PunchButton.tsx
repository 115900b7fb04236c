import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { Circle } from '../../components/display/Circle';
import { Text } from '../../components/display/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { sizes, spacing } from '../../theme/tokens';

/** The diameter with the margin that separates the button from content scrolling behind it. */
export const PUNCH_BUTTON_OUTER_SIZE = sizes.punchButton + 12;
const FACE_SIZE = sizes.punchButton - 10;
// A longer translation of "In" or "Out" is set in a smaller font.
const MAX_LARGE_TEXT_LENGTH = 4;

export interface PunchButtonProps {
  /** The type of the user's next punch. */
  punchType: 'in' | 'out';
  onPress: () => void;
}

export function PunchButton({
  punchType,
  onPress,
}: PunchButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fillColor = punchType === 'in' ? colors.primary : colors.text;
  const textProps = {
    color: punchType === 'in' ? 'onPrimary' : 'inverse',
    allowFontScaling: false,
    shouldShrinkToFit: true,
  } as const;
  const text = t(`common.punchButton.${punchType}.text`);

  return (
    <Touchable
      aria-label={t(`common.punchButton.${punchType}.label`)}
      onPress={onPress}
      pressedStyle={styles.pressed}
    >
      <Circle size={PUNCH_BUTTON_OUTER_SIZE} color={colors.background}>
        <Circle size={sizes.punchButton} outlineColor={fillColor}>
          <Circle size={FACE_SIZE} color={fillColor} style={styles.face}>
            <Text {...textProps} variant="smallStrong" style={styles.caption}>
              {t('common.punchButton.caption')}
            </Text>
            <Text
              {...textProps}
              variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'label' : 'figure'}
            >
              {text}
            </Text>
          </Circle>
        </Circle>
      </Circle>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.94 }] },
  face: { paddingHorizontal: spacing.xs },
  caption: { marginBottom: -3 },
});
