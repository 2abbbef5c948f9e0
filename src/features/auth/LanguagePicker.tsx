import { LANGUAGE_NAMES } from '@core/rules/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/content/Icon';
import { LanguageChoices } from '@/domains/identity/LanguageChoices';
import { Sheet } from '@/components/layout/Sheet';
import { Text } from '@/components/content/Text';
import { Touchable } from '@/components/controls/Touchable';
import { makeStyles } from '@/components/layout/use-theme';
import { usePreferences } from '@/state/preferences';
import { radius, sizes, spacing } from '@/theme';

/** Looks like a field, and opens the list of languages. */
export function LanguagePicker(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const language = LANGUAGE_NAMES[usePreferences((preferences) => preferences.language)];
  const close = (): void => setOpen(false);
  return (
    <View style={styles.field}>
      <Text variant="secondary" weight="bold" aria-hidden>
        {t('auth.language')}
      </Text>
      <Touchable
        aria-label={t('auth.languageIs', { language })}
        onPress={() => setOpen(true)}
        style={styles.box}
        testID="sign-up-language"
      >
        <Icon name="language" size={20} tone="accent" />
        <Text style={styles.value}>{language}</Text>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Touchable>
      <Sheet visible={open} title={t('auth.language')} onClose={close}>
        <LanguageChoices onChosen={close} />
      </Sheet>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  value: { flex: 1 },
}));
