import type { Random } from './random';

/** Runs faults at random, and counts them by name. */
export interface FaultInjector<Target> {
  injectFault: (target: Target) => Promise<void>;
  counts: Map<string, number>;
}

export type Faults<Target> = Record<
  string,
  (target: Target) => Promise<void> | void
>;

export function createFaultInjector<Target>(
  faults: Faults<Target>,
  random: Random,
): FaultInjector<Target> {
  const counts = new Map(Object.keys(faults).map(name => [name, 0]));
  return {
    counts,
    async injectFault(target) {
      const [name, runFault] = random.drawItem(Object.entries(faults));
      counts.set(name, (counts.get(name) ?? 0) + 1);
      await runFault(target);
    },
  };
}
