import { SEARCH_MAX_LENGTH, SEARCH_MIN_LENGTH } from '@core/rules/limits';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { IconButton } from '@/components/controls/IconButton';
import { SearchField } from '@/components/forms/SearchField';
import { useDebounced } from '@/components/forms/use-debounced';
import { SearchResults } from '@/domains/catalogue/SearchResults';
import { useShopperStore } from '@/domains/catalogue/use-shopper-store';
import { useShopperPlace } from '@/domains/places/use-shopper-place';
import { useStore, useStores } from '@/queries/stores';
import { spacing } from '@/theme';
import { SearchStart } from './SearchStart';

export function ProductSearch(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const ownStore = useShopperStore();
  const [startId, setStartId] = useState(ownStore?.id);
  // Adding a result to the cart may change the shopper's store, which must not change the search under their finger.
  if (typed === '' && startId !== ownStore?.id) setStartId(ownStore?.id);
  const [chosen, setChosen] = useState<{ storeId?: string }>();
  const storeId = chosen ? chosen.storeId : startId;
  const text = useDebounced(typed.trim());
  const { data: nearby = [], hasNextPage, fetchNextPage } = useStores(useShopperPlace());
  const first = useStore(startId).data;
  const stores = first ? [first, ...nearby.filter(({ id }) => id !== first.id)] : nearby;

  return (
    <>
      <View style={styles.bar}>
        <View style={styles.field}>
          <SearchField
            label={t('shop.search.label')}
            value={typed}
            onChangeText={setTyped}
            maxLength={SEARCH_MAX_LENGTH}
            testID="search-input"
          />
        </View>
        <IconButton
          variant="filled"
          icon="barcode-outline"
          label={t('shop.scanner.title')}
          onPress={() => router.push('/scanner')}
          testID="search-scan"
        />
      </View>
      <ChipRow label={t('shop.search.filter')}>
        <Chip label={t('shop.search.allStores')} selected={!storeId} onPress={() => setChosen({})} />
        {stores.map(({ id, name }) => (
          <Chip key={id} label={name} selected={id === storeId} onPress={() => setChosen({ storeId: id })} />
        ))}
        {hasNextPage && (
          <Chip
            icon="add"
            label={t('shop.search.moreStores')}
            onPress={() => void fetchNextPage({ cancelRefetch: false })}
          />
        )}
      </ChipRow>
      {text.length >= SEARCH_MIN_LENGTH ? (
        <SearchResults text={text} storeId={storeId} onSearchEverywhere={() => setChosen({})} />
      ) : (
        <SearchStart onChoose={setTyped} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  field: { flex: 1 },
});
