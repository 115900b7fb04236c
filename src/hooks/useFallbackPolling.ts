import { selectIsLive } from '../store/connectivitySlice';
import { useAppSelector } from '../store/hooks';

const POLLING_INTERVAL_MS = 30_000;

interface PollingOptions {
  pollingInterval: number;
  skipPollingIfUnfocused: boolean;
}

/** Returns query options that poll only while live events are unavailable. */
export function useFallbackPolling(): PollingOptions {
  const isLive = useAppSelector(selectIsLive);
  return {
    pollingInterval: isLive ? 0 : POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  };
}
