import type { FaqItem } from '@core/contract/support';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Loaded } from '@/components/feedback/Loaded';
import { RowGroup } from '@/components/lists/RowGroup';
import { SearchField } from '@/components/forms/SearchField';
import { useFaq } from '@/queries/support';
import { Icon } from '@/components/content/Icon';
import { RowContent } from '@/components/lists/RowContent';
import { Text } from '@/components/content/Text';
import { Touchable } from '@/components/controls/Touchable';
import { spacing } from '@/theme';
import { searchFaq } from './faq-search';

function Questions({ items }: { items: FaqItem[] }): ReactElement {
  const { t } = useTranslation();
  if (items.length === 0)
    return <EmptyState icon="search" title={t('support.noMatch')} message={t('support.noMatchHint')} />;
  return (
    <RowGroup>
      {items.map((item) => (
        <Question key={item.id} item={item} />
      ))}
    </RowGroup>
  );
}

function Question({ item }: { item: FaqItem }): ReactElement {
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

export function Faq(): ReactElement {
  const { t } = useTranslation();
  const faq = useFaq();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField label={t('support.search')} value={query} onChangeText={setQuery} testID="faq-search" />
      <Loaded query={faq} skeleton={<CardsSkeleton heights={[360]} />}>
        {(items) => <Questions items={searchFaq(items, query)} />}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({ answer: { paddingBottom: spacing.lg } });
