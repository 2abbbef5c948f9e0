import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/components/feedback/use-announcement';
import { spacing } from '@/theme';
import { Icon } from '@/components/content/Icon';
import { Text } from '@/components/content/Text';

interface FieldErrorProps {
  message: string;
  id?: string;
  testID?: string;
}

export function FieldError({ message, id, testID }: FieldErrorProps): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" id={id} style={styles.line}>
      <Icon name="alert-circle" size={18} tone="danger" />
      <Text variant="secondary" weight="bold" tone="danger" style={styles.text} testID={testID}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs },
  text: { flex: 1 },
});
