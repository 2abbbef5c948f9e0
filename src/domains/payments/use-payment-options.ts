import type { SavedCard } from '@core/contract/payments';
import { formatCents, type Money, toCents } from '@core/rules/money';
import { useState } from 'react';
import { useCards } from '@/queries/cards';
import { useServerConfig } from '@/queries/config';
import { useWallet } from '@/queries/wallet';
import { hasExpired } from './use-card-text';

export type Method = 'wallet' | 'card' | 'qr';

export interface PaymentOptions {
  /** What the picker is drawn from. It has data once the balance, the cards and the server's settings are known. */
  query: { data: { balance: Money } | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  methods: readonly Method[];
  cards: SavedCard[];
  demo: boolean;
  /** "wallet", "qr", "new" for a new card, or a saved card's id. Undefined while there is none. */
  choice: string | undefined;
  /** What was chosen can no longer be used, as when the card was removed on another device. */
  choiceLost: boolean;
  hasChosen: boolean;
  choose: (choice: string) => void;
  /** What the wallet lacks, while it is the choice. */
  shortfall: Money | undefined;
}

/**
 * The ways to pay that are open to the shopper. Once the total and the balance are known, the first that would work is
 * chosen, or `preferred` if that would. After that only the shopper changes the choice.
 */
export function usePaymentOptions(
  allowed: readonly Method[],
  total: Money | undefined,
  preferred?: string,
): PaymentOptions {
  const { cardsEnabled, demo = false } = useServerConfig();
  const wallet = useWallet();
  const saved = useCards();
  const [chosen, choose] = useState<string>();

  const [suggested, suggest] = useState<string>();
  const wanted = chosen ?? suggested;

  const balanceCents = toCents(wallet.data?.balance ?? '0');
  // Without cards an empty wallet cannot be filled on the spot, so it is offered only where nothing else is.
  const walletIsUseless = balanceCents === 0 && !cardsEnabled && allowed.includes('qr') && wanted !== 'wallet';
  const methods = allowed.filter((method) =>
    method === 'card' ? cardsEnabled : method !== 'wallet' || !walletIsUseless,
  );
  const cards = (cardsEnabled && saved.data) || [];
  const open = methods.flatMap((method) =>
    method === 'card' ? [...cards.filter((card) => !hasExpired(card)).map((card) => card.id), 'new'] : method,
  );
  const lackingCents = toCents(total ?? '0') - balanceCents;
  const choice = wanted && open.includes(wanted) ? wanted : undefined;

  const data = saved.data && cardsEnabled !== undefined ? wallet.data : undefined;
  const isFresh = wallet.isFetchedAfterMount && saved.isFetchedAfterMount;
  if (!wanted && data && isFresh && (total !== undefined || !methods.includes('wallet'))) {
    const wouldFail = (option: string): boolean =>
      option === 'wallet'
        ? lackingCents > 0
        : cards.some((card) => card.id === option && card.declined && !card.isDefault);
    const working = open.filter((option) => !wouldFail(option));
    const isPreferred = (option: string): boolean =>
      preferred === 'card' ? cards.some(({ id }) => id === option) : option === preferred;
    suggest(working.find(isPreferred) ?? working[0] ?? 'wallet');
  }

  return {
    query: {
      data,
      error: wallet.error ?? saved.error,
      isFetching: wallet.isFetching || saved.isFetching,
      refetch: () => Promise.all([wallet.refetch(), saved.refetch()]),
    },
    methods,
    cards,
    demo,
    choice,
    choiceLost: wanted !== choice,
    hasChosen: chosen !== undefined,
    choose,
    shortfall: choice === 'wallet' && wallet.data && lackingCents > 0 ? formatCents(lackingCents) : undefined,
  };
}
