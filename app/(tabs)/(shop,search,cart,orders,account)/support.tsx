import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Screen } from '@/components/layout/Screen';
import { Segments } from '@/components/controls/Segments';
import { SignInFirst } from '@/domains/identity/SignInFirst';
import { Faq } from '@/features/support/Faq';
import { showSupportSection, useSupportSection } from '@/features/support/support-section';
import { Tickets } from '@/features/support/Tickets';

export default function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  const { section } = useSupportSection();
  const write = (
    <Button
      icon="create-outline"
      label={t('support.write')}
      onPress={() => router.push('/new-ticket')}
      testID="support-write"
    />
  );
  return (
    <Screen title={t('support.title')} footer={write} testID="support-screen">
      <Segments
        label={t('support.title')}
        options={[
          { value: 'questions', label: t('support.questions') },
          { value: 'messages', label: t('support.messages') },
        ]}
        value={section}
        onChange={showSupportSection}
        testID="support-section"
      />
      {section === 'questions' ? (
        <Faq />
      ) : (
        <SignInFirst reason={t('support.signInReason')}>
          <Tickets />
        </SignInFirst>
      )}
    </Screen>
  );
}
