import { readNewPassword, readPassword } from '@core/rules/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/layout/BackButton';
import { FormField } from '@/components/forms/FormField';
import { NewPasswordField } from '@/domains/identity/NewPasswordField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { Text } from '@/components/content/Text';
import { useRuledForm } from '@/components/forms/use-ruled-form';
import { hasSecureStore } from '@/platform/secure-store';
import { changePassword } from '@/queries/profile';
import { forgetDeviceProofs } from '@/queries/device-proof';
import { showToast } from '@/state/toast';

export function PasswordChangeForm(): ReactElement {
  const { t } = useTranslation();
  const form = useRuledForm({
    rules: { currentPassword: readPassword, password: readNewPassword },
    passwordField: 'currentPassword',
    async onSubmit(body) {
      await changePassword(body);
      await forgetDeviceProofs();
      showToast(t('auth.reset.done'));
      goBack('/account');
    },
  });
  return (
    <>
      <Text tone="muted">{hasSecureStore ? t('account.password.leadOnPhone') : t('auth.reset.newLead')}</Text>
      <FormField
        form={form}
        name="currentPassword"
        next="password"
        secret
        label={t('account.password.current')}
        testID="change-password-current"
      />
      <NewPasswordField form={form} name="password" label={t('auth.newPassword')} testID="change-password-new" />
      <SubmitButton form={form} label={t('common.save')} testID="change-password-submit" />
    </>
  );
}
