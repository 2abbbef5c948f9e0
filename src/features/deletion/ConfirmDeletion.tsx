import { isDeleteWord } from '@core/rules/delete-word';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/connectivity';
import { Button } from '@/components/controls/Button';
import { Field } from '@/components/forms/Field';
import { Notice } from '@/components/feedback/Notice';
import { Text } from '@/components/content/Text';
import { useAction } from '@/components/feedback/use-action';
import { useSession } from '@/state/session';
import { spacing } from '@/theme';
import { askForDeletionCode, deleteByBiometrics } from '@/queries/deletion';
import { readIban } from '@core/rules/iban';
import type { Money } from '@core/rules/money';
import { useFormat } from '@/domains/formats/use-format';

interface ConfirmDeletionProps {
  /** The part of the balance that has no card or bank account to go back to. */
  tillPayout: Money | null;
  whenOrdersEnd: boolean;
  onNextStep: () => void;
}

/** The typed word, then biometrics or the request for a code. */
export function ConfirmDeletion({ tillPayout, whenOrdersEnd, onNextStep }: ConfirmDeletionProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const hasBiometrics = useSession((session) => session.biometricSecretId !== null);
  const [typed, setTyped] = useState('');
  const { money } = useFormat();
  const [typedIban, setTypedIban] = useState('');
  const iban = typedIban.trim() ? readIban(typedIban) : undefined;
  const choices = { whenOrdersEnd, payoutIban: iban?.ok ? iban.value : undefined };
  const { run, busy, failure } = useAction(
    async (way: 'biometrics' | 'code') => {
      const outcome = way === 'biometrics' ? await deleteByBiometrics(choices) : 'needsCode';
      if (outcome === 'needsCode') await askForDeletionCode(choices);
      if (outcome !== 'cancelled') onNextStep();
    },
    { quiet: true },
  );
  const word = t('deletion.word');
  const ready = online && isDeleteWord(typed, word) && iban?.ok !== false;
  const nextStep = hasBiometrics ? t('deletion.nextBiometrics') : t('deletion.nextCode');
  return (
    <View style={styles.step}>
      {tillPayout ? (
        <Field
          label={t('deletion.balance.iban', { amount: money(tillPayout) })}
          hint={t('deletion.balance.ibanHint')}
          // A half-typed IBAN is not yet a mistake.
          error={typed && iban?.ok === false ? t('errors.field.iban_invalid') : undefined}
          value={typedIban}
          onChangeText={setTypedIban}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          leftToRight
          testID="deletion-iban"
        />
      ) : null}
      <Field
        label={t('deletion.typeWord', { word })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        testID="deletion-word"
      />
      {failure && <Notice tone="danger" message={failure} testID="deletion-failure" />}
      <Button
        variant="danger"
        label={t(whenOrdersEnd ? 'deletion.later.submit' : 'deletion.submit')}
        onPress={() => run(hasBiometrics ? 'biometrics' : 'code')}
        busy={busy}
        disabled={!ready}
        testID="deletion-submit"
      />
      <Text variant="secondary" tone="muted" align="center">
        {online ? nextStep : t('deletion.offline')}
      </Text>
      {hasBiometrics && (
        <Button
          variant="text"
          label={t('deletion.useCode')}
          onPress={() => run('code')}
          disabled={!ready || busy}
          testID="deletion-use-code"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ step: { gap: spacing.md, marginTop: spacing.sm } });
