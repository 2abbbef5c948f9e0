import * as Notifications from 'expo-notifications';

export type NotificationAccess = 'granted' | 'askable' | 'unavailable';

const CHANNEL_ID = 'orders';

// The app raises notifications only while it is open, and without this handler the system would hide those.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export async function readNotificationAccess(): Promise<NotificationAccess> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'unavailable';
}

/** Android files notifications under a named channel, and asks for permission only once there is one. */
async function nameChannel(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function askForNotifications(channelName: string): Promise<void> {
  await nameChannel(channelName);
  await Notifications.requestPermissionsAsync();
}

/** False when the system will not show it. */
export async function showOrderNotification(orderId: string, channelName: string, body: string): Promise<boolean> {
  if ((await readNotificationAccess()) !== 'granted') return false;
  await nameChannel(channelName);
  await Notifications.scheduleNotificationAsync({
    identifier: orderId,
    content: { title: channelName, body, data: { orderId } },
    trigger: { channelId: CHANNEL_ID },
  });
  return true;
}

export function onOrderNotificationTap(listener: (orderId: string) => void): () => void {
  const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) => {
    const orderId = notification.request.content.data?.orderId;
    if (typeof orderId === 'string') listener(orderId);
  });
  return () => subscription.remove();
}

export function clearNotifications(): void {
  void Notifications.dismissAllNotificationsAsync();
}
