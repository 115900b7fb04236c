import type {
  LocationErrorCode,
  LocationFix,
  LocationService,
} from '../../src/device/location';

type FixValues = Omit<LocationFix, 'timestamp'>;

export interface FakeLocation extends LocationService {
  /** Changes the given values, clears any error and reports a fix. */
  setFix: (values: Partial<FixValues>) => void;
  /** Reports `code` instead of fixes until the next `setFix`. */
  setError: (code: LocationErrorCode) => void;
  /** Reports the current fix or error again, as a receiver does every second. */
  emitUpdate: () => void;
  getWatcherCount: () => number;
}

export function createFakeLocation(): FakeLocation {
  const watchers = new Set<() => void>();
  let fix: FixValues = { lat: 0, lng: 0, accuracyM: 8, isMocked: false };
  let errorCode: LocationErrorCode | null = null;

  const emitUpdate = (): void => [...watchers].forEach(watcher => watcher());

  return {
    watchLocation(onFix, onError) {
      const watcher = (): void =>
        errorCode
          ? onError(errorCode)
          : onFix({ ...fix, timestamp: Date.now() });
      watchers.add(watcher);
      void Promise.resolve().then(() => watchers.has(watcher) && watcher());
      return () => {
        watchers.delete(watcher);
      };
    },
    setFix(values) {
      fix = { ...fix, ...values };
      errorCode = null;
      emitUpdate();
    },
    setError(code) {
      errorCode = code;
      emitUpdate();
    },
    emitUpdate,
    getWatcherCount: () => watchers.size,
  };
}
