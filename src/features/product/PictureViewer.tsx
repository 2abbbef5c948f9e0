import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { DialogHost } from '@/components/feedback/DialogHost';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Directed } from '@/components/layout/Directed';
import { IconButton } from '@/components/controls/IconButton';
import { Text } from '@/components/content/Text';
import { useDirection } from '@/i18n/use-language';
import { makeStyles } from '@/components/layout/use-theme';
import { spacing } from '@/theme';
import { Thumbnails, type ThumbnailsProps } from './Thumbnails';
import { ZoomablePicture } from './ZoomablePicture';

interface PictureViewerProps extends ThumbnailsProps {
  name: string;
  onClose: () => void;
}

export function PictureViewer({ name, onClose, ...gallery }: PictureViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const direction = useDirection();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { pictures, index, onChoose } = gallery;
  const clear = { paddingTop: top, paddingBottom: bottom + spacing.sm, paddingHorizontal: Math.max(left, right) };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={name}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.viewer, clear]}>
        <Directed direction={direction} style={styles.top} onAccessibilityEscape={onClose}>
          <View style={styles.words}>
            <Text heading={1} variant="heading" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="secondary" tone="muted">
              {t('product.pictures.hint')}
            </Text>
          </View>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} testID="viewer-close" />
        </Directed>
        <Directed direction="ltr" style={styles.viewer}>
          <ZoomablePicture
            key={index}
            uri={pictures[index]}
            label={t('product.pictures.numbered', { number: index + 1, total: pictures.length })}
            onSwipe={(step) => pictures[index + step] && onChoose(index + step)}
          />
          {pictures.length > 1 && <Thumbnails {...gallery} />}
        </Directed>
      </GestureHandlerRootView>
      <DialogHost />
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.well },
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  words: { flex: 1 },
}));
