import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { SignInFirst } from '@/domains/identity/SignInFirst';

export function QrScreen({ footer, children }: { footer?: ReactNode; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('wallet.qr.title')} footer={footer} testID="qr-pay-screen">
      <SignInFirst reason={t('wallet.signInReason')}>{children}</SignInFirst>
    </Screen>
  );
}
