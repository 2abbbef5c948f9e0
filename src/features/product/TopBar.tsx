import type { Product } from '@core/contract/catalogue';
import { productLink } from '@core/rules/scanned-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackButton } from '@/components/layout/BackButton';
import { IconButton } from '@/components/controls/IconButton';
import { Text } from '@/components/content/Text';
import { makeStyles } from '@/components/layout/use-theme';
import { shareLink } from '@/platform/share-link';
import { useServerConfig } from '@/queries/config';
import { showToast } from '@/state/toast';
import { spacing } from '@/theme';
import { useMark } from './use-mark';

export const TOP_BAR_HEIGHT = 64;

/** Round buttons float over the picture. Once it has scrolled away, they sit on a solid bar with the product's name. */
export function TopBar({ product, solid }: { product: Product; solid: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { publicUrl } = useServerConfig();
  const favourite = useMark('favourite', product.id);

  function share(origin: string): void {
    shareLink(product.name, productLink(origin, product.id)).then(
      (how) => how === 'copied' && showToast(t('product.share.copied')),
      () => showToast(t('product.share.failed'), 'danger'),
    );
  }

  return (
    <View style={[styles.bar, solid && styles.solid]}>
      <BackButton />
      {solid && (
        <Text aria-hidden variant="heading" numberOfLines={1} style={styles.name}>
          {product.name}
        </Text>
      )}
      <IconButton
        icon={favourite.marked ? 'heart' : 'heart-outline'}
        tone={favourite.marked ? 'accent' : 'text'}
        label={t(favourite.marked ? 'product.favourite.remove' : 'product.favourite.save')}
        onPress={favourite.toggle}
        style={styles.heart}
        testID="product-favourite"
      />
      {publicUrl ? (
        <IconButton
          icon="share-outline"
          label={t('product.share.action')}
          onPress={() => share(publicUrl)}
          testID="product-share"
        />
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    zIndex: 1,
    height: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  solid: { backgroundColor: colors.page, boxShadow: shadows.soft, pointerEvents: 'auto' },
  heart: { marginStart: 'auto' },
  name: { flex: 1 },
}));
