import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/lists/ChoiceRow';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Sheet } from '@/components/layout/Sheet';
import { useFormat } from '@/domains/formats/use-format';
import { rememberedOrder, useOrders } from '@/queries/orders';
import { joinFacts } from '@/domains/formats/join-facts';

interface OrderPickerProps {
  orderId: string | null;
  onChange: (orderId: string | null) => void;
}

export function OrderPicker({ orderId, onChange }: OrderPickerProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const recent = useOrders().data ?? [];
  // The shopper may have come from an order that is older than the list's first page.
  const [opened] = useState(() => (orderId ? rememberedOrder(orderId) : undefined));
  const orders = opened && !recent.some(({ id }) => id === opened.id) ? [...recent, opened] : recent;
  const [open, setOpen] = useState(false);
  if (orders.length === 0) return null;

  const choices = [
    { id: null, label: t('support.form.noOrder'), detail: undefined },
    ...orders.map(({ id, number, store, createdAt, total }) => ({
      id,
      label: t('orders.number', { number }),
      detail: joinFacts(store.name, format.date(createdAt), format.money(total)),
    })),
  ];

  function choose(id: string | null): void {
    onChange(id);
    setOpen(false);
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="receipt-outline"
          label={t('support.form.order')}
          detail={choices.find(({ id }) => id === orderId)?.label}
          onPress={() => setOpen(true)}
          testID="ticket-order"
        />
      </RowGroup>
      <Sheet visible={open} title={t('support.form.order')} onClose={() => setOpen(false)}>
        <RowGroup choiceLabel={t('support.form.order')}>
          {choices.map(({ id, ...words }) => (
            <ChoiceRow key={id ?? 'none'} {...words} selected={id === orderId} onPress={() => choose(id)} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
