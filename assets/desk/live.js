// Keeps the parts marked data-live up to date, and posts forms of the class "in-place" without leaving the page.
import { Idiomorph } from '../idiomorph/idiomorph.esm.js';
import { play } from './sound.js';

const CHECK_EVERY_MS = 1000;
const CHECK_TIMEOUT_MS = 5000;
const POST_TIMEOUT_MS = 15_000;
const FAILURES_UNTIL_LOST = 2;
const DOUBLE_TAP_MS = 500;
const BUZZ = [220, 165];
const toast = document.querySelector('#toast');

let posts = Promise.resolve();
let postsWaiting = 0;
let lastTap = {};

const readPage = async (response) => new DOMParser().parseFromString(await response.text(), 'text/html');
const isThisPage = ({ url }) => new URL(url).pathname === location.pathname;

/** An update leaves alone what the user has opened, typed or is waiting for. */
function beforeAttributeUpdated(name, element) {
  return !['open', 'aria-busy'].includes(name) && !(name === 'value' && element.type === 'text');
}

function update(page) {
  for (const part of document.querySelectorAll('[data-live]')) {
    const fresh = page.getElementById(part.id);
    if (fresh) Idiomorph.morph(part, fresh, { callbacks: { beforeAttributeUpdated } });
  }
  document.dispatchEvent(new Event('desk:updated'));
}

async function check() {
  const { url, stamp } = document.querySelector('#stamp').dataset;
  const postsBefore = posts;
  const response = await fetch(url, {
    headers: { 'desk-stamp': stamp },
    signal: AbortSignal.timeout(CHECK_TIMEOUT_MS),
  });
  // The sign-in or the right to this page has ended. The server says which.
  if (response.redirected || [403, 404].includes(response.status)) return location.assign(url);
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  if (response.status === 204) return;
  const page = await readPage(response);
  // A post that was made meanwhile brings a newer page than this.
  if (posts === postsBefore && postsWaiting === 0) update(page);
}

async function keepChecking() {
  for (let failures = 0; ;) {
    await new Promise((resolve) => setTimeout(resolve, CHECK_EVERY_MS));
    await posts;
    failures = await check().then(
      () => 0,
      () => failures + 1,
    );
    document.querySelector('#lost').hidden = failures < FAILURES_UNTIL_LOST;
  }
}

function warn(text) {
  toast.replaceChildren(Object.assign(document.createElement('p'), { className: 'notice error', textContent: text }));
  play(...BUZZ);
}

async function post(body) {
  const response = await fetch(location.pathname, {
    method: 'POST',
    body,
    signal: AbortSignal.timeout(POST_TIMEOUT_MS),
  });
  // The other page opens once the posts behind this one have been sent.
  if (!isThisPage(response)) return void posts.then(() => location.assign(response.url));
  const page = await readPage(response);
  update(page);
  if (!response.ok) return warn(page.querySelector('main > [role=alert]')?.textContent ?? toast.dataset.unsent);
  const scanned = body.has('code') && document.getElementById(new URL(response.url).searchParams.get('at'));
  if (!scanned) return;
  scanned.scrollIntoView({ block: 'center' });
  scanned.classList.add('scanned');
}

/** Posts go one at a time and in order, so that quick taps and scans on a slow link all count. */
function postInPlace(form, submitter) {
  const body = new URLSearchParams(new FormData(form));
  if (submitter?.name) body.set(submitter.name, submitter.value);
  for (const field of form.querySelectorAll('[data-scanner]')) field.value = '';
  submitter?.setAttribute('aria-busy', 'true');
  toast.replaceChildren();
  postsWaiting += 1;
  posts = posts
    .then(() => post(body))
    .catch(() => warn(toast.dataset.unsent))
    .finally(() => {
      postsWaiting -= 1;
      submitter?.removeAttribute('aria-busy');
    });
}

function isDoubleTap({ submitter, timeStamp }) {
  const isRepeat = submitter?.name && submitter === lastTap.submitter && timeStamp - lastTap.timeStamp < DOUBLE_TAP_MS;
  lastTap = { submitter, timeStamp };
  return isRepeat;
}

document.querySelector('main').addEventListener('submit', (event) => {
  const { target: form, submitter } = event;
  if (form.matches('.in-place')) {
    event.preventDefault();
    if (!isDoubleTap(event)) postInPlace(form, submitter);
  } else if (postsWaiting > 0) {
    // It follows the waiting posts, unless one of them fails.
    event.preventDefault();
    void posts.then(() => toast.hasChildNodes() || form.requestSubmit());
  }
});

toast.addEventListener('click', () => toast.replaceChildren());
window.addEventListener('beforeunload', (event) => {
  if (postsWaiting > 0) event.preventDefault();
});
document.addEventListener('click', (event) => {
  const link = event.target.closest('a[href^="/"]');
  if (!link || postsWaiting === 0) return;
  event.preventDefault();
  void posts.then(() => toast.hasChildNodes() || location.assign(link.href));
});

void keepChecking();
