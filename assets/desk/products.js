const RELOAD_MS = 1500;

// A scanner types like a keyboard, so the next scan must replace the last search. A touch screen would open its own
// keyboard if the field had the focus, so the field takes it only at the first key.
const search = document.querySelector('[role=search] input');
document.addEventListener('keydown', ({ key, target, ctrlKey, metaKey, altKey }) => {
  if (!search || !/^\S$/u.test(key) || ctrlKey || metaKey || altKey || target.matches('input, select, textarea'))
    return;
  search.focus();
  search.select();
});

// A scanner ends with Enter, which would send the form half filled in.
document.querySelector('[data-scanned]')?.addEventListener('keydown', (event) => {
  if (event.key === 'Enter') event.preventDefault();
});

document.querySelector('[name=stock]')?.addEventListener('focus', ({ target }) => target.select());

if (document.querySelector('[data-reloads]')) setTimeout(() => location.reload(), RELOAD_MS);
