import { inHomeTab } from './home-tab';

export const openingPath: string | undefined = location.pathname;

// Adds the tab's route group to the URL before the router reads it. The router then hides the group again.
history.replaceState(history.state, '', inHomeTab(location.href));
