import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { StoreFinder } from '@/features/shop/StoreFinder';

export default function ShopScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header="root"
      title={t('common.tabs.shop')}
      subtitle={t('shop.promise')}
      scroll={false}
      wide
      testID="shop-screen"
    >
      <StoreFinder />
    </Screen>
  );
}
