import { useEffect, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { makeStyles } from '@/components/layout/use-theme';
import { answerDialog, reportDialogClosed, useDialog } from '@/state/dialog';
import { radius, spacing } from '@/theme';
import { Button } from '@/components/controls/Button';
import { Overlay } from '@/components/layout/Overlay';
import { Text } from '@/components/content/Text';

const useHostIds = create<string[]>(() => []);

function useIsTopmostHost(): boolean {
  const id = useId();
  useEffect(() => {
    useHostIds.setState((ids) => [...ids, id], true);
    return () => useHostIds.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  return useHostIds((ids) => ids.at(-1) === id);
}

/**
 * Shows the question that is being asked. iOS shows a second modal only from inside the first, so each modal holds a
 * host of its own, and the topmost one draws the dialog.
 */
export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const question = useDialog((dialog) => dialog.question);
  useEffect(reportDialogClosed, [question]);
  const isTopmost = useIsTopmostHost();
  if (!question || !isTopmost) return null;
  return (
    <Overlay label={question.title} placement="center" onClose={() => answerDialog('dismissed')}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content} testID="dialog">
        <Text heading={2} variant="title">
          {question.title}
        </Text>
        {question.message ? <Text tone="muted">{question.message}</Text> : null}
        {/* The harmless answer comes first, so that it is the one that takes focus. */}
        <View style={styles.answers}>
          <Button
            variant="quiet"
            label={question.cancelLabel ?? t('common.cancel')}
            onPress={() => answerDialog('declined')}
            guarded={question.cancelDestroys}
            testID="dialog-cancel"
          />
          <Button
            guarded
            variant={question.destructive ? 'danger' : 'filled'}
            label={question.confirmLabel}
            onPress={() => answerDialog('confirmed')}
            testID="dialog-confirm"
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  dialog: {
    flexGrow: 0,
    width: '88%',
    maxWidth: 400,
    marginBottom: spacing.xxl,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.strong,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  answers: { flexDirection: 'column-reverse', gap: spacing.sm, marginTop: spacing.md },
}));
