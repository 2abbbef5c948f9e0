import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/components/layout/BackButton';
import { BrandMark } from '@/components/content/BrandMark';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/content/Text';
import { useServerConfig } from '@/queries/config';
import { spacing } from '@/theme';

interface AuthScreenProps {
  title: string;
  lead?: string;
  /** Takes the place of the mark, title and lead. */
  hero?: ReactNode;
  /** Null hides the back button. */
  onBack?: (() => void) | null;
  testID: string;
  children: ReactNode;
}

const COLUMN_WIDTH = 460;

/** One column on the page: mark and name, title, lead, then the screen's own parts. */
export function AuthScreen({ title, lead, hero, onBack, testID, children }: AuthScreenProps): ReactElement {
  const { operatorName } = useServerConfig();
  return (
    <Screen
      header={onBack === null ? 'none' : 'bare'}
      title={title}
      onBack={onBack ?? (() => goBack('/welcome'))}
      contentStyle={[styles.column, onBack === null && styles.centred]}
      testID={testID}
    >
      {hero ?? (
        <>
          <View style={styles.brand}>
            <BrandMark name={operatorName} />
          </View>
          <View style={styles.words}>
            <Text heading={1} variant="display">
              {title}
            </Text>
            {lead ? <Text tone="muted">{lead}</Text> : null}
          </View>
        </>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: COLUMN_WIDTH },
  centred: { justifyContent: 'center', paddingTop: spacing.xl },
  brand: { marginBottom: spacing.md },
  words: { gap: spacing.xs },
});
