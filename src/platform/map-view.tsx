import type { Position } from '@core/rules/distance';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import GoogleMap, { Marker, PROVIDER_GOOGLE, type MapStyleElement, type Region } from 'react-native-maps';
import { themes, type Scheme } from '@/theme';

interface MapPin extends Position {
  id: string;
  title?: string;
  onOpen?: () => void;
}

interface MapViewProps {
  /** The map opens just wide enough to show these. */
  around: Position[];
  pins: MapPin[];
  scheme: Scheme;
  label: string;
  /** Shows the device's own position. It needs the location permission. */
  showsShopper?: boolean;
  onPick?: (position: Position) => void;
  testID?: string;
}

/** Google's map crashes without a key, so it is mounted only when the build has one. */
export const hasMap: boolean = Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;

const night = themes.dark.colors;
const NIGHT_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: night.card }] },
  { elementType: 'labels.text.fill', stylers: [{ color: night.muted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: night.page }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: night.separator }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: themes.dark.tags.underWay.fill }] },
];

const MIN_SPAN_DEGREES = 0.01;
const MARGIN = 1.4;

function axis(degrees: number[]): [middle: number, span: number] {
  const [low, high] = [Math.min(...degrees), Math.max(...degrees)];
  return [(low + high) / 2, Math.min(170, Math.max(MIN_SPAN_DEGREES, (high - low) * MARGIN))];
}

function regionAround(positions: Position[]): Region {
  const [latitude, latitudeDelta] = axis(positions.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = axis(positions.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export function MapView({ around, pins, scheme, label, showsShopper, onPick, testID }: MapViewProps): ReactElement {
  return (
    <GoogleMap
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      initialRegion={regionAround(around)}
      customMapStyle={scheme === 'dark' ? NIGHT_STYLE : []}
      showsUserLocation={showsShopper}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      onPress={({ nativeEvent: { coordinate } }) => onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude })}
      style={StyleSheet.absoluteFill}
      testID={testID}
    >
      {pins.map(({ id, lat, lng, title, onOpen }) => (
        <Marker
          key={id}
          coordinate={{ latitude: lat, longitude: lng }}
          title={title}
          pinColor={themes[scheme].colors.accentFill}
          onCalloutPress={onOpen}
        />
      ))}
    </GoogleMap>
  );
}
