import { useWindowDimensions } from 'react-native';

const MAX_SHORT_SCREEN_HEIGHT = 700;

/** On a short screen, illustrations shrink so that the main action stays in view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_SCREEN_HEIGHT;
}
