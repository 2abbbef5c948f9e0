import type { Order } from '@core/contract/orders';
import { stockForSale } from '@core/rules/availability';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '@/components/content/SectionHeading';
import { Text } from '@/components/content/Text';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { Loaded } from '@/components/feedback/Loaded';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Card } from '@/components/layout/Card';
import { Separator } from '@/components/layout/Separator';
import { CartControl } from '@/domains/catalogue/CartControl';
import { ProductRow } from '@/domains/catalogue/ProductRow';
import { useFormat } from '@/domains/formats/use-format';
import { hasChanged, isLacking, linesToday, type LineToday } from '@/domains/orders/order-changes';
import { useOrderedProducts, useSimilarProducts } from '@/queries/products';
import { spacing } from '@/theme';

const ALTERNATIVES_SHOWN = 2;

function Alternatives({ today: { line, product }, order }: { today: LineToday; order: Order }): ReactElement {
  const { t } = useTranslation();
  const similar = useSimilarProducts(product.id);
  const missingQty = line.qty - stockForSale(product);
  const others = (similar.data ?? []).filter(({ id }) => !order.lines.some(({ productId }) => productId === id));
  return (
    <Loaded query={similar} skeleton={<Skeleton height={168} corner="input" />}>
      {() => (
        <View testID="again-alternatives">
          <Separator />
          <Text variant="secondary" tone="muted" style={styles.note}>
            {t(others.length > 0 ? 'shop.again.instead' : 'shop.again.noAlternative')}
          </Text>
          {others.slice(0, ALTERNATIVES_SHOWN).map((other) => (
            <ProductRow key={other.id} product={other} control={<CartControl product={other} addQty={missingQty} />} />
          ))}
        </View>
      )}
    </Loaded>
  );
}

function ChangedLine({ today, order }: { today: LineToday; order: Order }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { line, product } = today;
  const stock = stockForSale(product);
  const changes = [
    isLacking(today) && t(stock > 0 ? 'cart.line.fewerThanAsked' : 'shop.again.gone', { qty: line.qty, stock }),
    stock > 0 &&
      line.unitPrice !== product.costPrice &&
      t('cart.line.priceChanged', { was: money(line.unitPrice), now: money(product.costPrice) }),
    stock > 0 && line.unit !== product.unit && t('shop.again.packChanged', { was: line.unit, now: product.unit }),
  ];
  return (
    <Card style={styles.card} testID="again-line">
      <ProductRow product={product} />
      <Text variant="secondary" weight="bold" tone="caution" style={styles.note}>
        {changes.filter(Boolean).join('\n')}
      </Text>
      {isLacking(today) && <Alternatives today={today} order={order} />}
    </Card>
  );
}

/** What is not as it was when an order was placed. */
export function OrderChanges({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const products = useOrderedProducts(order);
  const changed = linesToday(order, products.data ?? []).filter(hasChanged);
  const section = (title: string, lines: LineToday[]): ReactElement | false =>
    lines.length > 0 && (
      <>
        <SectionHeading title={title} />
        {lines.map((today) => (
          <ChangedLine key={today.product.id} today={today} order={order} />
        ))}
      </>
    );
  return (
    <Loaded query={products} skeleton={<CardsSkeleton heights={[132, 132]} />}>
      {() => (
        <>
          <Text>{t(changed.length > 0 ? 'shop.again.lead' : 'shop.again.unchanged')}</Text>
          {section(t('shop.again.lacking'), changed.filter(isLacking))}
          {section(
            t('shop.again.changed'),
            changed.filter((today) => !isLacking(today)),
          )}
        </>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs + 2 },
  note: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
