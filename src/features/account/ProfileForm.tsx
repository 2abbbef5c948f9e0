import { normaliseDigits } from '@core/rules/digits';
import { accept, readName } from '@core/rules/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/layout/BackButton';
import { FormField } from '@/components/forms/FormField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { useRuledForm } from '@/components/forms/use-ruled-form';
import { changeProfile } from '@/queries/profile';
import { useProfile } from '@/state/session';
import { showToast } from '@/state/toast';

export function ProfileForm(): ReactElement {
  'use no memo'; // The form and its guard each need the other.
  const { t } = useTranslation();
  const profile = useProfile();
  const form = useRuledForm({
    // The server judges the number, since the numbering plans are too large to ship in the app.
    rules: { name: readName, phone: (text) => accept(normaliseDigits(text)) },
    initial: { name: profile?.name, phone: profile?.phone ?? '' },
    async onSubmit(_, changed) {
      await changeProfile(changed);
      showToast(t('account.profile.saved'));
      allowLeaving();
      goBack('/account');
    },
  });
  const allowLeaving = useDiscardGuard(form.dirty);
  return (
    <>
      <FormField
        form={form}
        name="name"
        next="phone"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        testID="profile-name"
      />
      <FormField
        form={form}
        name="phone"
        label={t('account.profile.phone')}
        hint={t('account.profile.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        leftToRight
        testID="profile-phone"
      />
      <SubmitButton form={form} label={t('common.save')} testID="profile-submit" />
    </>
  );
}
