import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useCutOff } from '@/api/connectivity';
import { useScreenInsets } from './use-screen-insets';
import { makeStyles } from './use-theme';
import { applyShellTitle } from '@/platform/shell';
import { sizes, spacing } from '@/theme';
import { AboveKeyboard } from './AboveKeyboard';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { useToastsBelow } from '@/components/feedback/use-toasts-below';
import { PullToRefresh } from '@/components/lists/PullToRefresh';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** Turn off when the content is a list that scrolls itself. It then gets no padding. */
  scroll?: boolean;
  /** For grids, which gain columns. Other content keeps a readable width. */
  wide?: boolean;
  /** The main action, pinned above the tabs. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Screen({
  scroll = true,
  wide = false,
  footer,
  onRefresh,
  scrollRef,
  contentStyle,
  testID,
  children,
  ...header
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { paddingTop, paddingBottom, ...sides } = useScreenInsets();
  const focused = useIsFocused();
  const cutOff = useCutOff();
  const toastsBelow = useToastsBelow(focused, cutOff);
  const column = [styles.column, wide && styles.wide];

  const pageTitle = t('common.pageTitle', { title: header.title });
  useEffect(() => {
    if (focused) applyShellTitle(pageTitle);
  }, [focused, pageTitle]);

  return (
    <AboveKeyboard style={styles.page} testID={testID}>
      <View role="main" style={[styles.fill, { paddingTop }]}>
        {focused && cutOff && <OfflineBanner />}
        <View style={[styles.fill, sides]}>
          <View style={[column, styles.header]} {...toastsBelow}>
            <ScreenHeader {...header} />
          </View>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
              contentContainerStyle={[column, styles.content, contentStyle]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, column, contentStyle]}>{children}</View>
          )}
        </View>
        <View style={[footer ? styles.bar : null, sides, { paddingBottom }]}>
          {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
        </View>
      </View>
    </AboveKeyboard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.readable, alignSelf: 'center' },
  wide: { maxWidth: sizes.wide },
  header: { zIndex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  bar: { borderTopWidth: 1, borderTopColor: colors.separator, backgroundColor: colors.card },
  footer: { gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
}));
