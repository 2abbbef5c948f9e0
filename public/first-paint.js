/* global document, location, matchMedia, window */
// Picks the theme before the page is first painted, so that a dark one never flashes light.
{
  const choice = JSON.parse(localStorage.getItem('preferences'))?.state.theme ?? 'system';
  const system = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  document.documentElement.dataset.theme = choice === 'system' ? system : choice;
}

// Asks for a linked store or product while the app's script is still on its way. src/queries/fetch-ahead.ts then takes
// these replies, so the two must ask for the same URLs.
{
  const [, screen, id] = /^\/(store|product)\/([\w-]+)$/.exec(location.pathname + location.search) ?? [];
  const reads = {
    store: ['config', `stores/${id}/products`, `stores/${id}`, `stores/${id}/categories`],
    product: ['config', `products/${id}`],
  };
  for (const read of reads[screen] ?? []) {
    const link = { rel: 'preload', as: 'fetch', crossOrigin: 'anonymous', href: `/api/${read}` };
    document.head.append(Object.assign(document.createElement('link'), link));
  }
}

// The first date or price that a page formats loads the browser's locale data. That can happen while the script downloads.
setTimeout(() => [new Intl.DateTimeFormat(), new Intl.NumberFormat('en', { style: 'currency', currency: 'EUR' })]);

// The app cannot fetch its own first scripts again, so a dropped one would leave the spinner turning for good.
document.addEventListener(
  'error',
  ({ target }) => {
    if (!target.defer) return;
    // The scripts after it would start half an app.
    window.stop();
    setTimeout(() => location.reload(), 3000);
  },
  true,
);
