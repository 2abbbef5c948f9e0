import type { ListMatch } from '@core/contract/catalogue';
import { stockForSale } from '@core/rules/availability';
import { formatCents, toCents } from '@core/rules/money';
import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { List } from '@/components/lists/List';
import { addAllToCart } from '@/domains/catalogue/add-to-cart';
import { useFormat } from '@/domains/formats/use-format';
import { showToast } from '@/state/toast';
import { spacing } from '@/theme';
import { buyable, type Choice, writeEntry } from './list-choices';
import { MatchCard } from './MatchCard';

interface ListMatchesProps {
  storeName: string | undefined;
  matches: ListMatch[];
  choices: Choice[];
  onChoose: Dispatch<SetStateAction<Choice[]>>;
  onEdit: () => void;
  /** `rest` is the part of the list that did not reach the cart. */
  onAdded: (rest: string) => void;
}

export function ListMatches({
  storeName,
  matches,
  choices,
  onChoose,
  onEdit,
  onAdded,
}: ListMatchesProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const notFound = matches.filter((match) => buyable(match).length === 0).map(writeEntry);
  const wanted = choices.filter(({ qty }) => qty > 0);
  const cents = wanted.reduce(
    (sum, { product, qty }) => sum + toCents(product.costPrice) * Math.min(qty, stockForSale(product)),
    0,
  );

  async function addAll(): Promise<void> {
    const leftOut = await addAllToCart(wanted);
    if (!leftOut) return;
    const short = leftOut.map(({ match, qty }) => writeEntry({ text: match.text, count: qty, amount: null }));
    const rest = [...notFound, ...short].join('\n');
    // With anything left over, the toast would cover the notice that says so.
    if (rest === '') showToast(t('shop.list.added', { count: wanted.length }));
    onAdded(rest);
  }

  return (
    <Screen
      title={t('shop.list.field')}
      subtitle={storeName}
      onBack={onEdit}
      scroll={false}
      footer={
        <Button
          guarded
          label={t('shop.list.addAll', { count: wanted.length, amount: money(formatCents(cents)) })}
          disabled={wanted.length === 0}
          onPress={() => void addAll()}
          testID="list-add-all"
        />
      }
      testID="list-matches"
    >
      <List
        data={choices}
        renderItem={({ item, index }) => (
          <MatchCard
            choice={item}
            onChange={(changed) => onChoose((all) => all.map((each, at) => (at === index ? changed : each)))}
          />
        )}
        screenful={6}
        contentContainerStyle={styles.list}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          notFound.length > 0 ? (
            <Notice
              tone="caution"
              title={t('shop.list.notFound')}
              message={notFound.join('\n')}
              action={{ label: t('shop.list.edit'), onPress: onEdit }}
              testID="list-not-found"
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, paddingTop: spacing.xs },
  header: { marginBottom: spacing.sm },
});
