import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/content/Icon';
import { Text } from '@/components/content/Text';
import { makeStyles } from '@/components/layout/use-theme';
import { useProfile } from '@/state/session';
import { radius, spacing } from '@/theme';

function initialsOf(name: string): string {
  const letters = name.split(' ').flatMap((word) => /\p{L}/u.exec(word) ?? []);
  // The zero-width non-joiner keeps two Arabic letters from forming a word.
  return [...letters.slice(0, 1), ...letters.slice(1).slice(-1)].join('\u200c').toUpperCase();
}

export function AccountHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const profile = useProfile();
  const initials = profile && initialsOf(profile.name);
  return (
    <View style={styles.header}>
      <View aria-hidden style={styles.disc}>
        {initials ? (
          <Text variant="display" tone="onAccent" align="center" maxFontSizeMultiplier={1.2}>
            {initials}
          </Text>
        ) : (
          <Icon name="person" size={36} tone="onAccent" />
        )}
      </View>
      <Text heading={2} variant="title" align="center" style={styles.words} testID="account-name">
        {profile?.name ?? t('account.guest.title')}
      </Text>
      <Text tone="muted" align="center" style={styles.words} testID="account-email">
        {profile?.email ?? t('account.guest.lead')}
      </Text>
      {!profile && (
        <Button
          label={t('errors.signIn')}
          onPress={() => router.push('/welcome')}
          style={styles.signIn}
          testID="account-sign-in"
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  header: { alignItems: 'center', paddingBottom: spacing.xs },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 80,
    minHeight: 80,
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
    boxShadow: shadows.soft,
  },
  words: { width: '100%' },
  signIn: { marginTop: spacing.lg, paddingHorizontal: spacing.xl },
}));
