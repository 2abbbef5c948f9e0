import type { OrderEvent } from '@core/contract/orders';
import { AppState, type NativeEventSubscription } from 'react-native';
import { createOrderStream } from '@/api/order-stream';

/** How news of an order reaches the app. A push service could take the local channel's place. */
export interface PushChannel {
  register: () => void;
  /** Returns the function that stops listening. */
  onMessage: (listener: (message: OrderEvent) => void) => () => void;
  unregister: () => void;
}

/** Passes on the order stream's events while the app is open, and catches up on missed ones when it is reopened. */
export function createLocalPushChannel(onStale: () => void): PushChannel {
  const listeners = new Set<(message: OrderEvent) => void>();
  const stream = createOrderStream({ onStale, onEvent: (event) => listeners.forEach((listener) => listener(event)) });
  const follow = (state: string): void => (state === 'background' ? stream.close() : stream.open());
  let appState: NativeEventSubscription | undefined;
  return {
    register() {
      appState ??= AppState.addEventListener('change', follow);
      follow(AppState.currentState);
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    unregister() {
      appState?.remove();
      appState = undefined;
      stream.close();
    },
  };
}
