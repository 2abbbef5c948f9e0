import { beforeAll, expect, test } from 'vitest';
import { contract } from '../../core/contract';
import { DESK_PAGES } from '../../server/http/desk/pages';
import { hasWords } from '../../server/text/translate';
import { deskVisitor } from '../support/desk';
import { DESK_SAMPLES } from '../support/desk-samples';
import { useServer } from '../support/server';
import { ok } from '../support/shop';
import { addMember } from '../support/staff';
import { fillRoute, setStaffScene, STAFF_SAMPLES } from '../support/staff-samples';

const server = useServer();
const RANKS = ['picker', 'manager', 'head'];
let members;
let outsider;

beforeAll(async () => {
  const elsewhere = await server.openStore();
  outsider = await addMember(server, 'manager', [elsewhere]);
  members = {
    picker: await addMember(server, 'picker', [elsewhere]),
    manager: await addMember(server, 'manager', [elsewhere]),
    head: await addMember(server, 'manager'),
  };
});

const newestEntries = async () => (await ok(server.staff('GET /staff/log'))).items;

/** Makes the sample's request as another store's manager, as each rank that is too low, and as the one that may. */
async function walk(route, sample, send) {
  expect(sample, 'Add a sample of it under tests/support').toBeDefined();
  const [least, describeRequest] = sample;
  const scene = await setStaffScene(server);
  for (const { id } of [members.picker, members.manager]) {
    await ok(server.staff(`PATCH /staff/members/${id}`, { body: { storeIds: [scene.store.id] } }));
  }
  const { body, forAnyStore, ...request } = (await describeRequest?.(scene)) ?? {};
  const filled = fillRoute(route, request);
  const logBefore = await newestEntries();

  const fromOutside = await send(outsider, filled, body);
  if (forAnyStore) expect(fromOutside.status).toBeLessThan(400);
  else expect(fromOutside.status, "another store's manager").toBe(least === 'head' ? 403 : 404);
  const secrets = forAnyStore ? [scene.store.id, scene.order.id, scene.shopper.id] : [];
  expect(JSON.stringify(fromOutside.body ?? '')).not.toMatch(new RegExp(['Private', ...secrets].join('|')));

  for (const rank of RANKS.slice(0, RANKS.indexOf(least))) {
    expect((await send(members[rank], filled, body)).status, rank).toBe(403);
  }
  if (!forAnyStore) expect(await newestEntries()).toEqual(logBefore);

  const allowed = await send(members[least], filled, body);
  expect(allowed.status, JSON.stringify(allowed.body)).toBeLessThan(400);
  const entries = await newestEntries();
  expect(`desk:log.actions.${entries[0].action}`).toSatisfy(hasWords);
  if (route.startsWith('GET')) return;
  expect(entries).not.toEqual(logBefore);
  expect(entries[0]).toMatchObject({ memberId: members[least].id, finished: true });
}

test.for(Object.keys(contract).filter((route) => contract[route].access === 'staff'))(
  '%s keeps to its role and store, and logs a change',
  (route) => walk(route, STAFF_SAMPLES[route], (member, filled, body) => member.call(filled, { body })),
);

const deskRequests = DESK_PAGES.flatMap(({ path, forms = {} }) => [
  `GET ${path}`,
  ...Object.keys(forms).map((form) => `POST ${path}#${form}`),
]);

test.for(deskRequests)('%s keeps to its role and store, and logs a change', async (name) => {
  const [route, form] = name.split('#');
  function send(member, filled, body) {
    const { open, submit } = deskVisitor(server, member);
    const [, url] = filled.split(' ');
    return form ? submit(url, form, body) : open(url);
  }
  const signedOut = await send(undefined, route, {});
  if (form) expect(signedOut.status).toBe(401);
  else expect(signedOut.headers.location).toContain('/desk/sign-in');
  await walk(route, DESK_SAMPLES[name], send);
});

test('only signing in and out is public under /staff', () => {
  const open = Object.keys(contract).filter(
    (route) => route.includes(' /staff/') && contract[route].access !== 'staff',
  );
  expect(open).toEqual(['POST /staff/auth/code', 'POST /staff/auth/verify', 'POST /staff/auth/logout']);
});
