import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { AccountHeader } from '@/features/account/AccountHeader';
import { GeneralRows } from '@/features/account/GeneralRows';
import { LeavingRows } from '@/features/account/LeavingRows';
import { SecurityRows } from '@/features/account/SecurityRows';
import { ShoppingRows } from '@/features/account/ShoppingRows';
import { PendingDeletion } from '@/domains/identity/PendingDeletion';
import { useProfile } from '@/state/session';

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const signedIn = useProfile() !== null;
  return (
    <Screen header="root" title={t('common.tabs.account')} testID="account-screen">
      <AccountHeader />
      {signedIn && <PendingDeletion />}
      {signedIn && <ShoppingRows />}
      {signedIn && <SecurityRows />}
      <GeneralRows />
      {signedIn && <LeavingRows />}
    </Screen>
  );
}
