import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '@/components/controls/IconButton';
import { Picture } from '@/components/content/Picture';
import { spacing } from '@/theme';
import { useZoom } from './use-zoom';

interface ZoomablePictureProps {
  uri: string | undefined;
  label: string;
  onSwipe: (step: number) => void;
}

export function ZoomablePicture({ uri, label, onSwipe }: ZoomablePictureProps): ReactElement {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const zoom = useZoom(frame, onSwipe);
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
    >
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} style={styles.fill} testID="viewer-stage">
          <Animated.View style={[styles.fill, styles.untouchable, zoom.style]} testID="viewer-picture">
            <Picture uri={uri} label={label} style={styles.picture} />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon={zoom.zoomed ? 'remove' : 'add'}
        label={t(zoom.zoomed ? 'product.pictures.zoomOut' : 'product.pictures.zoomIn')}
        onPress={zoom.toggle}
        style={styles.zoom}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  // A browser would start dragging the image file.
  untouchable: { pointerEvents: 'none' },
  picture: { flex: 1, padding: spacing.lg },
  zoom: { position: 'absolute', end: spacing.lg, bottom: spacing.lg },
});
