import type { Product } from '@core/contract/catalogue';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { PullToRefresh } from '@/components/lists/PullToRefresh';
import { useLargeText } from '@/components/layout/use-large-text';
import { useScreenInsets } from '@/components/layout/use-screen-insets';
import { radius, sizes, spacing } from '@/theme';
import { Gallery } from './Gallery';
import { TOP_BAR_HEIGHT, TopBar } from './TopBar';

interface ProductLayoutProps {
  product: Product;
  /** The name, the price and the sections on buying the product. */
  offer: ReactNode;
  /** The description, ingredients and nutrition. On a wide screen they go under the picture. */
  facts: ReactNode;
  onRefresh: () => Promise<unknown>;
}

const TWO_COLUMNS_FROM = 700;
/** The picture leaves room for name, price, availability and allergens on the smallest phones. */
const PICTURE_SHARE = 0.3;
const PICTURE_MIN_HEIGHT = 168;

export function ProductLayout({ product, offer, facts, onRefresh }: ProductLayoutProps): ReactElement {
  const window = useWindowDimensions();
  const { paddingStart, paddingEnd } = useScreenInsets();
  const [scrolledPast, setScrolledPast] = useState(false);
  const width = Math.min(window.width - paddingStart - paddingEnd, sizes.wide);
  const twoColumns = width >= TWO_COLUMNS_FROM;
  const columnWidth = (width - spacing.lg * 3) / 2;
  const hasPictures = product.imageUrls.length > 0;
  const pictureShare = hasPictures ? PICTURE_SHARE : 0;
  // Large text needs the room that the stand-in for a missing picture would take.
  const showsGallery = !useLargeText() || hasPictures || twoColumns;
  const pictureHeight = Math.round(
    twoColumns
      ? Math.min(columnWidth, window.height / 2)
      : Math.max(PICTURE_MIN_HEIGHT, (window.height * pictureShare) / Math.max(1, window.fontScale)),
  );
  const solidFrom = twoColumns || !showsGallery ? spacing.xs : pictureHeight - TOP_BAR_HEIGHT;

  return (
    <>
      <TopBar product={product} solid={scrolledPast} />
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setScrolledPast(nativeEvent.contentOffset.y > solidFrom)}
        testID="product-scroll"
      >
        {/* One tree for both layouts, so that turning the phone keeps the picture and its open viewer. */}
        <View style={twoColumns && styles.columns}>
          <View style={[twoColumns && styles.column, !showsGallery && styles.underTopBar]}>
            {showsGallery && (
              <Gallery
                product={product}
                width={twoColumns ? columnWidth : width}
                style={[twoColumns && styles.framed, { height: pictureHeight }]}
              />
            )}
            {twoColumns && facts}
          </View>
          <View style={twoColumns ? styles.column : styles.stack}>
            {offer}
            {!twoColumns && facts}
          </View>
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md, padding: spacing.lg },
  columns: { flexDirection: 'row', gap: spacing.lg, padding: spacing.lg, paddingTop: TOP_BAR_HEIGHT + spacing.xs },
  column: { flex: 1, gap: spacing.md },
  underTopBar: { height: TOP_BAR_HEIGHT - spacing.lg },
  framed: { borderRadius: radius.card },
});
