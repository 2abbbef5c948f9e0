import { randomUUID } from 'node:crypto';
import { ok } from './shop';

/** A member who is signed in by mailed code. Without `stores` they work at all of them. */
export async function addMember(server, role, stores = undefined, name = `A ${role}`) {
  const email = `staff-${randomUUID()}@example.test`;
  const body = { email, name, role, storeIds: stores?.map(({ id }) => id) };
  const member = await ok(server.staff('POST /staff/members', { body }));
  const { attemptId } = await ok(server.call('POST /staff/auth/code', { body: { email } }));
  const proof = { attemptId, code: await server.lastCode(email) };
  const { token } = await ok(server.call('POST /staff/auth/verify', { body: proof }));
  return { ...member, token, call: (route, options = {}) => server.call(route, { token, ...options }) };
}
