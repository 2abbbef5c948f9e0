import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { ProductSearch } from '@/features/search/ProductSearch';

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header="root" title={t('common.tabs.search')} scroll={false} wide testID="search-screen">
      <ProductSearch />
    </Screen>
  );
}
