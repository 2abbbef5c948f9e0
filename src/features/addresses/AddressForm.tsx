import type { Address } from '@core/contract/addresses';
import { ADDRESS_RULES } from '@core/rules/address';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/layout/BackButton';
import { Button } from '@/components/controls/Button';
import { FieldPair } from '@/components/forms/FieldPair';
import { FormField } from '@/components/forms/FormField';
import { Notice } from '@/components/feedback/Notice';
import { RowGroup } from '@/components/lists/RowGroup';
import { Screen } from '@/components/layout/Screen';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { useRuledForm } from '@/components/forms/use-ruled-form';
import { addAddress, changeAddress } from '@/queries/addresses';
import { showToast } from '@/state/toast';
import { PositionCard } from './PositionCard';
import { RemoveAddress } from './RemoveAddress';
import { useAddressPosition } from './use-address-position';

type Typed = Record<keyof typeof ADDRESS_RULES, string>;

/** Only these are sent, so that saving here does not undo what another device has changed. */
function editedFields(typed: Typed, opened: Address): Partial<Typed> {
  return Object.fromEntries(
    Object.entries(typed).filter(([name, text]) => text !== (opened[name as keyof Typed] ?? '')),
  );
}

interface AddressFormProps {
  /** Left out for a new address. */
  address?: Address;
  isFirst: boolean;
}

export function AddressForm({ address: latest, isFirst }: AddressFormProps): ReactElement {
  const { t } = useTranslation();
  // Edits are measured against the address as the form first showed it.
  const [address] = useState(latest);
  const alreadyDefault = address?.isDefault ?? isFirst;
  const [makeDefault, setMakeDefault] = useState(false);
  const [unplaced, setUnplaced] = useState(false);
  const form = useRuledForm<keyof Typed>({
    rules: ADDRESS_RULES,
    initial: address
      ? { ...address, line2: address.line2 ?? '', note: address.note ?? '' }
      : { label: isFirst ? t('addresses.form.usualLabel') : '' },
    onSubmit: (values) => save(values),
  });
  const [line1, postcode, city] = useWatch({ control: form.control, name: ['line1', 'postcode', 'city'] });
  const choice = useAddressPosition({ line1, postcode, city }, address);
  const allowLeaving = useDiscardGuard(form.dirty || choice.chosen || makeDefault);

  function leave(message: string): void {
    showToast(message);
    allowLeaving();
    goBack('/addresses');
  }

  async function save(typed: Typed): Promise<void> {
    const settled = await choice.settle();
    setUnplaced(settled === 'unknown');
    if (settled === 'unknown' || settled === 'undecided') return;
    // A position is saved together with the postcode and city that it was checked against.
    const place =
      settled === 'unchanged'
        ? undefined
        : {
            lat: settled.lat,
            lng: settled.lng,
            approximate: settled.approximate,
            postcode: typed.postcode,
            city: typed.city,
          };
    const isDefault = makeDefault || undefined;
    if (address) await changeAddress(address.id, { ...editedFields(typed, address), ...place, isDefault });
    else if (place) await addAddress({ ...typed, ...place, isDefault });
    leave(t('addresses.form.saved'));
  }

  const failure = form.failure ?? (unplaced && !choice.position && t('addresses.position.notFound'));
  return (
    <Screen
      title={t(address ? 'addresses.edit' : 'addresses.add')}
      footer={
        <>
          {failure ? <Notice tone="danger" message={failure} testID="address-failure" /> : null}
          <Button label={t('addresses.form.save')} busy={form.busy} onPress={form.submit} testID="address-save" />
        </>
      }
      testID="address-screen"
    >
      <FormField
        form={form}
        name="line1"
        next="line2"
        label={t('addresses.form.line1')}
        autoComplete="address-line1"
        autoCapitalize="words"
        testID="address-line1"
      />
      <FormField
        form={form}
        name="line2"
        next="postcode"
        label={t('addresses.form.line2')}
        autoComplete="address-line2"
        testID="address-line2"
      />
      <FieldPair ratio={1.5}>
        <FormField
          form={form}
          name="postcode"
          next="city"
          label={t('addresses.form.postcode')}
          hint={t('addresses.form.postcodeHint')}
          autoComplete="postal-code"
          autoCapitalize="characters"
          autoCorrect={false}
          testID="address-postcode"
        />
        <FormField
          form={form}
          name="city"
          next="note"
          label={t('addresses.form.city')}
          textContentType="addressCity"
          autoCapitalize="words"
          testID="address-city"
        />
      </FieldPair>
      <FormField
        form={form}
        name="note"
        next="label"
        label={t('addresses.form.note')}
        hint={t('addresses.form.noteHint')}
        testID="address-note"
      />
      <FormField
        form={form}
        name="label"
        label={t('addresses.form.label')}
        hint={t('addresses.form.labelHint')}
        testID="address-label"
      />
      <PositionCard choice={choice} />
      {!alreadyDefault && (
        <RowGroup>
          <SwitchRow
            label={t('addresses.form.makeDefault')}
            value={makeDefault}
            onChange={setMakeDefault}
            testID="address-default"
          />
        </RowGroup>
      )}
      {address && <RemoveAddress id={address.id} onRemoved={() => leave(t('addresses.remove.done'))} />}
    </Screen>
  );
}
