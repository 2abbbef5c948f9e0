import { addNetworkStateListener } from 'expo-network';
import { create } from 'zustand';
import { onServer } from './server-url';

const PROBE_EVERY_MS = 2000;
const PROBE_TIMEOUT_MS = 4000;

/** Online means that our server answers. The device's own signal cannot see a dead server, so it is only a hint. */
const useConnectivity = create(() => ({ online: true, cutOff: false }));
let nextProbe: ReturnType<typeof setTimeout> | undefined;

export async function isServerAnswering(): Promise<boolean> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  const reply = await fetch(onServer('/api/health'), { signal: controller.signal }).catch(() => null);
  clearTimeout(timeout);
  return reply !== null && reply.status < 500;
}

async function probe(): Promise<void> {
  reportReachable(await isServerAnswering());
}

export function reportReachable(online: boolean): void {
  clearTimeout(nextProbe);
  if (!online) nextProbe = setTimeout(() => void probe(), PROBE_EVERY_MS);
  useConnectivity.setState((before) => ({ online, cutOff: !online && !before.online }));
}

export function isOnline(): boolean {
  return useConnectivity.getState().online;
}

export function useOnline(): boolean {
  return useConnectivity((state) => state.online);
}

/** Whether to show the Offline banner: two requests in a row have failed, or the device says it has no network. */
export function isCutOff(): boolean {
  return useConnectivity.getState().cutOff;
}

export function useCutOff(): boolean {
  return useConnectivity((state) => state.cutOff);
}

export function onConnectivityChange(listener: (online: boolean) => void): () => void {
  return useConnectivity.subscribe(({ online }, before) => {
    if (online !== before.online) listener(online);
  });
}

/** Follows the device's network until the returned function is called. */
export function watchNetwork(): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected === false) {
      reportReachable(false);
      useConnectivity.setState({ cutOff: true });
    } else if (!isOnline()) void probe();
  });
  return () => {
    subscription.remove();
    clearTimeout(nextProbe);
  };
}
