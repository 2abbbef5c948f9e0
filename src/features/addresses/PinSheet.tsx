import type { Position } from '@core/rules/distance';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Sheet } from '@/components/layout/Sheet';
import { Text } from '@/components/content/Text';
import { useTheme } from '@/components/layout/use-theme';
import { MapView } from '@/platform/map-view';
import { radius } from '@/theme';

interface PinSheetProps {
  start: Position;
  onPlace: (position: Position) => void;
  onClose: () => void;
}

export function PinSheet({ start, onPlace, onClose }: PinSheetProps): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [pin, setPin] = useState<Position>();
  return (
    <Sheet visible title={t('addresses.position.dropPin')} onClose={onClose}>
      <Text tone="muted">{t('addresses.position.pinHint')}</Text>
      <View style={styles.frame}>
        <MapView
          around={[start]}
          pins={[{ ...(pin ?? start), id: 'door' }]}
          scheme={scheme}
          label={t('addresses.position.pinHint')}
          onPick={setPin}
          testID="address-map"
        />
      </View>
      <Button label={t('addresses.position.usePin')} disabled={!pin} onPress={() => pin && onPlace(pin)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ frame: { height: 320, borderRadius: radius.card, overflow: 'hidden' } });
