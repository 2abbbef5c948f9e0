import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFocused } from 'expo-router';
import { Screen } from '@/components/layout/Screen';
import { StoreFinder } from '@/features/shop/StoreFinder';

/** False until the screen has had focus. A link to another screen mounts this one hidden beneath it. */
function useHasBeenShown(): boolean {
  const focused = useIsFocused();
  const [shown, setShown] = useState(focused);
  if (focused && !shown) setShown(true);
  return shown;
}

export default function ShopScreen(): ReactElement {
  const { t } = useTranslation();
  const shown = useHasBeenShown();
  return (
    <Screen
      header="root"
      title={t('common.tabs.shop')}
      subtitle={t('shop.promise')}
      scroll={false}
      wide
      testID="shop-screen"
    >
      {shown && <StoreFinder />}
    </Screen>
  );
}
