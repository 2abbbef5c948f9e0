import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { isOnline, onConnectivityChange } from '@/api/connectivity';
import { makeStyles } from '@/components/layout/use-theme';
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

const RETRY_MS = [2000, 6000, 20_000];

/** The URLs that failed to load. Each is tried again after a wait, a few times, and at every reconnection. */
function useFailures(): [failed: string[], report: (url: string) => void] {
  const [history, setHistory] = useState<string[]>([]);
  const [forgotten, setForgotten] = useState(0);
  useEffect(() => {
    if (history.length === forgotten) return;
    const forget = (): void => setForgotten(history.length);
    const wait = RETRY_MS[history.filter((url) => url === history.at(-1)).length - 1];
    const timer = wait && isOnline() ? setTimeout(forget, wait) : undefined;
    const stopWatching = onConnectivityChange((online) => online && forget());
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [history, forgotten]);
  return [history.slice(forgotten), (url) => setHistory([...history, url])];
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
  const [failed, reportFailure] = useFailures();
  const shown = [uri, preview].find((url) => url && !failed.includes(url));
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
          onError={() => reportFailure(shown)}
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
