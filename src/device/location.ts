import type { Unsubscribe } from './eventEmitter';

export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number;
  isMocked: boolean;
  /** When the fix arrived, in milliseconds since the epoch by the phone's clock. */
  timestamp: number;
}

/** `unavailable` means that location is switched off or that there is no signal. */
export type LocationErrorCode = 'permission_denied' | 'unavailable';

export interface LocationService {
  /**
   * Reports fresh fixes of any accuracy, about once a second, until unsubscribed. It never prompts
   * for permission and has no timeout. Fixes may resume after an error, but subscribe again to retry.
   */
  watchLocation: (
    onFix: (fix: LocationFix) => void,
    onError: (code: LocationErrorCode) => void,
  ) => Unsubscribe;
}
