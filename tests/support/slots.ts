import { ok } from './shop';

export const everyDay = (...spans) =>
  Object.fromEntries(['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'].map((day) => [day, spans]));

export const slotsOf = async (server, store, mode = 'pickup') =>
  (await ok(server.call(`GET /stores/${store.id}/slots?mode=${mode}`))).items;
