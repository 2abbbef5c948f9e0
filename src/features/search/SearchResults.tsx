import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ProductGrid } from '@/domains/catalogue/ProductGrid';
import { useAnnouncement } from '@/components/feedback/use-announcement';
import { useProductSearch } from '@/queries/products';

interface SearchResultsProps {
  text: string;
  storeId: string | undefined;
  nearestStoreIds: string[];
  onSearchEverywhere: () => void;
}

export function SearchResults({
  text,
  storeId,
  nearestStoreIds,
  onSearchEverywhere,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const results = useProductSearch(text, storeId, nearestStoreIds);
  useAnnouncement(results.data?.length === 0 ? t('shop.search.none.title') : undefined);

  return (
    <ProductGrid
      // New results start at the top.
      key={results.data?.[0]?.id}
      query={results}
      namesStores={!storeId}
      empty={
        <EmptyState
          icon="search-outline"
          title={t('shop.search.none.title')}
          message={t('shop.search.none.message')}
          action={storeId ? { label: t('shop.search.none.everywhere'), onPress: onSearchEverywhere } : undefined}
        />
      }
      testID="search-results"
    />
  );
}
