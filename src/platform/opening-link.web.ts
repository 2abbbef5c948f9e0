import { inHomeTab } from './home-tab';

export const openingPath: string | undefined = location.pathname;

// Runs before the router reads the address. The router then writes it back without the groups.
history.replaceState(history.state, '', inHomeTab(location.href));
