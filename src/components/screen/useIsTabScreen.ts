import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

/** Returns whether the screen is rendered by the tab navigator rather than by the stack. */
export function useIsTabScreen(): boolean {
  return useContext(TabBarLayoutContext) !== undefined;
}
