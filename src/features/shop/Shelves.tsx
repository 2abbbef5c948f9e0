import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ProductGrid } from '@/domains/catalogue/ProductGrid';
import { useStoreProducts } from '@/queries/products';
import { useCategories } from '@/queries/stores';

/** A store's category chips over its products. */
export function Shelves({ storeId }: { storeId: string }): ReactElement {
  const { t } = useTranslation();
  const [categoryId, setCategoryId] = useState<string>();
  const categories = useCategories(storeId).data ?? [];
  const products = useStoreProducts(storeId, categoryId);

  return (
    <>
      <ChipRow label={t('shop.store.categories')}>
        <Chip label={t('shop.store.all')} selected={!categoryId} onPress={() => setCategoryId(undefined)} />
        {categories.map(({ id, name }) => (
          <Chip key={id} label={name} selected={id === categoryId} onPress={() => setCategoryId(id)} />
        ))}
      </ChipRow>
      <ProductGrid
        key={categoryId}
        {...products}
        empty={
          <EmptyState icon="basket-outline" title={t('shop.store.none.title')} message={t('shop.store.none.message')} />
        }
        testID="store-products"
      />
    </>
  );
}
