import type { Place } from '@core/contract/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { PlaceResults } from '@/components/PlaceResults';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { usePlaceSearch } from '@/hooks/use-place-search';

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
