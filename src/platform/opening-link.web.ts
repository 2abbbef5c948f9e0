import { inHomeTab } from '@/utils/home-tab';

// Runs before the router reads the address. The router then writes it back without the groups.
history.replaceState(history.state, '', inHomeTab(location.href));
