import { readTopUpAmount } from '@core/rules/fields';
import { TOP_UP_MAX_CENTS, TOP_UP_MIN_CENTS } from '@core/rules/limits';
import { formatCents, type Money, readTypedAmount } from '@core/rules/money';
import { useNavigation } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/layout/BackButton';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { FormField } from '@/components/forms/FormField';
import { PayButton } from '@/domains/payments/PayButton';
import { PaymentPicker } from '@/domains/payments/PaymentPicker';
import { Screen } from '@/components/layout/Screen';
import { useFormat } from '@/domains/formats/use-format';
import { usePayer } from '@/domains/payments/use-payer';
import { useRuledForm } from '@/components/forms/use-ruled-form';
import { useSettledText } from '@/domains/payments/use-settled-text';
import { topUp } from '@/queries/payments';
import { showToast } from '@/state/toast';

const SUGGESTIONS = ['10.00', '20.00', '50.00'];

function startingAmount(wanted: string | undefined): string {
  const cents = readTypedAmount(wanted ?? '');
  return cents === null ? '' : formatCents(Math.min(Math.max(cents, TOP_UP_MIN_CENTS), TOP_UP_MAX_CENTS));
}

/** `children` stand above the form. */
export function TopUpByCard({ wanted, children }: { wanted: string | undefined; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const settledText = useSettledText();
  const navigation = useNavigation();
  const payer = usePayer(['card'], undefined);
  const [leaving, setLeaving] = useState(false);

  async function add(amount: Money, cardId: string): Promise<void> {
    const settled = await topUp(amount, cardId);
    if (!payer.wentThrough(settled)) return;
    const { text, tone } = settledText(settled);
    showToast(text, tone);
    if (!navigation.isFocused()) return;
    setLeaving(true);
    goBack('/wallet');
  }

  const form = useRuledForm({
    rules: { amount: readTopUpAmount },
    initial: { amount: startingAmount(wanted) },
    onSubmit: async ({ amount }) => payer.pay(({ cardId }) => add(amount, cardId)),
  });
  const typed = readTopUpAmount(useWatch({ control: form.control, name: 'amount' }));
  const amount = typed.ok ? typed.value : undefined;
  const range = { min: money(formatCents(TOP_UP_MIN_CENTS)), max: money(formatCents(TOP_UP_MAX_CENTS)) };

  const footer = (
    <PayButton
      payer={payer}
      label={amount ? t('wallet.topUp.actionFor', { amount: money(amount) }) : t('wallet.topUp.action')}
      offlineHint={t('wallet.topUp.offline')}
      disabled={leaving}
      onPress={form.submit}
      testID="top-up-submit"
    />
  );
  const balance = payer.query.data && t('wallet.pay.balance', { amount: money(payer.query.data.balance) });

  return (
    <Screen title={t('wallet.topUp.action')} subtitle={balance} footer={footer} testID="top-up-screen">
      {children}
      <FormField
        form={form}
        name="amount"
        label={t('wallet.topUp.amount')}
        hint={t('wallet.topUp.range', range)}
        inputMode="decimal"
        leftToRight
        onSubmitEditing={undefined}
        testID="top-up-amount"
      />
      <ChipRow wrap label={t('wallet.topUp.suggestions')}>
        {SUGGESTIONS.map((suggestion) => (
          <Chip
            key={suggestion}
            label={money(suggestion)}
            selected={suggestion === amount}
            onPress={() => form.setValue('amount', suggestion, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <PaymentPicker payer={payer} />
    </Screen>
  );
}
