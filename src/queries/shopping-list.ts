import type { ListMatch } from '@core/contract/catalogue';
import { callPublic, callSignedIn } from '@/api/client';
import { useSession } from '@/state/session';

export async function matchShoppingList(id: string, text: string): Promise<ListMatch[]> {
  const call: typeof callPublic = useSession.getState().status === 'signedIn' ? callSignedIn : callPublic;
  return (await call('POST /stores/:id/match-list', { params: { id }, body: { text } })).items;
}
