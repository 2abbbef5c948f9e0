export interface Clock {
  now(): Date;
}

export interface MovableClock extends Clock {
  advance(seconds: number): void;
}

export const systemClock: Clock = { now: () => new Date() };

/** Runs at the usual speed, and can be pushed forward. */
export function createMovableClock(): MovableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(seconds) {
      offsetMs += seconds * 1000;
    },
  };
}

export function secondsAfter(start: Date, seconds: number): Date {
  return new Date(start.getTime() + seconds * 1000);
}
