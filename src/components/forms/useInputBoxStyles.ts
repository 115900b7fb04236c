import { createThemedStyles } from '../../theme/createThemedStyles';
import { DISABLED_OPACITY, radii, sizes, spacing } from '../../theme/tokens';

/** The styles of the filled box that text, search and picker fields share. */
export const useInputBoxStyles = createThemedStyles(({ colors, tones }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg - sizes.outline,
    borderWidth: sizes.outline,
    borderColor: colors.surface,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  compact: { minHeight: sizes.touchTarget },
  multiline: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: tones.danger.text },
  disabled: { opacity: DISABLED_OPACITY },
  value: { flex: 1, paddingVertical: spacing.sm },
  // Aligns the icon of a plain IconButton with the padding of the box.
  trailingButton: { marginHorizontal: -spacing.md },
}));
