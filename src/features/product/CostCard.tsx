import type { ProductDetail } from '@core/contract/catalogue';
import { formatCents, type Money } from '@core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '@/components/lists/AmountRow';
import { Card } from '@/components/layout/Card';
import { Separator } from '@/components/layout/Separator';
import { Text } from '@/components/content/Text';
import { useFormat } from '@/domains/formats/use-format';

export function CostCard({ price, detail }: { price: Money; detail: ProductDetail | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function provenance({ supplier, priceSetAt }: ProductDetail): string {
    const setOn = t('product.cost.setOn', { date: format.date(priceSetAt) });
    return supplier ? `${t('product.cost.suppliedBy', { supplier })}\n${setOn}` : setOn;
  }

  return (
    <Card heading={t('product.cost.heading')} testID="product-cost">
      <AmountRow label={t('product.cost.supplierCost')} value={format.money(price)} />
      <AmountRow label={t('product.cost.markup')} value={format.money(formatCents(0))} tone="good" />
      <Separator />
      <AmountRow label={t('product.cost.youPay')} value={format.money(price)} strong />
      {/* These lines keep their room while the rest of the product loads. */}
      <Text variant="caption" tone="muted">
        {detail?.costPrice === price ? provenance(detail) : '\u00a0\n\u00a0'}
      </Text>
    </Card>
  );
}
