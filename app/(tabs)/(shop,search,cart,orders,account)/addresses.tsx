import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Screen } from '@/components/layout/Screen';
import { AddressList } from '@/features/addresses/AddressList';
import { WithAddresses } from '@/features/addresses/WithAddresses';
import { useProfile } from '@/state/session';

export default function AddressesScreen(): ReactElement {
  const { t } = useTranslation();
  const add = useProfile() && (
    <Button icon="add" label={t('addresses.add')} onPress={() => router.push('/address/new')} testID="addresses-add" />
  );
  return (
    <Screen title={t('addresses.title')} footer={add} testID="addresses-screen">
      <WithAddresses>{(addresses) => <AddressList addresses={addresses} />}</WithAddresses>
    </Screen>
  );
}
