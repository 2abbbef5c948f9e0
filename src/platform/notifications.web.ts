// Order updates arrive only while the page is in view, where a toast serves better than a browser notification.
import type * as Phone from './notifications';

export const readNotificationAccess: typeof Phone.readNotificationAccess = async () => 'unavailable';
export const askForNotifications: typeof Phone.askForNotifications = async () => {};
export const showOrderNotification: typeof Phone.showOrderNotification = async () => false;
export const onOrderNotificationTap: typeof Phone.onOrderNotificationTap = () => () => {};
export const clearNotifications: typeof Phone.clearNotifications = () => {};
