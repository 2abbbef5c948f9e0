// Every request that moves money goes through here, one at a time. It is sent once and never again: when its reply
// is lost, the server is asked what became of its key, which also stops a copy that is still on its way.
import type { Reply } from '@core/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { callSignedIn } from '@/api/client';
import { isOnline } from '@/api/connectivity';
import { isRefusal, Refused, Unanswered } from '@/api/errors';
import { onWipe } from '@/state/device-storage';

/** Enough to finish the job after a restart. It holds no card, password or PIN. */
export type Purpose =
  | { kind: 'order'; productIds: string[] }
  | { kind: 'retry' }
  | { kind: 'topUp'; amount: string }
  | { kind: 'storeRequest' };

export type Settlement = Reply<'POST /request-keys/:key/settle'>;
export type Settled = Settlement & OpenRequest;

interface OpenRequest {
  key: string;
  purpose: Purpose;
}

/** Runs before the request is forgotten, so that being killed in between only repeats it. */
type Finish = (settled: Settled) => Promise<void>;

const STORAGE_KEY = 'money-request';
const ASK_AGAIN_MS = 1500;

export const useMoneyRequest = create<{ openKey: string | null; replyLost: boolean }>(() => ({
  openKey: null,
  replyLost: false,
}));

onWipe(() => useMoneyRequest.setState({ openKey: null, replyLost: false }));

function isOpen(key: string): boolean {
  return useMoneyRequest.getState().openKey === key;
}

async function askUntilAnswered(key: string): Promise<Settlement> {
  if (isOpen(key)) useMoneyRequest.setState({ replyLost: true });
  while (isOpen(key)) {
    const asking = isOnline() && callSignedIn('POST /request-keys/:key/settle', { params: { key } }).catch(() => null);
    const settlement = await asking;
    if (settlement) return settlement;
    await new Promise((resolve) => setTimeout(resolve, ASK_AGAIN_MS));
  }
  throw new Refused({ code: 'not_signed_in', message: 'The shopper signed out' });
}

/** Keeps the request open, on the device too, until `answer` gives its outcome. */
async function settleRequest(
  request: OpenRequest,
  answer: () => Promise<Settlement>,
  finish: Finish,
): Promise<Settled> {
  useMoneyRequest.setState({ openKey: request.key });
  try {
    const settled = { ...(await answer()), key: request.key, purpose: request.purpose };
    if (isOpen(request.key)) await finish(settled);
    return settled;
  } finally {
    if (isOpen(request.key)) {
      await AsyncStorage.removeItem(STORAGE_KEY);
      useMoneyRequest.setState({ openKey: null, replyLost: false });
    }
  }
}

/** Resolves only once the outcome is known, however long that takes. Throws a refusal, after which nothing has moved. */
export async function sendMoneyRequest(
  purpose: Purpose,
  send: (idempotencyKey: string) => Promise<Settlement>,
  finish: Finish,
): Promise<Settled> {
  if (useMoneyRequest.getState().openKey) throw new Refused({ code: 'payment_in_flight', message: 'One at a time' });
  if (!isOnline()) throw new Unanswered('unreachable');
  const request = { key: randomUUID(), purpose };
  const answer = async (): Promise<Settlement> => {
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: 1, ...request }));
    return send(request.key).catch((error: unknown) => {
      // Another browser tab may have settled the key first.
      if (isRefusal(error) && error.code !== 'key_reused') throw error;
      return askUntilAnswered(request.key);
    });
  };
  return settleRequest(request, answer, finish);
}

/** Settles the request that an earlier run of the app left open, if there is one. */
export async function resumeMoneyRequest(finish: Finish): Promise<Settled | undefined> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (!json || useMoneyRequest.getState().openKey) return undefined;
  const request = JSON.parse(json) as OpenRequest;
  return settleRequest(request, () => askUntilAnswered(request.key), finish);
}
