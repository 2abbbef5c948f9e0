const RELOAD_MS = 1500;

// A scanner ends with Enter, which would send the form half filled in.
document.querySelector('[data-scanned]')?.addEventListener('keydown', (event) => {
  if (event.key === 'Enter') event.preventDefault();
});

document.querySelector('[name=stock]')?.addEventListener('focus', ({ target }) => target.select());

if (document.querySelector('[data-reloads]')) setTimeout(() => location.reload(), RELOAD_MS);
