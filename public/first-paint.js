/* global document, matchMedia */
// Picks the theme before the page is first painted, so that a dark one never flashes light.
{
  const choice = JSON.parse(localStorage.getItem('preferences'))?.state.theme ?? 'system';
  const system = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  document.documentElement.dataset.theme = choice === 'system' ? system : choice;
}
