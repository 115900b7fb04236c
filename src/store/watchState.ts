import type { Unsubscribe } from '../device/eventEmitter';
import type { AppStore, RootState } from './createStore';

/** Calls `listener` with the selected value now, and again whenever it changes. */
export function watchState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let currentValue = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== currentValue) {
      currentValue = value;
      listener(value);
    }
  });
  listener(currentValue);
  return unsubscribe;
}

/** Keeps `startEffect` running while the selected key is not null, and restarts it for a new key. */
export function runStateEffect(
  store: AppStore,
  selectKey: (state: RootState) => string | null,
  startEffect: () => Unsubscribe,
): Unsubscribe {
  let stopEffect: Unsubscribe | undefined;
  const unsubscribe = watchState(store, selectKey, key => {
    stopEffect?.();
    stopEffect = key === null ? undefined : startEffect();
  });
  return () => {
    unsubscribe();
    stopEffect?.();
  };
}
