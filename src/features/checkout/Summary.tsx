import type { Quote } from '@core/contract/orders';
import { formatCents, lineTotalCents } from '@core/rules/money';
import type { OrderMode } from '@core/rules/order-status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '@/components/lists/AmountRow';
import { FoldedRows } from '@/components/lists/FoldedRows';
import { Card } from '@/components/layout/Card';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { OrderTotals } from '@/domains/orders/OrderTotals';
import { Separator } from '@/components/layout/Separator';
import { Text } from '@/components/content/Text';
import { useFormat } from '@/domains/formats/use-format';

export function Summary({ quote, mode }: { quote: Quote | undefined; mode: OrderMode }): ReactElement {
  const { t } = useTranslation();
  const { money, number } = useFormat();
  if (!quote) return <CardsSkeleton heights={[200]} />;
  return (
    <Card heading={t('checkout.summary')}>
      <OrderTotals amounts={quote} mode={mode} testID="checkout" />
      <Text variant="secondary" tone="muted">
        {t('checkout.noOtherFees')}
      </Text>
      <Separator />
      <FoldedRows testID="checkout-all-lines">
        {quote.lines.map(({ productId, name, qty, unitPrice }) => (
          <AmountRow
            key={productId}
            label={`${number(qty)} × ${name}`}
            value={money(formatCents(lineTotalCents(unitPrice, qty)))}
          />
        ))}
      </FoldedRows>
    </Card>
  );
}
