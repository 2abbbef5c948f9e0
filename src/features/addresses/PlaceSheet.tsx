import type { Place } from '@core/contract/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout/Card';
import { PlaceResults } from '@/domains/places/PlaceResults';
import { SearchField } from '@/components/forms/SearchField';
import { Sheet } from '@/components/layout/Sheet';
import { usePlaceSearch } from '@/domains/places/use-place-search';

export function PlaceSheet({
  onChoose,
  onClose,
}: {
  onChoose: (place: Place) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { field, results } = usePlaceSearch();
  return (
    <Sheet visible title={t('addresses.position.search')} onClose={onClose}>
      <SearchField {...field} autoFocus />
      {results && (
        <Card>
          <PlaceResults query={results} onChoose={onChoose} />
        </Card>
      )}
    </Sheet>
  );
}
