// Tells of a new order: with a count in the tab's title and, if it is switched on, with a sound.
import { maySound, play } from './sound.js';

const SOUND_KEY = 'desk-sound';
const CHIME = [660, 880, 1100];
const sound = document.querySelector('#sound');
const blocked = document.querySelector('#sound-blocked');
const { title } = document;
const seen = new Set();

/** Gives whether any new order had not been seen before. */
function noteNewOrders() {
  const rows = document.querySelectorAll('#new tr[id]');
  const before = seen.size;
  for (const { id } of rows) seen.add(id);
  document.title = rows.length > 0 ? `(${rows.length}) ${title}` : title;
  return seen.size > before;
}

noteNewOrders();
document.addEventListener('desk:updated', () => {
  if (noteNewOrders() && sound.checked) play(...CHIME);
});

sound.closest('label').hidden = false;
sound.checked = localStorage.getItem(SOUND_KEY) === 'true';
blocked.hidden = !sound.checked || maySound();
sound.addEventListener('change', () => {
  localStorage.setItem(SOUND_KEY, sound.checked);
  if (sound.checked) play(...CHIME);
});
document.addEventListener('click', () => {
  blocked.hidden = true;
  // Safari allows later sounds only if the first one starts during a tap.
  if (sound.checked) play();
});
