// Every page works without this script. It only spares staff some slips.
const editedForms = new Set();

document.querySelector('nav [aria-current]')?.scrollIntoView({ block: 'nearest', inline: 'center' });
document.querySelector('[aria-invalid]')?.focus();
if ('BarcodeDetector' in window) void import('./scan.js');

document.addEventListener('input', ({ target }) => {
  if (target.form?.method === 'post' && !target.closest('[data-may-leave]')) editedForms.add(target.form);
});

document.addEventListener('submit', (event) => {
  const { target, submitter, defaultPrevented } = event;
  // Enter in a field would answer a question that has not been shown yet.
  const unasked = submitter?.closest('.ask-first:not([open])');
  if (unasked) {
    unasked.open = true;
    return event.preventDefault();
  }
  editedForms.delete(target);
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
