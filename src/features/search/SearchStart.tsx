import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { forgetSearches, useRecentSearches } from '@/state/recent-searches';
import { spacing } from '@/theme';

/** What the Search tab shows before anything is typed. */
export function SearchStart({ onChoose }: { onChoose: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const texts = useRecentSearches((state) => state.texts);

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {texts.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title={t('shop.search.start.title')}
          message={t('shop.search.start.message')}
        />
      ) : (
        <>
          <RowGroup heading={t('shop.search.recent.title')} testID="recent-searches">
            {texts.map((text) => (
              <Row key={text} icon="time-outline" label={text} onPress={() => onChoose(text)} />
            ))}
          </RowGroup>
          <Button variant="text" size="medium" label={t('shop.search.recent.clear')} onPress={forgetSearches} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
