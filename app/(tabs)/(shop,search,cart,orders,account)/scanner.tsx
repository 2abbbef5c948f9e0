import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { Scanner } from '@/features/scanner/Scanner';

export default function ScannerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('shop.scanner.title')} testID="scanner-screen">
      <Scanner />
    </Screen>
  );
}
