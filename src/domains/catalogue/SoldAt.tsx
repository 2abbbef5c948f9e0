import type { FoundProduct, Product } from '@core/contract/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/content/Text';
import { joinFacts } from '@/domains/formats/join-facts';
import { useFormat } from '@/domains/formats/use-format';

/** A product's store, in a list that mixes stores. */
export function SoldAt({ product }: { product: Product & Partial<FoundProduct> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { storeName, distanceKm, otherStoreCount = 0 } = product;
  const facts = joinFacts(
    typeof distanceKm === 'number' && format.distance(distanceKm),
    otherStoreCount > 0 && t('shop.search.alsoAt', { count: otherStoreCount }),
  );
  return (
    <>
      <Text variant="caption" weight="bold" tone="accent" numberOfLines={1}>
        {storeName}
      </Text>
      {facts !== '' && (
        <Text variant="caption" tone="muted" testID="product-card-stores">
          {facts}
        </Text>
      )}
    </>
  );
}
