import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import mark from '../../../assets/images/mark.png';
import { Text } from './Text';

export function BrandMark({ name, size = 48 }: { name?: string; size?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.brand}>
      <Image aria-hidden source={mark} style={{ width: size, height: size }} />
      {/* The name is part of the mark. Large text would let it push the form off a small screen. */}
      <Text variant="title" maxFontSizeMultiplier={1.2} style={styles.name}>
        {name ?? t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
