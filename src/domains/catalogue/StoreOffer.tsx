import type { Product } from '@core/contract/catalogue';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAvailability } from './use-availability';
import { useFormat } from '@/domains/formats/use-format';
import { spacing } from '@/theme';
import { Row } from '@/components/lists/Row';
import { Text } from '@/components/content/Text';

interface StoreOfferProps {
  offer: Pick<Product, 'id' | 'storeName' | 'costPrice' | 'stock' | 'active'>;
  detail?: string;
}

/** One store's price and stock for a product. It opens the product at that store. */
export function StoreOffer({ offer, detail }: StoreOfferProps): ReactElement {
  const format = useFormat();
  const { text, tone } = useAvailability(offer);
  return (
    <Row
      label={offer.storeName}
      detail={detail}
      onPress={() => router.push(`/product/${offer.id}`)}
      trailing={
        <View style={styles.figures}>
          <Text weight="heavy" align="end">
            {format.money(offer.costPrice)}
          </Text>
          <Text variant="secondary" weight="bold" tone={tone} align="end">
            {text}
          </Text>
        </View>
      }
      testID="store-offer"
    />
  );
}

const styles = StyleSheet.create({ figures: { maxWidth: '45%', marginStart: spacing.xs } });
