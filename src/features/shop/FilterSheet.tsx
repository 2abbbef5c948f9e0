import type { ProductFilters } from '@core/contract/catalogue';
import { DIETARY_LABELS } from '@core/rules/dietary-labels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/content/Text';
import { Button } from '@/components/controls/Button';
import { Sheet } from '@/components/layout/Sheet';
import { ChoiceRow } from '@/components/lists/ChoiceRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { SwitchRow } from '@/components/lists/SwitchRow';

interface FilterSheetProps {
  filters: ProductFilters;
  onChange: (filters: ProductFilters) => void;
  onClose: () => void;
}

const SORTS = ['standard', 'price', 'unitPrice'] as const;

export function FilterSheet({ filters, onChange, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sort = 'standard', inStock = false, label: labels = [] } = filters;
  return (
    <Sheet visible title={t('shop.filters.title')} onClose={onClose} testID="filter-sheet">
      <RowGroup heading={t('shop.filters.sortBy')} choiceLabel={t('shop.filters.sortBy')}>
        {SORTS.map((each) => (
          <ChoiceRow
            key={each}
            label={t(`shop.filters.sort.${each}`)}
            detail={each === 'unitPrice' ? t('shop.filters.unitPriceDetail') : undefined}
            selected={each === sort}
            onPress={() => onChange({ ...filters, sort: each === 'standard' ? undefined : each })}
          />
        ))}
      </RowGroup>
      <RowGroup heading={t('shop.filters.showOnly')}>
        <SwitchRow
          label={t('product.availability.inStock')}
          value={inStock}
          onChange={(on) => onChange({ ...filters, inStock: on })}
        />
        {DIETARY_LABELS.map((label) => (
          <SwitchRow
            key={label}
            label={t(`product.label.${label}`)}
            value={labels.includes(label)}
            onChange={(on) =>
              onChange({ ...filters, label: on ? [...labels, label] : labels.filter((other) => other !== label) })
            }
          />
        ))}
      </RowGroup>
      <Text variant="secondary" tone="muted">
        {t('shop.filters.labelsNote')}
      </Text>
      <Button label={t('shop.filters.show')} onPress={onClose} testID="filters-show" />
    </Sheet>
  );
}
