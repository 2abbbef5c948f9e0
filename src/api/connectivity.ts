import { addNetworkStateListener } from 'expo-network';
import { create } from 'zustand';
import { onServer } from './server-address';

const PROBE_EVERY_MS = 2000;
const PROBE_TIMEOUT_MS = 4000;

/** Online means that our server answers. The device's own signal cannot see a dead server, so it is only a hint. */
const useConnectivity = create(() => ({ online: true }));
let nextProbe: ReturnType<typeof setTimeout> | undefined;

async function probe(): Promise<void> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  const reply = await fetch(onServer('/api/health'), { signal: controller.signal }).catch(() => null);
  clearTimeout(timeout);
  reportReachable(reply !== null && reply.status < 500);
}

export function reportReachable(online: boolean): void {
  clearTimeout(nextProbe);
  if (!online) nextProbe = setTimeout(() => void probe(), PROBE_EVERY_MS);
  if (online !== isOnline()) useConnectivity.setState({ online });
}

export function isOnline(): boolean {
  return useConnectivity.getState().online;
}

export function useOnline(): boolean {
  return useConnectivity((state) => state.online);
}

export function onConnectivityChange(listener: (online: boolean) => void): () => void {
  return useConnectivity.subscribe(({ online }) => listener(online));
}

/** Follows the device's network until the returned function is called. */
export function watchNetwork(): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected === false) reportReachable(false);
    else if (!isOnline()) void probe();
  });
  return () => {
    subscription.remove();
    clearTimeout(nextProbe);
  };
}
