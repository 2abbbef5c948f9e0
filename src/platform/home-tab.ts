const HOME_TABS: Partial<Record<string, string>> = {
  store: 'shop',
  product: 'shop',
  'shopping-list': 'shop',
  'order-again': 'orders',
  scanner: 'search',
  order: 'orders',
  receipt: 'orders',
  'qr-pay': 'orders',
  wallet: 'account',
  'top-up': 'account',
  'new-card': 'account',
  addresses: 'account',
  address: 'account',
  support: 'account',
  'new-ticket': 'account',
};

const FIRST_SEGMENT = /^(?:https?:\/\/[^/]+|[a-z-]+:\/\/)?\/?(([a-z-]+)(?:[/?#].*)?)$/;
/** A store's payment QR holds this link, and the phone's own camera opens it. */
const PAYMENT_LINK = /^storedelivery:\/\/\/?pay\/([\w-]+)$/i;

/** Some screens can be pushed on any tab. A link from outside opens each in the tab it belongs to. */
export function inHomeTab(link: string): string {
  const [, path, screen = ''] = FIRST_SEGMENT.exec(link.replace(PAYMENT_LINK, '/qr-pay?request=$1')) ?? [];
  const tab = Object.hasOwn(HOME_TABS, screen) && HOME_TABS[screen];
  return tab ? `/(tabs)/(${tab})/${path}` : link;
}
