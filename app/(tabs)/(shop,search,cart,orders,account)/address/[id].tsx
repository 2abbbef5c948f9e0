import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { AddressForm } from '@/features/addresses/AddressForm';
import { WithAddresses } from '@/features/addresses/WithAddresses';
import { useAddresses } from '@/queries/addresses';

export default function AddressScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const addresses = useAddresses().data;
  const address = addresses?.find((saved) => saved.id === id);
  const isNew = id === 'new';

  if (addresses && (address || isNew)) return <AddressForm address={address} isFirst={addresses.length === 0} />;
  return (
    <Screen title={t(isNew ? 'addresses.add' : 'addresses.edit')}>
      <WithAddresses>{() => <EmptyState icon="location-outline" title={t('addresses.missing')} />}</WithAddresses>
    </Screen>
  );
}
