import type { DeletionPreview } from '@core/contract/deletion';
import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { goBack } from '@/components/layout/BackButton';
import { Button } from '@/components/controls/Button';
import { useCodeFlow } from '@/domains/identity/code-flow';
import { CodeForm } from '@/domains/identity/CodeForm';
import { PendingDeletion } from '@/domains/identity/PendingDeletion';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';
import { Text } from '@/components/content/Text';
import { useLanguage } from '@/i18n/use-language';
import { useServerConfig } from '@/queries/config';
import { deleteAccount, isBlocked, useDeletionPreview } from '@/queries/deletion';
import type { CodeAttempt } from '@/state/code-attempts';
import { useProfile, useSession } from '@/state/session';
import { spacing } from '@/theme';
import { ConfirmDeletion } from './ConfirmDeletion';
import { DeletionBlockers } from './DeletionBlockers';
import { DeletionFacts } from './DeletionFacts';
import { DownloadButton } from './DownloadButton';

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
  /** Each later step opens with a notice, which must not be left scrolled out of sight. */
  onNextStep: () => void;
}

/** What a shopper with active orders can do besides finishing them. */
function DeleteLater({ preview, onNextStep }: AccountDeletionProps & { preview: DeletionPreview }): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(false);
  return (
    <>
      <Text tone="muted">{t('deletion.later.lead')}</Text>
      {chosen ? (
        <ConfirmDeletion tillPayout={preview.tillPayout} whenOrdersEnd onNextStep={onNextStep} />
      ) : (
        <Button
          variant="outlined"
          label={t('deletion.later.submit')}
          onPress={() => setChosen(true)}
          testID="deletion-later"
        />
      )}
    </>
  );
}

function DeletionSteps({
  preview,
  attempt,
  onNextStep,
}: AccountDeletionProps & { preview: DeletionPreview; attempt?: CodeAttempt }): ReactElement {
  const { t } = useTranslation();
  const isRequested = Boolean(useProfile()?.deletionRequestedAt);
  const blocked = isBlocked(preview);
  const whenOrdersEnd = attempt?.whenOrdersEnd;

  if (attempt && !attempt.abandoned && (!blocked || whenOrdersEnd)) {
    return (
      <>
        <Notice tone="caution" message={t(blocked ? 'deletion.later.lastStep' : 'deletion.lastStep')} />
        <CodeForm
          titled
          purpose="deletion"
          attempt={attempt}
          verify={(proof) => deleteAccount({ ...proof, whenOrdersEnd, payoutIban: attempt.payoutIban })}
          submitLabel={t(blocked ? 'deletion.later.submit' : 'deletion.submit')}
          submitVariant="danger"
          escape={{ label: t('deletion.keep'), onPress: () => goBack('/account') }}
        />
      </>
    );
  }
  return (
    <>
      <PendingDeletion />
      <DeletionBlockers preview={preview} isRequested={isRequested} />
      {preview.activeOrders.length > 0 && !isRequested && <DeleteLater preview={preview} onNextStep={onNextStep} />}
      {!blocked && <Text tone="muted">{t('deletion.lead')}</Text>}
      <DeletionFacts preview={preview} />
      <DownloadButton />
      {!blocked && <ConfirmDeletion tillPayout={preview.tillPayout} whenOrdersEnd={false} onNextStep={onNextStep} />}
      <RequestPageLink />
    </>
  );
}

export function AccountDeletion({ onNextStep }: AccountDeletionProps): ReactElement {
  const { t } = useTranslation();
  const preview = useDeletionPreview();
  const attempt = useCodeFlow('deletion');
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
        {(data) => <DeletionSteps preview={data} attempt={attempt} onNextStep={onNextStep} />}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
