import { expect, test } from 'vitest';
import { deskVisitor } from '../support/desk';
import { useServer } from '../support/server';
import { ok } from '../support/shop';
import { addMember } from '../support/staff';

const server = useServer();

/** Gives a function that posts a form of a new store's page, and gives the store or the fields that were refused. */
async function openTimesPage() {
  const { id } = await server.openStore();
  const manager = deskVisitor(server, await addMember(server, 'manager'));
  return async (form, fields = {}) => {
    const { status, body } = await manager.submit(`/desk/stores/${id}/times`, form, fields);
    if (status < 400) return ok(server.call(`GET /stores/${id}`));
    return [...body.matchAll(/name="([^"]+)"[^>]*aria-invalid/g)].map(([, name]) => name);
  };
}

test("each mode's slots are saved and stopped without touching the other's", async () => {
  const post = await openTimesPage();
  const pickup = { 'slots.pickup.minutes': '30', 'slots.pickup.capacity': '4', 'slots.pickup.hours.sat': '9-13' };
  await post('pickup', pickup);
  await post('delivery', { 'slots.delivery.minutes': '120', 'slots.delivery.capacity': '2' });
  const wrong = Object.fromEntries(Object.keys(pickup).map((name) => [name, '0']));
  expect(await post('pickup', wrong)).toEqual(Object.keys(pickup));
  expect((await post('stop', { mode: 'delivery' })).slots).toEqual({
    pickup: { minutes: 30, capacity: 4, hours: { sat: [['09:00', '13:00']] } },
  });
});

test('dates are closed and reopened, and orders paused and resumed', async () => {
  const post = await openTimesPage();
  await post('close', { firstDay: '2099-12-31' });
  const christmas = { firstDay: '2099-12-25', lastDay: '2099-12-26' };
  expect((await post('close', christmas)).closedDates).toEqual(['2099-12-25', '2099-12-26', '2099-12-31']);
  expect((await post('reopen', christmas)).closedDates).toEqual(['2099-12-31']);
  expect(await post('close', { firstDay: '2020-01-01' })).toEqual(['firstDay']);
  expect(await post('close', { ...christmas, lastDay: '2099-12-24' })).toEqual(['lastDay']);
  expect([(await post('pause')).paused, (await post('resume')).paused]).toEqual([true, false]);
});
