import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { SignInFirst } from '@/domains/identity/SignInFirst';
import { WalletOverview } from '@/features/wallet/WalletOverview';
import { useProfile } from '@/state/session';

export default function WalletScreen(): ReactElement {
  const { t } = useTranslation();
  const isGuest = useProfile() === null;
  return (
    <Screen title={t('wallet.title')} scroll={isGuest} testID="wallet-screen">
      <SignInFirst reason={t('wallet.signInReason')}>
        <WalletOverview />
      </SignInFirst>
    </Screen>
  );
}
