import type { Product, ProductDetail } from '@core/contract/catalogue';
import { formatCents, toCents, vatInside } from '@core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '@/components/lists/AmountRow';
import { Card } from '@/components/layout/Card';
import { Separator } from '@/components/layout/Separator';
import { Text } from '@/components/content/Text';
import { useFormat } from '@/domains/formats/use-format';

export function CostCard({ product, detail }: { product: Product; detail: ProductDetail | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { costPrice: price, vatRate, deposit } = product;
  // A deposit has a VAT rate of its own, which the receipt shows.
  const goodsCents = toCents(price) - toCents(deposit ?? '0');

  function provenance({ supplier, priceSetAt }: ProductDetail): string {
    const setOn = t('product.cost.setOn', { date: format.date(priceSetAt) });
    return supplier ? `${t('product.cost.suppliedBy', { supplier })}\n${setOn}` : setOn;
  }

  return (
    <Card heading={t('product.cost.heading')} testID="product-cost">
      <Text>{t('product.cost.lead')}</Text>
      {vatRate == null ? (
        <AmountRow label={t('product.cost.vat')} value={t('product.cost.notStated')} />
      ) : (
        <AmountRow
          label={t('product.cost.vatAt', { rate: format.number(vatRate, 3) })}
          value={format.money(formatCents(vatInside(goodsCents, vatRate)))}
        />
      )}
      {deposit ? <AmountRow label={t('product.cost.deposit')} value={format.money(deposit)} /> : null}
      <AmountRow label={t('product.cost.markup')} value={format.money(formatCents(0))} tone="good" />
      <Separator />
      {/* Two blank lines hold the space, so that nothing jumps when the rest of the product has loaded. */}
      <Text variant="caption" tone="muted">
        {detail?.costPrice === price ? provenance(detail) : '\u00a0\n\u00a0'}
      </Text>
    </Card>
  );
}
