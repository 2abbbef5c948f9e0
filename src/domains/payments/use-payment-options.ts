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
  /** "wallet", "qr", "new" for a new card, or a saved card's id. */
  choice: string;
  hasChosen: boolean;
  choose: (choice: string) => void;
  /** What the wallet lacks, while it is the choice. */
  shortfall: Money | undefined;
}

/** The ways to pay that are open to the shopper. Until they choose one, the first that would work is chosen. */
export function usePaymentOptions(allowed: readonly Method[], total: Money | undefined): PaymentOptions {
  const { cardsEnabled, demo = false } = useServerConfig();
  const wallet = useWallet();
  const saved = useCards();
  const [chosen, choose] = useState<string>();

  const methods = allowed.filter((method) => method !== 'card' || cardsEnabled);
  const cards = (cardsEnabled && saved.data) || [];
  const open = methods.flatMap((method) =>
    method === 'card' ? [...cards.filter((card) => !hasExpired(card)).map((card) => card.id), 'new'] : method,
  );
  const lackingCents = toCents(total ?? '0') - toCents(wallet.data?.balance ?? '0');
  const walletFails = lackingCents > 0 || toCents(wallet.data?.balance ?? '0') === 0;
  const suggested = open.find((option) => option !== 'wallet' || !walletFails) ?? 'wallet';
  const choice = chosen && open.includes(chosen) ? chosen : suggested;

  return {
    query: {
      data: saved.data && cardsEnabled !== undefined ? wallet.data : undefined,
      error: wallet.error ?? saved.error,
      isFetching: wallet.isFetching || saved.isFetching,
      refetch: () => Promise.all([wallet.refetch(), saved.refetch()]),
    },
    methods,
    cards,
    demo,
    choice,
    hasChosen: choice === chosen,
    choose,
    shortfall: choice === 'wallet' && wallet.data && lackingCents > 0 ? formatCents(lackingCents) : undefined,
  };
}
