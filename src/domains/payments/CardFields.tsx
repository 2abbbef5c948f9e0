import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SavedCard } from '@core/contract/payments';
import { readCardNumber, readCvc } from '@core/rules/card';
import { tokeniseCard } from '@/queries/cards';
import { type RuledForm, useRuledForm } from '@/components/forms/use-ruled-form';
import { spacing } from '@/theme';
import {
  brandOf,
  checkTypedExpiry,
  checkTypedNumber,
  digitsOf,
  formatCardNumber,
  formatExpiry,
  readExpiry,
  splitExpiry,
} from './typed-card';
import { FieldPair } from '@/components/forms/FieldPair';
import { FormField } from '@/components/forms/FormField';
import { Text } from '@/components/content/Text';

// Marked left-to-right and kept on one line, so that its groups stay in order inside any sentence.
const DEMO_CARD = '\u20664242\u00a04242\u00a04242\u00a04242\u2069';

export type CardForm = RuledForm<'number' | 'expiry' | 'cvc'>;

/** Submitting it exchanges what was typed for a token. */
export function useCardForm(save: boolean, onCard: (card: SavedCard) => unknown): CardForm {
  return useRuledForm({
    rules: { number: readCardNumber, expiry: readExpiry, cvc: readCvc },
    onSubmit: async ({ number, expiry, cvc }) =>
      onCard(await tokeniseCard({ number, cvc, save, ...splitExpiry(expiry) })),
  });
}

interface CardFieldsProps {
  form: CardForm;
  demo: boolean;
  autoFocus?: boolean;
}

export function CardFields({ form, demo, autoFocus }: CardFieldsProps): ReactElement {
  const { t } = useTranslation();
  const number = useWatch({ control: form.control, name: 'number' });
  const digits = { form, inputMode: 'numeric', leftToRight: true, autoCorrect: false } as const;
  return (
    <View style={styles.fields}>
      <FormField
        {...digits}
        name="number"
        next="expiry"
        label={t('wallet.cards.number')}
        hint={brandOf(number)}
        format={formatCardNumber}
        check={checkTypedNumber}
        autoComplete="cc-number"
        autoFocus={autoFocus}
        testID="card-number"
      />
      <FieldPair>
        <FormField
          {...digits}
          name="expiry"
          next="cvc"
          label={t('wallet.cards.expiry')}
          placeholder={t('wallet.cards.expiryPlaceholder')}
          format={formatExpiry}
          check={checkTypedExpiry}
          autoComplete="cc-exp"
          testID="card-expiry"
        />
        <FormField
          {...digits}
          name="cvc"
          label={t('wallet.cards.cvc')}
          format={(text) => digitsOf(text).slice(0, 4)}
          // Return only closes the keyboard: paying takes a tap on the button that names the amount.
          onSubmitEditing={undefined}
          autoComplete="cc-csc"
          testID="card-cvc"
        />
      </FieldPair>
      <Text variant="secondary" tone="muted">
        {demo ? t('wallet.cards.demo', { number: DEMO_CARD }) : t('wallet.cards.privacy')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md } });
