import { Linking } from 'react-native';

/** Opens the system's browser, or on the web a new tab. That can be blocked, so also offer a button that calls this. */
export function openInBrowser(url: string): void {
  Linking.openURL(url).catch(() => {});
}
