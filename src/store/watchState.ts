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
