import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { StoreFinder } from '@/features/shop/StoreFinder';
import { useHasBeenShown } from '@/components/layout/use-has-been-shown';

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
