import type { Product } from '@core/contract/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { mostLackPictures } from '@/domains/catalogue/most-lack-pictures';
import { ProductCard } from '@/domains/catalogue/ProductCard';
import { ProductRow } from '@/domains/catalogue/ProductRow';
import { SectionHeading } from '@/components/content/SectionHeading';
import { spacing } from '@/theme';

const CARD_WIDTH = 156;

export function SimilarProducts({ products }: { products: Product[] }): ReactElement | null {
  const { t } = useTranslation();
  const width = CARD_WIDTH * Math.min(Math.max(1, useWindowDimensions().fontScale), 1.6);
  if (products.length === 0) return null;
  return (
    <View testID="product-similar">
      <View style={styles.heading}>
        <SectionHeading title={t('product.similar')} />
      </View>
      {mostLackPictures(products) ? (
        <View style={styles.rows}>
          {products.map((product) => (
            <ProductRow key={product.id} product={product} />
          ))}
        </View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.bleed}
          contentContainerStyle={styles.shelf}
        >
          {products.map((product) => (
            <View key={product.id} style={{ width }}>
              <ProductCard product={product} />
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  rows: { gap: spacing.xs, paddingTop: spacing.sm },
  // Runs to the screen's edges, and leaves room below for the cards' shadows.
  bleed: { marginHorizontal: -spacing.lg, marginBottom: -spacing.md },
  shelf: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
