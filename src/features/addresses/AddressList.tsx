import type { Address } from '@core/contract/addresses';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { joinFacts } from '@/domains/formats/join-facts';
import { streetAddress } from '@/domains/places/street-address';

export function AddressList({ addresses }: { addresses: Address[] }): ReactElement {
  const { t } = useTranslation();
  if (addresses.length === 0) {
    return (
      <EmptyState icon="location-outline" title={t('addresses.none.title')} message={t('addresses.none.message')} />
    );
  }
  return (
    <RowGroup>
      {addresses.map(({ id, label, isDefault, approximate, note, ...address }) => (
        <Row
          key={id}
          icon={isDefault ? 'location' : 'location-outline'}
          label={label}
          value={isDefault ? t('addresses.default') : undefined}
          detail={joinFacts(streetAddress(address), note, approximate && t('addresses.approximate'))}
          onPress={() => router.push(`/address/${id}`)}
          testID="address-row"
        />
      ))}
    </RowGroup>
  );
}
