import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from './use-theme';
import { radius, sizes, spacing } from '@/theme';
import { IconButton } from '@/components/controls/IconButton';
import { DialogHost } from '@/components/feedback/DialogHost';
import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';
import { Text } from '@/components/content/Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  testID?: string;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, testID, children }: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom;
  if (!visible) return null;
  const top = (
    <View style={styles.top}>
      <Text heading={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} testID="sheet-close" />
    </View>
  );
  return (
    <Overlay label={title} placement="flex-end" onClose={onClose}>
      <SheetPanel top={top} onClose={onClose} style={styles.panel} testID={testID}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={{ marginBottom }}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </SheetPanel>
      <DialogHost />
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.readable,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
    backgroundColor: colors.page,
    boxShadow: shadows.strong,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
