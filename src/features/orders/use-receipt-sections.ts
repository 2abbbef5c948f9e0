import type { Receipt } from '@core/contract/orders';
import { toCents } from '@core/rules/money';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/domains/formats/use-format';
import { useStoreClock } from '@/domains/formats/use-store-clock';
import { streetAddress } from '@/domains/places/street-address';
import { useLineChanges, useLinePricing } from './use-line-text';
import { useRefundText } from './use-refund-text';

export interface ReceiptRow {
  label: string;
  value?: string;
  notes?: string[];
  strong?: boolean;
}

/** Words a receipt once, so that the screen and the shared text cannot differ. */
export function useReceiptSections(timeZone: string | undefined): (receipt: Receipt) => ReceiptRow[][] {
  const { t } = useTranslation();
  const { money, number } = useFormat();
  const clock = useStoreClock(timeZone);
  const lineChanges = useLineChanges();
  const pricing = useLinePricing();
  const refundText = useRefundText();

  const unlessZero = (label: string, amount: string): ReceiptRow[] =>
    toCents(amount) > 0 ? [{ label, value: money(amount) }] : [];

  function vatRows(rates: Receipt['vat']): ReceiptRow[] {
    return rates.map(({ rate, gross, vat }) =>
      rate === null || vat === null
        ? { label: t('orders.receipt.vatNotStated', { gross: money(gross) }) }
        : { label: t('orders.receipt.vat', { rate: number(rate, 3), gross: money(gross) }), value: money(vat) },
    );
  }

  return (receipt) => [
    [
      { label: receipt.store.name, notes: [streetAddress(receipt.store)], strong: true },
      {
        label: t('orders.number', { number: receipt.number }),
        notes: [clock.dateTime(receipt.at), ...(receipt.final ? [] : [t('orders.receipt.notFinal')])],
      },
    ],
    receipt.lines.map((line) => ({
      label: line.name,
      value: money(line.finalAmount),
      notes: [pricing(line, line.pickedQty ?? line.qty), ...lineChanges(line)],
    })),
    [
      ...unlessZero(t('orders.deliveryFee'), receipt.deliveryFee),
      {
        label: t('orders.total'),
        value: money(receipt.total),
        notes: [receipt.paidWith ? t(`orders.receipt.paidWith.${receipt.paidWith}`) : t('orders.paymentState.unpaid')],
        strong: true,
      },
      ...unlessZero(t('orders.receipt.deposit'), receipt.deposit),
      ...vatRows(receipt.vat),
    ],
    ...receipt.refunds.map((refund) => [
      {
        label: t('orders.receipt.refund'),
        value: money(`-${refund.amount}`),
        notes: [refundText(refund), clock.dateTime(refund.at)],
        strong: true,
      },
      ...vatRows(refund.vat),
    ]),
  ];
}
