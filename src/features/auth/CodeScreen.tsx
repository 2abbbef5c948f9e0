import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/components/layout/BackButton';
import { CodeForm } from '@/domains/identity/CodeForm';
import type { CodeEntryOptions } from '@/domains/identity/use-code-entry';
import type { CodeAttempt } from '@/state/code-attempts';
import { useSession } from '@/state/session';
import { spacing } from '@/theme';
import { AuthScreen } from './AuthScreen';

const FORMS = { signUp: '/sign-up', reset: '/forgot-password' } as const;

interface CodeScreenProps {
  purpose: keyof typeof FORMS;
  attempt: CodeAttempt | undefined;
  verify: CodeEntryOptions['verify'];
  children?: ReactNode;
}

/** The code step of signing up or resetting a password. Without a code to wait for, it returns to the form. */
export function CodeScreen({ purpose, attempt, verify, children }: CodeScreenProps): ReactElement {
  const { t } = useTranslation();
  const signedIn = useSession((session) => session.status === 'signedIn');
  const backToForm = useCallback(() => goBack(FORMS[purpose]), [purpose]);
  const stranded = !attempt && !signedIn;
  useFocusEffect(
    useCallback(() => {
      if (stranded) backToForm();
    }, [stranded, backToForm]),
  );
  return (
    <AuthScreen title={t('auth.code.title')} onBack={backToForm} testID="verify-screen">
      <View style={styles.underTitle}>
        {attempt && (
          <CodeForm
            {...{ purpose, attempt, verify }}
            escape={{ label: t('auth.code.changeEmail'), onPress: backToForm }}
          />
        )}
      </View>
      {children}
    </AuthScreen>
  );
}

const styles = StyleSheet.create({ underTitle: { marginTop: -spacing.sm } });
