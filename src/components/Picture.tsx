import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/hooks/use-theme';
import { Icon, type IconName } from './Icon';

interface PictureProps extends Pick<ImageProps, 'contentFit' | 'priority'> {
  uri: string | null | undefined;
  /** Leave out when the words beside the picture already name it. */
  label?: string;
  /** Shown when there is no picture, or it fails to load. */
  standIn?: IconName;
  /** The frame: its size, corners and padding. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Picture({
  uri,
  label = '',
  standIn = 'basket-outline',
  style,
  testID,
  ...image
}: PictureProps): ReactElement {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View style={[styles.frame, style]} testID={testID}>
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessible={label !== ''}
          accessibilityLabel={label}
          contentFit="contain"
          cachePolicy="memory-disk"
          onError={() => setFailedUri(uri)}
          style={styles.image}
          {...image}
        />
      ) : (
        <Icon name={standIn} size={28} tone="muted" />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  image: { flex: 1, alignSelf: 'stretch' },
}));
