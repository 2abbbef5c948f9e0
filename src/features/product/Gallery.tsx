import type { Product } from '@core/contract/catalogue';
import { stockForSale } from '@core/rules/availability';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { onServer } from '@/api/server-url';
import { Directed } from '@/components/layout/Directed';
import { Icon } from '@/components/content/Icon';
import { Picture } from '@/components/content/Picture';
import { Text } from '@/components/content/Text';
import { Touchable } from '@/components/controls/Touchable';
import { useReducedMotion } from '@/components/layout/use-reduced-motion';
import { makeStyles } from '@/components/layout/use-theme';
import { showToast } from '@/state/toast';
import { radius, spacing } from '@/theme';
import type * as Viewer from './PictureViewer';
import { Thumbnails } from './Thumbnails';

interface GalleryProps {
  product: Product;
  /** Passed in, not measured, so that the first frame has the right size. */
  width: number;
  style: StyleProp<ViewStyle>;
}

/** The gesture and animation libraries are large, so they load only when a picture is enlarged. */
function loadViewer(): Promise<typeof Viewer> {
  return import('./PictureViewer');
}

export function Gallery({ product, width, style }: GalleryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const still = useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const [index, setIndex] = useState(0);
  const [viewer, setViewer] = useState<typeof Viewer>();
  const pictures = product.imageUrls.map((url) => onServer(url));
  const total = pictures.length;

  function show(wanted: number): void {
    setIndex(wanted);
    pager.current?.scrollTo({ x: wanted * width, animated: !still && !viewer });
  }

  function closeViewer(): void {
    setViewer(undefined);
    // A browser gives focus back to the picture that was tapped, and scrolls to it.
    requestAnimationFrame(() => show(index));
  }

  if (total === 0) {
    return (
      <View style={[styles.well, styles.standIn, style]} testID="product-no-picture">
        <View style={styles.disc}>
          <Icon name="basket-outline" size={48} tone="accent" />
        </View>
        <Text variant="secondary" weight="bold" tone="muted">
          {t('product.pictures.none')}
        </Text>
      </View>
    );
  }

  return (
    // Phones and browsers count a mirrored scroll from different ends, so pictures always run left to right.
    <Directed direction="ltr" style={[styles.well, style]}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setIndex(Math.max(0, Math.min(total - 1, Math.round(nativeEvent.contentOffset.x / width))))
        }
        onContentSizeChange={() => pager.current?.scrollTo({ x: index * width, animated: false })}
        contentContainerStyle={styles.pages}
        testID="product-pictures"
      >
        {pictures.map((uri, page) => (
          <Touchable
            key={page}
            aria-label={t('product.pictures.enlarge', { number: page + 1, total })}
            onPress={() => void loadViewer().then(setViewer, () => showToast(t('errors.unreachable'), 'danger'))}
            style={[styles.page, { width }]}
          >
            <Picture
              uri={uri}
              preview={page === 0 ? onServer(product.thumbnailUrl) : undefined}
              priority={page === 0 ? 'high' : 'low'}
              style={[styles.picture, total > 1 && styles.aboveThumbnails, stockForSale(product) === 0 && styles.faded]}
            />
          </Touchable>
        ))}
      </ScrollView>
      {total > 1 && <Thumbnails pictures={pictures} index={index} onChoose={show} />}
      {viewer && (
        <viewer.PictureViewer
          name={product.name}
          pictures={pictures}
          index={index}
          onChoose={show}
          onClose={closeViewer}
        />
      )}
    </Directed>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  well: { overflow: 'hidden', backgroundColor: colors.well },
  standIn: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  disc: { padding: spacing.xl, borderRadius: radius.pill, backgroundColor: colors.card },
  pages: { height: '100%' },
  page: { height: '100%' },
  picture: { flex: 1, padding: spacing.xl },
  aboveThumbnails: { paddingBottom: 0 },
  faded: { opacity: 0.55 },
}));
