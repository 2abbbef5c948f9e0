/** A delivery counts as stuck once it has taken this long, and this many times as long as the last one that worked. */
const STUCK = { leastMs: 2_500, factor: 3 };

interface Deliveries {
  run(deliver: (signal: AbortSignal) => Promise<unknown>): Promise<void>;
  dropStuck(): void;
}

/** Watches deliveries, so that the stuck ones can be broken off when other mail needs their connections. */
export function watchDeliveries(): Deliveries {
  const startTimes = new Map<AbortController, number>();
  let patienceMs = STUCK.leastMs;
  return {
    async run(deliver) {
      const [delivery, startedAt] = [new AbortController(), performance.now()];
      startTimes.set(delivery, startedAt);
      await deliver(delivery.signal).finally(() => startTimes.delete(delivery));
      patienceMs = Math.max(STUCK.leastMs, STUCK.factor * (performance.now() - startedAt));
    },
    dropStuck() {
      const stuck = [...startTimes].filter(([, startedAt]) => performance.now() - startedAt > patienceMs);
      for (const [delivery] of stuck) delivery.abort();
      // The mail server may be slow for everyone, and then the next deliveries must have longer.
      if (stuck.length > 0) patienceMs += STUCK.leastMs;
    },
  };
}
