import type { Place } from '@core/contract/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { PlaceResults } from '@/domains/places/PlaceResults';
import { SearchField } from '@/components/forms/SearchField';
import { Text } from '@/components/content/Text';
import { useAnnouncement } from '@/components/feedback/use-announcement';
import { usePlaceSearch } from '@/domains/places/use-place-search';
import { openSystemSettings } from '@/platform/system-settings';
import { setPlace } from '@/state/place';
import { spacing } from '@/theme';
import { placeName } from '@/domains/places/place-name';
import type { Locator } from '@/domains/places/use-locator';

/** Says why location helps before the system asks, and always offers the search instead. */
export function PlaceCard({ locator, onChosen }: { locator: Locator; onChosen: () => void }): ReactElement {
  const { t } = useTranslation();
  const { field, results } = usePlaceSearch();
  const { status, locate } = locator;
  const problem = status === 'declined' || status === 'unavailable' ? t(`shop.location.${status}`) : undefined;
  useAnnouncement(problem);

  function choose(place: Place): void {
    setPlace({ lat: place.lat, lng: place.lng, name: placeName(place) });
    onChosen();
  }

  return (
    <Card style={styles.card} testID="shop-place-card">
      <Text heading={2} variant="heading">
        {t('shop.location.title')}
      </Text>
      <Text variant="secondary" tone="muted" aria-live="polite" style={styles.reason}>
        {problem ?? t('shop.location.reason')}
      </Text>
      {status !== 'declined' && (
        <Button
          size="medium"
          icon="navigate"
          label={t('shop.location.use')}
          busy={status === 'locating'}
          onPress={() => void locate().then((found) => found && onChosen())}
          testID="shop-use-location"
        />
      )}
      <SearchField {...field} />
      {results && <PlaceResults query={results} onChoose={choose} />}
      {status === 'declined' && openSystemSettings && (
        <Button variant="text" size="small" label={t('shop.openSettings')} onPress={openSystemSettings} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  reason: { marginTop: -spacing.sm },
});
