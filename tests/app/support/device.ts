export type PermissionName = 'location' | 'camera' | 'notifications';

interface Permission {
  status: 'undetermined' | 'granted' | 'denied';
  /** What the shopper answers when the system asks. */
  answer: 'granted' | 'denied';
  timesAsked: number;
  /** Android asks again after one refusal, or when "Only this time" has run out. */
  asksAgain?: boolean;
}

const unasked = (): Permission => ({ status: 'undetermined', answer: 'granted', timesAsked: 0 });

const newPhone = () => ({
  locale: 'en-GB',
  online: true,
  position: { latitude: 51.34, longitude: 12.37 },
  positioning: 'works' as 'works' | 'off' | 'silent',
  permissions: { location: unasked(), camera: unasked(), notifications: unasked() },
  biometrics: { enrolled: true, succeeds: true, prompts: 0 },
  storage: new Map<string, string>(),
  secureStore: new Map<string, { value: string; guarded: boolean }>(),
  /** The content of each local notification that was shown. */
  notifications: [] as { title?: string; body?: string; data?: any }[],
  files: new Map<string, string>(),
  /** The address of each file that went to the share sheet. */
  sharedFiles: [] as string[],
  openedLinks: [] as string[],
  /** Each request that the app sent, as "POST /api/orders". */
  requests: [] as string[],
});

/** The pretend phone. A test sets its fields to steer it, and reads them to see what the app did. */
export const device = newPhone();

export function resetDevice() {
  Object.assign(device, newPhone());
}

/** One run of the app. When it ends, its requests are cut and its late writes are lost, as on a phone. */
export const newRun = () => ({
  ended: false,
  connection: new AbortController(),
  networkListeners: new Set<(state: unknown) => void>(),
  tapListeners: new Set<(response: unknown) => void>(),
  cameras: new Set<(scan: { data: string; type: string }) => void>(),
});

export const running = { app: newRun() };

export const networkState = () => ({
  type: device.online ? 'WIFI' : 'NONE',
  isConnected: device.online,
  isInternetReachable: device.online,
});
