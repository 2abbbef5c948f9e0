import type { SavedCard } from '@core/contract/payments';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/controls/IconButton';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { hasExpired, useCardText } from '@/domains/payments/use-card-text';
import { useAction } from '@/components/feedback/use-action';
import { makeCardDefault, removeCard } from '@/queries/cards';
import { confirm } from '@/state/dialog';
import { spacing } from '@/theme';
import { joinFacts } from '@/domains/formats/join-facts';

function CardRow({ card }: { card: SavedCard }): ReactElement {
  const { t } = useTranslation();
  const cardText = useCardText();
  const name = cardText.name(card);
  const expired = hasExpired(card);
  const removal = useAction(removeCard);
  const defaulting = useAction(makeCardDefault);

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: t('wallet.cards.removeTitle', { card: name }),
      message: t('wallet.cards.removeMessage'),
      confirmLabel: t('wallet.cards.remove'),
      destructive: true,
    });
    if (confirmed) removal.run(card.id);
  }

  const actions = (
    <View style={styles.actions}>
      {!card.isDefault && !expired && (
        <IconButton
          variant="plain"
          icon="star-outline"
          label={joinFacts(t('wallet.cards.makeDefault'), name)}
          onPress={() => defaulting.run(card.id)}
          testID="card-make-default"
        />
      )}
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={joinFacts(t('wallet.cards.remove'), name)}
        onPress={() => void remove()}
        testID="card-remove"
      />
    </View>
  );
  return (
    <Row
      icon={expired ? 'alert-circle-outline' : 'card-outline'}
      danger={expired}
      label={name}
      detail={joinFacts(cardText.state(card), card.isDefault && t('wallet.cards.default'))}
      trailing={actions}
      testID="wallet-card"
    />
  );
}

export function SavedCards({ cards }: { cards: SavedCard[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup heading={t('wallet.cards.heading')}>
      {cards.map((card) => (
        <CardRow key={card.id} card={card} />
      ))}
      <Row
        icon="add-circle-outline"
        label={t('wallet.cards.add')}
        onPress={() => router.push('/new-card')}
        testID="wallet-add-card"
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginEnd: -spacing.md } });
