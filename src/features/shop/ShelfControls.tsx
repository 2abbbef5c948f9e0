import type { ProductFilters } from '@core/contract/catalogue';
import { SEARCH_MAX_LENGTH } from '@core/rules/limits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { SearchField } from '@/components/forms/SearchField';
import { joinFacts } from '@/domains/formats/join-facts';
import { NO_FILTERS } from '@/queries/product-filters';
import { showToast } from '@/state/toast';
import { spacing } from '@/theme';
import type * as SheetModule from './FilterSheet';

interface ShelfControlsProps {
  typed: string;
  onType: (text: string) => void;
  filters: ProductFilters;
  onFilter: (filters: ProductFilters) => void;
}

function loadSheet(): Promise<typeof SheetModule> {
  return import('./FilterSheet');
}

/** A store's search field and filter button, over a line that names the filters in force and clears them. */
export function ShelfControls({ typed, onType, filters, onFilter }: ShelfControlsProps): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<typeof SheetModule>();
  const { sort, inStock, label: labels = [] } = filters;
  const inForce = joinFacts(
    sort && t(`shop.filters.sort.${sort}`),
    inStock && t('product.availability.inStock'),
    ...labels.map((label) => t(`product.label.${label}`)),
  );

  return (
    <View style={styles.controls}>
      <View style={styles.bar}>
        <View style={styles.field}>
          <SearchField
            label={t('shop.store.search')}
            value={typed}
            onChangeText={onType}
            maxLength={SEARCH_MAX_LENGTH}
            testID="store-search"
          />
        </View>
        <IconButton
          variant={inForce ? 'filled' : 'raised'}
          icon="options-outline"
          label={t('shop.filters.title')}
          onPress={() => void loadSheet().then(setSheet, () => showToast(t('errors.unreachable'), 'danger'))}
          testID="store-filter"
        />
      </View>
      {inForce !== '' && (
        <Button
          variant="text"
          size="small"
          icon="close-circle"
          label={inForce}
          aria-label={t('shop.filters.clearNamed', { filters: inForce })}
          onPress={() => onFilter(NO_FILTERS)}
          style={styles.clear}
          testID="store-filters-clear"
        />
      )}
      {sheet && <sheet.FilterSheet filters={filters} onChange={onFilter} onClose={() => setSheet(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
  clear: { alignSelf: 'flex-start', paddingHorizontal: spacing.xs },
});
