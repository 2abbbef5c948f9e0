import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/components/layout/use-theme';
import { useCartCount } from '@/state/cart';
import { sizes } from '@/theme';
import { TabButton } from './TabButton';

export const TABS = [
  { name: 'shop', icon: 'storefront' },
  { name: 'search', icon: 'search' },
  { name: 'cart', icon: 'cart' },
  { name: 'orders', icon: 'receipt' },
  { name: 'account', icon: 'person' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const cartCount = useCartCount();
  const clearance = {
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View role="navigation" style={[styles.bar, clearance]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const index = state.routes.findIndex((route) => route.name === `(${name})`);
          const selected = index === state.index;
          const label = t(`common.tabs.${name}`);
          const count = name === 'cart' ? cartCount : 0;
          const open = (): void => {
            // On this event, a tab that is already open returns to its first screen.
            const target = state.routes[index]?.key;
            navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
            if (!selected) navigation.navigate(`(${name})`);
          };
          return (
            <TabButton
              key={name}
              label={label}
              aria-label={count > 0 ? t('common.tabs.cartWithItems', { count }) : label}
              icon={selected ? icon : `${icon}-outline`}
              selected={selected}
              badge={count}
              onPress={open}
              testID={`tab-${name}`}
            />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.separator, backgroundColor: colors.card },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: sizes.readable },
}));
