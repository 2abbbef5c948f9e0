import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '@core/contract/catalogue';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { FieldError } from '@/components/forms/FieldError';
import { Row } from '@/components/lists/Row';
import { Separator } from '@/components/layout/Separator';
import { Text } from '@/components/content/Text';
import { locateDevice, type LocationProblem } from '@/platform/location';
import { hasMap } from '@/platform/map-view';
import { spacing } from '@/theme';
import { PlaceResults } from '@/domains/places/PlaceResults';
import { SearchField } from '@/components/forms/SearchField';
import { Sheet } from '@/components/layout/Sheet';
import { usePlaceSearch } from '@/domains/places/use-place-search';
import { PinSheet } from './PinSheet';
import type { AddressPosition, PositionChoice } from './use-address-position';

function PlaceSheet({ onChoose, onClose }: { onChoose: (place: Place) => void; onClose: () => void }): ReactElement {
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

export function PositionCard({ choice }: { choice: PositionChoice }): ReactElement {
  const { t } = useTranslation();
  const { position } = choice;
  const [open, setOpen] = useState<'search' | 'map' | 'locating' | LocationProblem>();
  const close = (): void => setOpen(undefined);

  function chooseExact(point: Pick<AddressPosition, 'lat' | 'lng'>, source: string): void {
    choice.choose({ ...point, approximate: false, source });
    close();
  }

  async function locate(): Promise<void> {
    setOpen('locating');
    const found = await locateDevice();
    if (typeof found === 'string') setOpen(found);
    else chooseExact(found, t('addresses.position.device'));
  }

  const small = { variant: 'quiet', size: 'small', style: styles.action } as const;
  return (
    <Card heading={t('addresses.position.heading')} testID="address-position">
      {position ? (
        <Row
          icon={position.approximate ? 'locate-outline' : 'checkmark-circle'}
          label={position.source}
          detail={t(position.approximate ? 'addresses.position.approximate' : 'addresses.position.exact')}
        />
      ) : (
        <Text tone="muted">{t('addresses.position.waiting')}</Text>
      )}
      <Separator />
      {position?.approximate !== false && (
        <Text variant="secondary" tone="muted">
          {t('addresses.position.locationReason')}
        </Text>
      )}
      <View style={styles.actions}>
        {choice.keepSaved && (
          <Button
            {...small}
            icon="home-outline"
            label={t('addresses.position.sameDoor')}
            onPress={choice.keepSaved}
            testID="address-same-door"
          />
        )}
        <Button
          {...small}
          icon="navigate-outline"
          label={t('shop.location.use')}
          busy={open === 'locating'}
          onPress={() => void locate()}
          testID="address-use-location"
        />
        <Button
          {...small}
          icon="search-outline"
          label={t('addresses.position.search')}
          onPress={() => setOpen('search')}
          testID="address-search-place"
        />
        {hasMap && position && (
          <Button
            {...small}
            icon="map-outline"
            label={t('addresses.position.dropPin')}
            onPress={() => setOpen('map')}
          />
        )}
      </View>
      {(open === 'declined' || open === 'unavailable') && <FieldError message={t(`shop.location.${open}`)} />}
      {open === 'search' && (
        <PlaceSheet
          onChoose={(place) => {
            choice.choosePlace(place);
            close();
          }}
          onClose={close}
        />
      )}
      {open === 'map' && position && (
        <PinSheet start={position} onPlace={(pin) => chooseExact(pin, t('addresses.position.pin'))} onClose={close} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
