interface BackoffOptions {
  initialDelayMs: number;
  maxDelayMs: number;
}

/** Doubles per failure. The jitter keeps a whole site's phones from retrying at the same moment. */
export function computeBackoffMs(
  failureCount: number,
  { initialDelayMs, maxDelayMs }: BackoffOptions,
): number {
  const delayMs = Math.min(
    initialDelayMs * 2 ** (failureCount - 1),
    maxDelayMs,
  );
  return delayMs * (0.5 + Math.random() / 2);
}
