import { AppState } from 'react-native';

import type { Unsubscribe } from '../device/eventEmitter';

/** Reports each move of the app between the foreground and the background. */
export function watchForeground(
  listener: (isForeground: boolean) => void,
): Unsubscribe {
  const subscription = AppState.addEventListener('change', status =>
    listener(status === 'active'),
  );
  return () => subscription.remove();
}
