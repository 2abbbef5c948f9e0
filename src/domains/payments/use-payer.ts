import type { Payment } from '@core/contract/orders';
import type { Money } from '@core/rules/money';
import { useRef, useState } from 'react';
import { useOnline } from '@/api/connectivity';
import { type Settled, useMoneyRequest } from '@/queries/money-request';
import { type CardForm, useCardForm } from './CardFields';
import { useErrorText } from '@/components/feedback/use-error-text';
import { type Method, type PaymentOptions, usePaymentOptions } from './use-payment-options';
import { useSettledText } from './use-settled-text';

type PaymentBy<M extends Method> = Extract<Payment, { method: M }>;
type Spend<M extends Method> = (payment: PaymentBy<M>) => Promise<unknown>;

/** What PaymentPicker and PayButton draw. */
export interface PayerState extends PaymentOptions {
  cardForm: CardForm;
  saveCard: boolean;
  setSaveCard: (save: boolean) => void;
  ready: boolean;
  busy: boolean;
  failure: string | undefined;
}

interface Payer<M extends Method> extends PayerState {
  /** Runs `spend` with the chosen payment, tokenising a new card first. What it throws is shown. */
  pay: (spend: Spend<M>) => void;
  /** False, with the reason shown, when the request never arrived or was declined. */
  wentThrough: (settled: Settled) => boolean;
  fail: (reason: string) => void;
}

/** Everything that a screen which takes a payment shares: the choice, a new card, one attempt at a time, its failure. */
export function usePayer<M extends Method>(
  methods: readonly M[],
  total: Money | undefined,
  preferred?: string,
): Payer<M> {
  const options = usePaymentOptions(methods, total, preferred);
  const errorText = useErrorText();
  const settledText = useSettledText();
  const online = useOnline();
  const moneyIsMoving = useMoneyRequest((request) => request.openKey !== null);
  const [saveCard, setSaveCard] = useState(false);
  const [spending, setSpending] = useState(false);
  const [failure, setFailure] = useState<string>();
  const attempt = useRef<{ spend?: Spend<M>; running: boolean }>({ running: false });

  async function run(payment: Payment): Promise<void> {
    attempt.current.running = true;
    setSpending(true);
    await attempt.current.spend?.(payment as PaymentBy<M>).catch((error: unknown) => setFailure(errorText(error)));
    attempt.current.running = false;
    setSpending(false);
  }

  const cardForm: CardForm = useCardForm(saveCard, (card) => {
    if (saveCard) options.choose(card.id);
    return run({ method: 'card', cardId: card.id });
  });

  const { choice } = options;
  return {
    ...options,
    choose(next) {
      setFailure(undefined);
      options.choose(next);
    },
    cardForm,
    saveCard,
    setSaveCard,
    ready: online && choice !== undefined && options.shortfall === undefined,
    busy: spending || cardForm.busy || moneyIsMoving,
    failure: failure ?? (choice === 'new' ? cardForm.failure : undefined),
    pay(spend) {
      if (attempt.current.running || !choice) return;
      attempt.current.spend = spend;
      setFailure(undefined);
      if (choice === 'new') cardForm.submit();
      else void run(choice === 'wallet' || choice === 'qr' ? { method: choice } : { method: 'card', cardId: choice });
    },
    fail: setFailure,
    wentThrough(settled) {
      const { text, tone } = settledText(settled);
      if (tone === 'danger') setFailure(text);
      return tone !== 'danger';
    },
  };
}
