import type { FaqItem } from '@core/contract/support';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/content/Icon';
import { RowContent } from '@/components/lists/RowContent';
import { Text } from '@/components/content/Text';
import { Touchable } from '@/components/controls/Touchable';
import { spacing } from '@/theme';

export function Question({ item }: { item: FaqItem }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} testID="faq-question">
        <RowContent label={item.question}>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
        </RowContent>
      </Touchable>
      {open && (
        <Text selectable style={styles.answer} testID="faq-answer">
          {item.answer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ answer: { paddingBottom: spacing.lg } });
