export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { input: 14, card: 18, sheet: 28, pill: 999 } as const;

export const sizes = {
  control: 54,
  compactControl: 44,
  touchTarget: 48,
  punchButton: 80,
  /** How far the Punch button and its margin extend above the tab bar. */
  punchButtonOverhang: 40,
  outline: 2,
} as const;

export const DISABLED_OPACITY = 0.45;

export const ANIMATION_DURATION_MS = 200;

/** Returns the `hitSlop` that extends a control of `size` points to the minimum touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (sizes.touchTarget - size) / 2);
}
