import { readPassword } from '@core/rules/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuledForm } from '@/components/forms/use-ruled-form';
import { FormField } from '@/components/forms/FormField';
import { SubmitButton } from '@/components/forms/SubmitButton';

interface PasswordFormProps {
  submitLabel: string;
  onSubmit: (password: string) => Promise<unknown>;
}

/** Asks a signed-in shopper for their password. */
export function PasswordForm({ submitLabel, onSubmit }: PasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useRuledForm({ rules: { password: readPassword }, onSubmit: ({ password }) => onSubmit(password) });
  return (
    <>
      <FormField form={form} name="password" secret autoFocus label={t('auth.password')} testID="proof-password" />
      <SubmitButton form={form} label={submitLabel} testID="proof-submit" />
    </>
  );
}
