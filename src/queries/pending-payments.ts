// A payment that waits for the bank is remembered on the device, and asked about until it ends, also after a restart.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { callSignedIn } from '@/api/client';
import { onWipe } from '@/state/device-storage';
import type { Settled } from './money-request';
import { reloadOrdersAndWallet } from './orders';

const isPending = ({ outcome }: Settled): boolean => outcome === 'pending';

const useFollowed = create<{ payments: Settled[] }>()(
  persist(() => ({ payments: [] as Settled[] }), {
    name: 'pending-payments',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ payments }) => ({ payments: payments.filter(isPending) }),
  }),
);

onWipe(() => useFollowed.setState({ payments: [] }));

export function followPayment(payment: Settled): void {
  useFollowed.setState(({ payments }) => ({
    payments: [...payments.filter(({ key }) => key !== payment.key), payment],
  }));
}

export function useHasPendingPayments(): boolean {
  return useFollowed(({ payments }) => payments.some(isPending));
}

/** The payment as it stands now. */
export function useLatestOf(payment: Settled | undefined): Settled | undefined {
  return useFollowed(({ payments }) => payments.find(({ key }) => key === payment?.key)) ?? payment;
}

/** Asks the server about each pending payment, and gives the answers that came. */
export async function checkPendingPayments(): Promise<Settled[]> {
  const answers = [];
  for (const asked of useFollowed.getState().payments.filter(isPending)) {
    const { key, purpose } = asked;
    const settlement = await callSignedIn('POST /request-keys/:key/settle', { params: { key } }).catch(() => null);
    // A sign-out or another check may have come in between.
    if (settlement && useFollowed.getState().payments.includes(asked)) answers.push({ ...settlement, key, purpose });
  }
  answers.forEach(followPayment);
  if (!answers.every(isPending)) void reloadOrdersAndWallet();
  return answers;
}
