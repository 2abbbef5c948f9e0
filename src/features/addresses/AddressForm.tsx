import type { Address } from '@core/contract/addresses';
import { lineOfText } from '@core/rules/fields';
import { ADDRESS_TEXT_MAX_LENGTH } from '@core/rules/limits';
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
import { saveAddress } from '@/queries/addresses';
import { showToast } from '@/state/toast';
import { PositionCard } from './PositionCard';
import { RemoveAddress } from './RemoveAddress';
import { useAddressPosition } from './use-address-position';

const text = lineOfText(ADDRESS_TEXT_MAX_LENGTH);
const RULES = { line1: text, postcode: text, city: text, label: text };

interface AddressFormProps {
  /** Left out for a new address. */
  address?: Address;
  isFirst: boolean;
}

export function AddressForm({ address, isFirst }: AddressFormProps): ReactElement {
  const { t } = useTranslation();
  const alreadyDefault = address?.isDefault ?? isFirst;
  const [makeDefault, setMakeDefault] = useState(false);
  const [unplaced, setUnplaced] = useState(false);
  const form = useRuledForm<keyof typeof RULES>({
    rules: RULES,
    initial: address ?? { label: isFirst ? t('addresses.form.usualLabel') : '' },
    onSubmit: (values) => save(values),
  });
  const [postcode, city] = useWatch({ control: form.control, name: ['postcode', 'city'] });
  const choice = useAddressPosition({ postcode, city }, address);
  const allowLeaving = useDiscardGuard(form.dirty || choice.chosen || makeDefault);

  function leave(message: string): void {
    showToast(message);
    allowLeaving();
    goBack('/addresses');
  }

  async function save(values: Record<keyof typeof RULES, string>): Promise<void> {
    const position = await choice.settle();
    setUnplaced(!position);
    if (!position) return;
    const { lat, lng, approximate } = position;
    await saveAddress({ ...values, lat, lng, approximate, ...(makeDefault && { isDefault: true }) }, address?.id);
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
        next="postcode"
        label={t('addresses.form.line1')}
        autoComplete="address-line1"
        autoCapitalize="words"
        testID="address-line1"
      />
      <FieldPair ratio={1.5}>
        <FormField
          form={form}
          name="postcode"
          next="city"
          label={t('addresses.form.postcode')}
          autoComplete="postal-code"
          autoCapitalize="characters"
          autoCorrect={false}
          testID="address-postcode"
        />
        <FormField
          form={form}
          name="city"
          next="label"
          label={t('addresses.form.city')}
          textContentType="addressCity"
          autoCapitalize="words"
          testID="address-city"
        />
      </FieldPair>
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
