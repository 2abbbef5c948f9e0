// Every page works without this script. It only spares staff some slips.
const editedForms = new Set();

document.querySelector('nav [aria-current]')?.scrollIntoView({ block: 'nearest', inline: 'center' });
document.querySelector('[aria-invalid]')?.focus();
// A refused form or a preview is the answer to a post. Going back to it would end on the browser's error page.
history.replaceState(null, '', location.href);
if ('BarcodeDetector' in window) void import('./scan.js');

document.addEventListener('input', ({ target }) => {
  if (target.form?.method === 'post' && !target.closest('[data-may-leave]')) editedForms.add(target.form);
});

/** A search loads the page anew, so it takes along the fields that the page can fill in again. */
function keepTyping(search) {
  for (const { name, value, form } of document.querySelectorAll('[data-kept-by-search]')) {
    const copy = search.elements[name] ?? search.appendChild(document.createElement('input'));
    Object.assign(copy, { type: 'hidden', name, value });
    editedForms.delete(form);
  }
}

document.addEventListener('submit', (event) => {
  const { target, submitter, defaultPrevented } = event;
  // Enter in a field would answer a question that has not been shown yet.
  const unasked = submitter?.closest('.ask-first:not([open])');
  if (unasked) {
    unasked.open = true;
    return event.preventDefault();
  }
  editedForms.delete(target);
  if (target.matches('[role=search]')) keepTyping(target);
  if (!defaultPrevented && editedForms.size === 0) submitter?.setAttribute('aria-busy', 'true');
});

document.addEventListener('click', ({ target }) => {
  if (target.closest('[data-prints]')) window.print();
});

// A scanner types like a keyboard, and each scan must replace the last. A touch screen would open its own keyboard if
// the field had the focus, so the field takes it only at the first key.
document.addEventListener('keydown', ({ key, target, ctrlKey, metaKey, altKey }) => {
  const isTyping = target.matches('input:not([type=checkbox], [type=radio]), select, textarea');
  if (isTyping || !/^\S$/u.test(key) || ctrlKey || metaKey || altKey) return;
  const field = document.querySelector('[data-scanner], [role=search] input');
  field?.focus();
  field?.select();
});

// The browser asks before it leaves a page with unsaved typing.
window.addEventListener('beforeunload', (event) => {
  if ([...editedForms].some((form) => form.isConnected)) event.preventDefault();
});

window.addEventListener('pageshow', () => {
  for (const button of document.querySelectorAll('[aria-busy]')) button.removeAttribute('aria-busy');
});
