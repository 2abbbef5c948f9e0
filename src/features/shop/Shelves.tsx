import type { ProductFilters } from '@core/contract/catalogue';
import { SEARCH_MIN_LENGTH } from '@core/rules/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useDebounced } from '@/components/forms/use-debounced';
import { ProductGrid } from '@/domains/catalogue/ProductGrid';
import { SearchResults } from '@/domains/catalogue/SearchResults';
import { hidesProducts, NO_FILTERS } from '@/queries/product-filters';
import { useFavourites } from '@/queries/product-marks';
import { useStoreProducts } from '@/queries/products';
import { useCategories } from '@/queries/stores';
import { useUsuals } from '@/queries/usuals';
import { useProfile } from '@/state/session';
import { ShelfControls } from './ShelfControls';

interface ShelfProps {
  storeId: string;
  filters: ProductFilters;
  /** Takes the place of the shelf's own empty state. */
  empty: ReactElement | undefined;
}

function Usuals({ storeId, filters, empty }: ShelfProps): ReactElement {
  const { t } = useTranslation();
  const usuals = useUsuals(storeId, filters);
  const none = <EmptyState icon="repeat" title={t('shop.usuals.none')} message={t('shop.usuals.howTo')} />;
  return <ProductGrid query={usuals} empty={empty ?? none} testID="store-usuals" />;
}

function Favourites({ storeId, filters, empty }: ShelfProps): ReactElement {
  const { t } = useTranslation();
  const favourites = useFavourites(storeId, filters);
  const none = (
    <EmptyState icon="heart-outline" title={t('product.favourite.none')} message={t('product.favourite.howTo')} />
  );
  return <ProductGrid query={favourites} empty={empty ?? none} testID="store-favourites" />;
}

function Category({ storeId, categoryId, filters, empty }: ShelfProps & { categoryId?: string }): ReactElement {
  const { t } = useTranslation();
  const products = useStoreProducts(storeId, categoryId, filters);
  const none = (
    <EmptyState icon="basket-outline" title={t('shop.store.none.title')} message={t('shop.store.none.message')} />
  );
  return <ProductGrid {...products} empty={empty ?? none} testID="store-products" />;
}

/** A store's products: those of one chip, or those that a search of the whole store finds. */
export function Shelves({ storeId }: { storeId: string }): ReactElement {
  const { t } = useTranslation();
  const signedIn = Boolean(useProfile());
  // "usuals", "favourites", "all" or a category's id.
  const [chosen, setChosen] = useState('all');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [typed, setTyped] = useState('');
  const text = useDebounced(typed.trim());
  const categories = useCategories(storeId).data ?? [];

  const ownChips = [
    { id: 'usuals', name: t('shop.usuals.title') },
    { id: 'favourites', name: t('product.favourite.title') },
  ];
  const chips = [...(signedIn ? ownChips : []), { id: 'all', name: t('shop.store.all') }, ...categories];
  const chip = chips.some(({ id }) => id === chosen) ? chosen : 'all';
  const empty = hidesProducts(filters) ? (
    <EmptyState
      icon="options-outline"
      title={t('shop.search.none.title')}
      message={t('shop.filters.none')}
      action={{ label: t('shop.filters.clear'), onPress: () => setFilters(NO_FILTERS) }}
    />
  ) : undefined;
  const shelf = { storeId, filters, empty };
  const Shelf = chip === 'usuals' ? Usuals : chip === 'favourites' ? Favourites : Category;

  return (
    <>
      <ShelfControls typed={typed} onType={setTyped} filters={filters} onFilter={setFilters} />
      {text.length >= SEARCH_MIN_LENGTH ? (
        <SearchResults text={text} {...shelf} />
      ) : (
        <>
          <ChipRow label={t('shop.store.categories')}>
            {chips.map(({ id, name }) => (
              <Chip key={id} label={name} selected={id === chip} onPress={() => setChosen(id)} />
            ))}
          </ChipRow>
          {/* The key starts each new list at its top. */}
          <Shelf key={JSON.stringify([chip, filters])} categoryId={chip === 'all' ? undefined : chip} {...shelf} />
        </>
      )}
    </>
  );
}
