import { wholeList } from '../../../db/paging';
import type { Db } from '../../../db/types';
import { findStores } from '../../../modules/catalogue/stores';
import { listLogEntries } from '../../../modules/staff/log';
import { deleteMember, insertMember, listMembers, readMember, updateMember } from '../../../modules/staff/members';
import { invalid } from '../../../refusal';
import type { StaffActions } from '../action';

async function requireStores(db: Db, storeIds?: string[] | null): Promise<void> {
  if (storeIds && (await findStores(db, storeIds)).length < new Set(storeIds).size) {
    throw invalid({ storeIds: 'invalid' }, 'storeIds: no such store');
  }
}

export const memberActions = {
  'GET /staff/members': {
    role: 'manager',
    scope: 'allStores',
    run: async ({ db }) => wholeList(await listMembers(db)),
  },
  'POST /staff/members': {
    role: 'manager',
    scope: 'allStores',
    logAs: 'memberAdded',
    logDetail: ({ body }) => `${body.name} · ${body.role}`,
    async run({ db }, { body }) {
      await requireStores(db, body.storeIds);
      return insertMember(db, body);
    },
  },
  'PATCH /staff/members/:id': {
    role: 'manager',
    scope: 'allStores',
    logAs: 'memberChanged',
    async logDetail({ params, body }, db) {
      const { name, role } = await readMember(db, params.id);
      return `${name} · ${body.role ?? role}`;
    },
    async run({ db }, { params, body }) {
      await requireStores(db, body.storeIds);
      return updateMember(db, params.id, body);
    },
  },
  'DELETE /staff/members/:id': {
    role: 'manager',
    scope: 'allStores',
    logAs: 'memberRemoved',
    logDetail: async ({ params }, db) => (await readMember(db, params.id)).name,
    run: ({ db }, { params }) => deleteMember(db, params.id),
  },
  'GET /staff/log': {
    role: 'manager',
    scope: 'ownStores',
    run: ({ db }, { query, storeIds }) => listLogEntries(db, { ...query, storeIds }),
  },
} satisfies StaffActions;
