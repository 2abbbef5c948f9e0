import { normaliseDigits } from '@core/rules/digits';
import { accept } from '@core/rules/fields';
import type { OrderMode } from '@core/rules/order-status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { FormField } from '@/components/forms/FormField';
import { type RuledForm, useRuledForm } from '@/components/forms/use-ruled-form';
import { Card } from '@/components/layout/Card';
import { changeProfile } from '@/queries/profile';
import { useCheckoutChoices } from '@/state/checkout-choices';
import { useProfile } from '@/state/session';

/** A form for the first delivery of a shopper with no phone number, and else none. It saves any number, then goes on. */
export function usePhoneQuestion(mode: OrderMode, goOn: () => void): RuledForm<'phone'> | undefined {
  'use no memo'; // The form's state is a proxy that subscribes on being read.
  const hasPhone = Boolean(useProfile()?.phone);
  const asked = useCheckoutChoices((choices) => choices.askedForPhone);
  const form = useRuledForm({
    rules: { phone: (text) => accept(normaliseDigits(text)) },
    async onSubmit({ phone }) {
      if (phone) await changeProfile({ phone });
      goOn();
    },
  });
  return mode === 'delivery' && !hasPhone && !asked ? form : undefined;
}

export function PhoneQuestion({ form }: { form: RuledForm<'phone'> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <FormField
        form={form}
        name="phone"
        label={t('checkout.phone')}
        hint={t('account.profile.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        leftToRight
        // Return must not place the order.
        onSubmitEditing={Keyboard.dismiss}
        testID="checkout-phone"
      />
      {form.failure ? <Notice tone="danger" message={form.failure} /> : null}
    </Card>
  );
}
