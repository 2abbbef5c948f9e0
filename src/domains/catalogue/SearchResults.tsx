import type { ProductFilters } from '@core/contract/catalogue';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useAnnouncement } from '@/components/feedback/use-announcement';
import { useShopperPlace } from '@/domains/places/use-shopper-place';
import { useProductSearch } from '@/queries/search';
import { rememberSearch } from '@/state/recent-searches';
import { ProductGrid } from './ProductGrid';

interface SearchResultsProps {
  text: string;
  storeId: string | undefined;
  filters?: ProductFilters;
  /** Takes the place of the usual empty state. */
  empty?: ReactElement;
  onSearchEverywhere?: () => void;
}

export function SearchResults({ text, storeId, filters, empty, onSearchEverywhere }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const {
    query: results,
    isFromDevice,
    correctedTo,
    alsoSearched,
  } = useProductSearch(text, storeId, useShopperPlace(), filters);
  const foundText = results.data?.length && !results.isPlaceholderData ? (correctedTo ?? text) : undefined;
  useEffect(() => {
    if (foundText) rememberSearch(foundText);
  }, [foundText]);
  const correction = correctedTo ? t('shop.search.correctedTo', { text: correctedTo }) : undefined;
  const addition = alsoSearched ? t('shop.search.alsoSearched', { text: alsoSearched }) : undefined;
  useAnnouncement(results.data?.length === 0 ? t('shop.search.none.title') : undefined);

  return (
    <ProductGrid
      // New results start at the top.
      key={results.data?.[0]?.id}
      query={results}
      isFromDevice={isFromDevice}
      notice={correction ?? addition}
      namesStores={!storeId}
      empty={
        empty ?? (
          <EmptyState
            icon="search-outline"
            title={t('shop.search.none.title')}
            message={t('shop.search.none.message')}
            action={
              storeId && onSearchEverywhere
                ? { label: t('shop.search.none.everywhere'), onPress: onSearchEverywhere }
                : undefined
            }
          />
        )
      }
      testID="search-results"
    />
  );
}
