import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCodeEntry, type CodeEntryOptions } from './use-code-entry';
import { sizes, spacing } from '@/theme';
import { asClock } from '@/domains/formats/as-clock';
import { Button, type Action, type ButtonProps } from '@/components/controls/Button';
import { DigitBoxes } from './DigitBoxes';
import { Notice } from '@/components/feedback/Notice';
import { Span } from '@/components/content/Span';
import { Text } from '@/components/content/Text';

interface CodeFormProps extends CodeEntryOptions {
  submitLabel?: string;
  submitVariant?: ButtonProps['variant'];
  /** The way out, such as changing the e-mail address. */
  escape: Action;
  /** Gives the form its own heading, on a screen that is named after something else. */
  titled?: boolean;
}

/** Takes a mailed code, for sign-up, password reset, change of e-mail address and deletion alike. */
export function CodeForm({ submitLabel, submitVariant, escape, titled, ...options }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const { code, setCode, submit, resend, busy, error, spent, secondsToResend } = useCodeEntry(options);
  const mayBeTaken = options.purpose === 'signUp' || options.purpose === 'email';
  return (
    <View style={styles.form}>
      <View style={styles.words}>
        {titled && (
          <Text heading={2} variant="title">
            {t('auth.code.title')}
          </Text>
        )}
        <Text tone="muted" testID="code-sent-to">
          <Trans
            i18nKey={`auth.code.sent.${options.purpose}`}
            values={{ email: options.attempt.email }}
            components={{ b: <Span tone="text" /> }}
          />
        </Text>
      </View>
      <DigitBoxes
        label={t('auth.code.label')}
        value={code}
        onChange={setCode}
        onComplete={submit}
        error={error}
        disabled={spent !== undefined}
        testID="code-input"
      />
      {spent ? (
        <Notice
          tone={spent === 'locked' ? 'danger' : 'caution'}
          icon={spent === 'locked' ? 'lock-closed' : 'time'}
          title={t(`auth.code.${spent}Title`)}
          message={t(`errors.refusal.code_${spent}`)}
          testID={`code-${spent}`}
        />
      ) : (
        <Button
          label={submitLabel ?? t('auth.code.verify')}
          variant={submitVariant}
          onPress={() => submit(code)}
          busy={busy === 'checking'}
          testID="code-submit"
        />
      )}
      <View style={styles.links}>
        {secondsToResend > 0 ? (
          <View style={styles.countdown}>
            <Text role="timer" weight="bold" tone="muted" align="center" testID="code-countdown">
              {t('auth.code.resendIn', { time: asClock(secondsToResend) })}
            </Text>
          </View>
        ) : (
          <Button
            label={t('auth.code.resend')}
            variant={spent ? 'filled' : 'text'}
            onPress={resend}
            busy={busy === 'resending'}
            testID="code-resend"
          />
        )}
        <Button variant="text" testID="code-escape" {...escape} />
      </View>
      <Text variant="secondary" tone="muted" align="center">
        {t(mayBeTaken ? 'auth.code.noMailOrRegistered' : 'auth.code.noMail')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  words: { gap: spacing.xs },
  links: { gap: spacing.xs },
  countdown: { minHeight: sizes.touch, justifyContent: 'center' },
});
