import { persistStore } from 'redux-persist';

import type { Unsubscribe } from '../device/eventEmitter';
import { api } from '../store/api';
import { connectivityChanged } from '../store/connectivitySlice';
import { selectPreferences } from '../store/preferencesSlice';
import { selectSessionStatus, selectUserId } from '../store/sessionSlice';
import { runStateEffect, watchState } from '../store/watchState';
import type { AppServices } from './createAppServices';
import { watchForeground } from './foreground';
import { watchLanguage } from './language';
import { watchReminders } from './reminders/watchReminders';

/** Restores what the phone has stored, and runs the background work until the result is called. */
export function startAppServices(services: AppServices): Unsubscribe {
  // Android starts the same services again for each new activity.
  if (selectSessionStatus(services.store.getState()) === 'restoring') {
    void restoreStoredState(services);
  }
  const stopFunctions = [
    services.readCache.watchReads(),
    services.punchQueue.cancelRetry,
    watchForeground(() => void services.auth.retryRestore()),
    ...watchLanguage(services),
    watchAppearance(services),
    ...watchSyncTriggers(services),
    services.eventStream.watchEvents(),
    runStateEffect(services.store, selectUserId, services.pushGateway.register),
    ...watchReminders(services),
  ];
  return () => stopFunctions.forEach(stop => stop());
}

async function restoreStoredState({
  store,
  auth,
  punchQueue,
  device,
}: AppServices): Promise<void> {
  await Promise.all([
    new Promise<void>(resolve => persistStore(store, null, resolve)),
    punchQueue.restoreQueue().catch(device.crashReporter.reportError),
  ]);
  // Last, because the first screen is drawn as soon as the session is known.
  await auth.restoreSession();
}

function watchAppearance({ store, device }: AppServices): Unsubscribe {
  return watchState(
    store,
    state => selectPreferences(state).appearance,
    device.setNativeAppearance,
  );
}

/** Sends the queue and refreshes the screens whenever the server may have become reachable. */
function watchSyncTriggers({
  store,
  punchQueue,
  device,
}: AppServices): Unsubscribe[] {
  const { onFocus, onFocusLost, onOnline, onOffline } = api.internalActions;
  const flushIf = (condition: boolean): void => {
    if (condition) {
      void punchQueue.flushQueue();
    }
  };
  return [
    watchState(store, selectUserId, userId => flushIf(userId !== null)),
    watchForeground(isForeground => {
      store.dispatch(isForeground ? onFocus() : onFocusLost());
      flushIf(isForeground);
    }),
    device.network.watchConnectivity(isOnline => {
      store.dispatch(connectivityChanged(isOnline));
      store.dispatch(isOnline ? onOnline() : onOffline());
      flushIf(isOnline);
    }),
  ];
}
