import type { ProductDetail } from '@core/contract/catalogue';
import { distanceMetres } from '@core/rules/distance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StoreOffer } from '@/domains/catalogue/StoreOffer';
import { useFormat } from '@/domains/formats/use-format';
import { useShopperPlace } from '@/domains/places/use-shopper-place';
import { RowsCard } from './RowsCard';

export function OtherStores({ offers }: { offers: ProductDetail['otherStores'] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const place = useShopperPlace();
  if (offers.length === 0) return null;

  const nearestInStockFirst = offers
    .map((offer) => ({ ...offer, km: place ? distanceMetres(place, offer) / 1000 : offer.distanceKm }))
    .sort((a, b) => Number(b.stock > 0) - Number(a.stock > 0) || a.km - b.km);

  return (
    <RowsCard heading={t('product.otherStores.heading')} testID="product-other-stores">
      {nearestInStockFirst.map(({ productId, km, ...offer }) => (
        <StoreOffer
          key={productId}
          offer={{ ...offer, id: productId, active: true }}
          detail={
            place ? format.distance(km) : t('product.otherStores.fromThisStore', { distance: format.distance(km) })
          }
        />
      ))}
    </RowsCard>
  );
}
