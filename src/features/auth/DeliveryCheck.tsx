import type { Place } from '@core/contract/catalogue';
import { planDelivery } from '@core/rules/delivery';
import { distanceMetres } from '@core/rules/distance';
import { formatCents } from '@core/rules/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/controls/Button';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { SearchField } from '@/components/forms/SearchField';
import { Card } from '@/components/layout/Card';
import { Sheet } from '@/components/layout/Sheet';
import { useFormat } from '@/domains/formats/use-format';
import { useOwnDirection } from '@/domains/formats/use-own-direction';
import { placeName } from '@/domains/places/place-name';
import { PlaceResults } from '@/domains/places/PlaceResults';
import { usePlaceSearch } from '@/domains/places/use-place-search';
import { useStores } from '@/queries/stores';
import { setPlace } from '@/state/place';

function Answer({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useOwnDirection()(placeName(place));
  const query = useStores(place);
  // The list starts from the stores seen for another place, which must not decide the answer.
  const data = query.isFetching || query.isError ? undefined : query.data;
  return (
    <Loaded query={{ ...query, data }} skeleton={<CardsSkeleton heights={[88]} />}>
      {(stores) => {
        const [cheapest] = stores
          .flatMap((store) => {
            const delivery = planDelivery(store, place);
            return delivery ? { store, ...delivery } : [];
          })
          .sort((a, b) => a.feeCents - b.feeCents);
        if (cheapest) {
          const fee = format.money(formatCents(cheapest.feeCents));
          const title = t('auth.delivery.yes', { place: name });
          const message = t('auth.delivery.fee', { store: cheapest.store.name, fee });
          return <Notice tone="good" {...{ title, message }} testID="delivery-answer" />;
        }
        const pickup = stores.find((store) => store.pickupEnabled);
        const title = t('auth.delivery.no', { place: name });
        const message = pickup
          ? t('auth.delivery.pickup', {
              store: pickup.name,
              distance: format.distance(distanceMetres(pickup, place) / 1000),
            })
          : t('auth.delivery.noPickup');
        return <Notice tone="caution" {...{ title, message }} testID="delivery-answer" />;
      }}
    </Loaded>
  );
}

function PlaceQuestion(): ReactElement {
  const { field, results } = usePlaceSearch();
  const [chosen, setChosen] = useState<{ place: Place; forText: string }>();

  function choose(place: Place): void {
    Keyboard.dismiss();
    setChosen({ place, forText: field.value });
    setPlace({ lat: place.lat, lng: place.lng, name: placeName(place) });
  }

  return (
    <>
      <SearchField {...field} autoFocus />
      {chosen?.forText === field.value ? (
        <Answer place={chosen.place} />
      ) : (
        results && (
          <Card>
            <PlaceResults query={results} onChoose={choose} />
          </Card>
        )
      )}
    </>
  );
}

/** Tells a guest whether any store delivers to their postcode, before they sign up. Shop then starts from there. */
export function DeliveryCheck(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('auth.delivery.title');
  return (
    <>
      <Button
        variant="quiet"
        size="medium"
        icon="bicycle-outline"
        label={title}
        onPress={() => setOpen(true)}
        testID="welcome-delivery"
      />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        <PlaceQuestion />
      </Sheet>
    </>
  );
}
