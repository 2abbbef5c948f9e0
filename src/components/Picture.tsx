import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/hooks/use-theme';
import { Icon, type IconName } from './Icon';

interface PictureProps extends Pick<ImageProps, 'contentFit' | 'priority'> {
  uri: string | null | undefined;
  /** A small copy that is already on the device. It shows until the picture has loaded, or if it cannot. */
  preview?: string;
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
  preview,
  label = '',
  standIn = 'basket-outline',
  style,
  testID,
  ...image
}: PictureProps): ReactElement {
  const styles = useStyles();
  const [failed, setFailed] = useState<string[]>([]);
  const shown = [uri, preview].find((address) => address && !failed.includes(address));
  return (
    <View style={[styles.frame, style]} testID={testID}>
      {shown ? (
        <Image
          source={{ uri: shown }}
          placeholder={preview && { uri: preview }}
          placeholderContentFit="contain"
          recyclingKey={uri}
          accessible={label !== ''}
          accessibilityLabel={label}
          contentFit="contain"
          cachePolicy="memory-disk"
          onError={() => setFailed([...failed, shown])}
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
