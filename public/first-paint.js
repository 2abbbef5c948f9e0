/* global document, location, matchMedia, window */
// Picks the theme before the page is first painted, so that a dark one never flashes light.
{
  const choice = JSON.parse(localStorage.getItem('preferences'))?.state.theme ?? 'system';
  const system = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  document.documentElement.dataset.theme = choice === 'system' ? system : choice;
}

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
