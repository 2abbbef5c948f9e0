import Bugsnag, { type Event } from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';
import { deleteItemAsync } from 'expo-secure-store';

const EMAILS_AND_LONG_NUMBERS = /\S{1,64}@\S+|\d[\d ]{4,}\d/g;

/** Bugsnag adds an id for the device, and also sends it as the user's id when nobody is signed in. Both are removed. */
function keepOnlyUserId(event: Event): void {
  if (event.getUser().id === event.device.id) event.setUser(undefined);
  event.device.id = undefined;
  for (const error of event.errors) error.errorMessage = error.errorMessage.replace(EMAILS_AND_LONG_NUMBERS, '…');
}

/** Does nothing without a key. */
export function startCrashReports(): void {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_KEY;
  const endpoint = process.env.EXPO_PUBLIC_BUGSNAG_ENDPOINT;
  if (!apiKey) return;
  // Bugsnag watches the network through NetInfo, whose own probe would go to Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  Bugsnag.start({
    apiKey,
    ...(endpoint && { endpoints: { notify: endpoint, sessions: endpoint } }),
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    logger: null,
    onError: keepOnlyUserId,
  });
  void deleteItemAsync('bugsnag-anonymous-id');
}

export function tagCrashReports(userId: string | undefined): void {
  if (Bugsnag.isStarted()) Bugsnag.setUser(userId);
}

export function reportCrash(error: Error): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error, (event) => void (event.severity = 'error'));
}
