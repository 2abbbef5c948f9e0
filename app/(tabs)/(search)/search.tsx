import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen header="root" title={t('common.tabs.search')} testID="search-screen" />;
}
