import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { useHasBeenShown } from '@/components/layout/use-has-been-shown';
import { StoreFinder } from '@/features/shop/StoreFinder';

export default function ShopScreen(): ReactElement {
  const { t } = useTranslation();
  // A link to another screen mounts this one hidden beneath it.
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
