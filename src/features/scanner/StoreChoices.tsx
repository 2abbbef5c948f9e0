import type { Product } from '@core/contract/catalogue';
import { distanceMetres } from '@core/rules/distance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/lists/RowGroup';
import { StoreOffer } from '@/domains/catalogue/StoreOffer';
import { useAnnouncement } from '@/components/feedback/use-announcement';
import { useFormat } from '@/domains/formats/use-format';
import { useShopperPlace } from '@/domains/places/use-shopper-place';
import { useStores } from '@/queries/stores';
import { joinFacts } from '@/domains/formats/join-facts';

/** One barcode at several stores, nearest first. */
export function StoreChoices({ products }: { products: Product[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const place = useShopperPlace();
  const stores = useStores(place).data ?? [];
  useAnnouncement(t('shop.scanner.chooseStore'));

  const offers = products.map((product) => {
    const store = stores.find(({ id }) => id === product.storeId);
    const km = store && place ? distanceMetres(store, place) / 1000 : undefined;
    return { product, km, where: km === undefined ? store?.city : format.distance(km) };
  });
  offers.sort((a, b) => (a.km ?? Number.MAX_VALUE) - (b.km ?? Number.MAX_VALUE));

  return (
    <RowGroup heading={t('shop.scanner.chooseStore')} testID="scanner-choices">
      {offers.map(({ product, where }) => (
        <StoreOffer key={product.id} offer={product} detail={joinFacts(product.name, where)} />
      ))}
    </RowGroup>
  );
}
