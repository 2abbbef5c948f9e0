import { ORDER_NOTE_MAX_LENGTH } from '@core/rules/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { Card } from '@/components/layout/Card';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { amendDraft, rememberChoices, useCheckoutChoices, wishesAt } from '@/state/checkout-choices';

/** What the shopper tells whoever packs the order. */
export function Wishes({ storeId, disabled }: { storeId: string; disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const { substitutes, note } = wishesAt(storeId, useCheckoutChoices());
  return (
    <Card>
      <SwitchRow
        label={t('checkout.substitutes')}
        detail={t('checkout.substitutesHint')}
        value={substitutes}
        onChange={(allowed) => rememberChoices({ substitutes: allowed })}
        disabled={disabled}
        testID="checkout-substitutes"
      />
      <Field
        multiline
        label={t('checkout.note')}
        value={note}
        onChangeText={(text) => amendDraft(storeId, { note: text })}
        maxLength={ORDER_NOTE_MAX_LENGTH}
        readOnly={disabled}
        testID="checkout-note"
      />
    </Card>
  );
}
