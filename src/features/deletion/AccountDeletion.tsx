import type { DeletionPreview } from '@core/contract/deletion';
import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { goBack } from '@/components/layout/BackButton';
import { Button } from '@/components/controls/Button';
import { CodeForm } from '@/domains/identity/CodeForm';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';
import { Text } from '@/components/content/Text';
import { useLanguage } from '@/i18n/use-language';
import { useServerConfig } from '@/queries/config';
import { isBlocked, useDeletionPreview } from '@/queries/deletion';
import { useCodeAttempts } from '@/state/code-attempts';
import { useSession } from '@/state/session';
import { spacing } from '@/theme';
import { ConfirmDeletion } from './ConfirmDeletion';
import { deleteAccount } from './delete-account';
import { DeletionBlockers } from './DeletionBlockers';
import { DeletionFacts } from './DeletionFacts';
import { DownloadButton } from './DownloadButton';
import { PendingDeletion } from './PendingDeletion';

function RequestPageLink(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { publicUrl } = useServerConfig();
  if (!publicUrl) return null;
  const open = (): void => void openURL(`${publicUrl}/delete-account?lang=${language}`);
  return (
    <Button
      variant="text"
      icon="open-outline"
      label={t('deletion.requestPage')}
      onPress={open}
      testID="deletion-request-page"
    />
  );
}

interface AccountDeletionProps {
  /** The last step opens with a warning, which must not be left scrolled out of sight. */
  onLastStep: () => void;
}

function DeletionSteps({ preview, onLastStep }: AccountDeletionProps & { preview: DeletionPreview }): ReactElement {
  const { t } = useTranslation();
  const attempt = useCodeAttempts((attempts) => attempts.deletion);
  const [codeSent, setCodeSent] = useState(false);
  const blocked = isBlocked(preview);

  function showLastStep(): void {
    setCodeSent(true);
    onLastStep();
  }

  if (codeSent && attempt && !blocked) {
    return (
      <>
        <Notice tone="caution" message={t('deletion.lastStep')} />
        <CodeForm
          titled
          purpose="deletion"
          attempt={attempt}
          verify={deleteAccount}
          submitLabel={t('deletion.submit')}
          submitVariant="danger"
          escape={{ label: t('deletion.keep'), onPress: () => goBack('/account') }}
        />
      </>
    );
  }
  return (
    <>
      <PendingDeletion />
      <DeletionBlockers preview={preview} />
      {!blocked && <Text tone="muted">{t('deletion.lead')}</Text>}
      <DeletionFacts preview={preview} />
      <DownloadButton />
      {!blocked && <ConfirmDeletion onCodeSent={showLastStep} />}
      <RequestPageLink />
    </>
  );
}

export function AccountDeletion({ onLastStep }: AccountDeletionProps): ReactElement {
  const { t } = useTranslation();
  const preview = useDeletionPreview();
  const mayBeDeleted = useSession((session) => session.mayBeDeleted);
  const skeleton = (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="75%" height={20} />
      <Skeleton height={240} corner="card" />
      <Skeleton height={48} corner="pill" />
    </SkeletonGroup>
  );
  return (
    <>
      {mayBeDeleted && <Notice tone="caution" message={t('deletion.unanswered')} testID="deletion-unanswered" />}
      <Loaded query={preview} skeleton={skeleton}>
        {(data) => <DeletionSteps preview={data} onLastStep={onLastStep} />}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
