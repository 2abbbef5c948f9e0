import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';

export default function ShopScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen header="root" title={t('common.tabs.shop')} testID="shop-screen" />;
}
