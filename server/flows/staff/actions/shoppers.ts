// For a request about personal data that comes by letter or phone.
import type { FoundShopper } from '../../../../core/contract/deletion';
import type { Context } from '../../../context';
import { wholeList } from '../../../db/paging';
import { findShopper, findShopperByEmail, findShoppersByName, type Shopper } from '../../../modules/accounts';
import { found } from '../../../refusal';
import { deleteByStaff, previewDeletion } from '../../privacy/delete-account';
import { exportAccount } from '../../privacy/export-account';
import type { StaffActions } from '../action';

type WithId = { params: { id: string } };

const HEAD_MANAGER = { role: 'manager', scope: 'allStores' } as const;
const idInPath = ({ params }: WithId): string => params.id;

async function shopperInPath({ db }: Context, { params }: WithId): Promise<Shopper> {
  return found(await findShopper(db, params.id), 'shopper');
}

function describe({ id, name, email, phone, createdAt, deletionRequestedAt }: Shopper): FoundShopper {
  return {
    id,
    name,
    email,
    phone,
    createdAt: createdAt.toISOString(),
    deletionRequestedAt: deletionRequestedAt?.toISOString() ?? null,
  };
}

export const shopperActions = {
  'GET /staff/shoppers': {
    ...HEAD_MANAGER,
    async run({ db }, { query: { email, name = '' } }) {
      const shoppers = email
        ? [(await findShopperByEmail(db, email)) ?? []].flat()
        : await findShoppersByName(db, name);
      return wholeList(shoppers.map(describe));
    },
  },
  'GET /staff/shoppers/:id': { ...HEAD_MANAGER, run: async (ctx, call) => describe(await shopperInPath(ctx, call)) },
  'GET /staff/shoppers/:id/export': {
    ...HEAD_MANAGER,
    logAs: 'shopperExported',
    logShopper: idInPath,
    run: async (ctx, call) => exportAccount(ctx, (await shopperInPath(ctx, call)).id),
  },
  'GET /staff/shoppers/:id/deletion': {
    ...HEAD_MANAGER,
    run: async (ctx, call) => previewDeletion(ctx, await shopperInPath(ctx, call)),
  },
  'DELETE /staff/shoppers/:id': {
    ...HEAD_MANAGER,
    logAs: 'shopperDeleted',
    logShopper: idInPath,
    // The random id stays, as it does in the accounting records, to show who deleted which account.
    logDetail: idInPath,
    run: (ctx, { params, body }) => deleteByStaff(ctx, params.id, body ?? {}),
  },
} satisfies StaffActions;
