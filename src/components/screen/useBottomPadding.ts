import { useSafeBottomPadding } from '../../hooks/useSafeBottomPadding';
import { sizes, spacing } from '../../theme/tokens';
import { useIsTabScreen } from './useIsTabScreen';

/** Returns the padding that keeps a screen's last element clear of the Punch button or system bar. */
export function useBottomPadding(): number {
  const safeBottomPadding = useSafeBottomPadding();

  return useIsTabScreen()
    ? sizes.punchButtonOverhang + spacing.md
    : safeBottomPadding;
}
