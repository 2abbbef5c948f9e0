import { useSyncExternalStore } from 'react';

const TICK_MS = 250;

function everyTick(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_MS);
  return () => clearInterval(timer);
}

/** Reads the clock at every tick, so it is right after the app was in the background. Never below zero. */
export function useSecondsUntil(deadlineMs: number): number {
  return useSyncExternalStore(everyTick, () => Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)));
}
