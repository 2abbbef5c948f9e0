import type { Address } from '@core/contract/addresses';
import type { Store } from '@core/contract/catalogue';
import { delivers } from '@core/rules/delivery';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { ChoiceRow } from '@/components/lists/ChoiceRow';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Segments } from '@/components/controls/Segments';
import { Sheet } from '@/components/layout/Sheet';
import { streetAddress } from '@/domains/places/street-address';
import type { Destination } from './use-destination';

interface DestinationPickerProps {
  store: Store;
  addresses: Address[];
  destination: Destination;
  disabled: boolean;
  /** A row to show under the place. */
  children: ReactNode;
}

export function DestinationPicker(props: DestinationPickerProps): ReactElement {
  const { store, addresses, destination, disabled, children } = props;
  const { mode, address, removedLabel } = destination;
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);

  function addAddress(): void {
    setPicking(false);
    router.push('/address/new');
  }

  function choose(id: string): void {
    setPicking(false);
    destination.chooseAddress(id);
  }

  return (
    <>
      <Segments
        label={t('checkout.mode')}
        options={[
          {
            value: 'delivery',
            label: t('orders.mode.delivery'),
            icon: 'bicycle-outline',
            disabled: disabled || !delivers(store),
          },
          {
            value: 'pickup',
            label: t('orders.mode.pickup'),
            icon: 'bag-handle-outline',
            disabled: disabled || !store.pickupEnabled,
          },
        ]}
        value={mode}
        onChange={destination.setMode}
        testID="checkout-mode"
      />
      {removedLabel ? <Notice tone="caution" message={t('checkout.addressRemoved', { label: removedLabel })} /> : null}
      <RowGroup>
        {mode === 'pickup' && <Row icon="storefront-outline" label={store.name} detail={streetAddress(store)} />}
        {address && (
          <Row
            icon="location-outline"
            label={address.label}
            detail={streetAddress(address)}
            onPress={() => setPicking(true)}
            disabled={disabled}
            testID="checkout-address"
          />
        )}
        {mode === 'delivery' && !address && (
          <Row
            icon="add-circle-outline"
            label={t('checkout.addAddress')}
            detail={t('checkout.noAddress')}
            onPress={addAddress}
            testID="checkout-add-address"
          />
        )}
        {children}
      </RowGroup>
      <Sheet visible={picking} title={t('orders.destination.delivery')} onClose={() => setPicking(false)}>
        <RowGroup choiceLabel={t('orders.destination.delivery')}>
          {addresses.map((option) => (
            <ChoiceRow
              key={option.id}
              label={option.label}
              detail={streetAddress(option)}
              selected={option.id === address?.id}
              onPress={() => choose(option.id)}
            />
          ))}
        </RowGroup>
        <Button variant="outlined" icon="add" label={t('checkout.addAddress')} onPress={addAddress} />
      </Sheet>
    </>
  );
}
