import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasExpired, useCardText } from './use-card-text';
import { useFormat } from '@/domains/formats/use-format';
import type { PayerState } from './use-payer';
import { Card } from '@/components/layout/Card';
import { CardFields } from './CardFields';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { ChoiceRow } from '@/components/lists/ChoiceRow';
import { Loaded } from '@/components/feedback/Loaded';
import { RowGroup } from '@/components/lists/RowGroup';
import { SwitchRow } from '@/components/lists/SwitchRow';
import type { Order } from '@core/contract/orders';

/** `mode` says whether paying at handover means the counter or the door. */
export function PaymentPicker({ payer, mode = 'pickup' }: { payer: PayerState; mode?: Order['mode'] }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const cardText = useCardText();
  const { methods, choice } = payer;
  const option = (id: string, usable = true): { selected: boolean; disabled: boolean; onPress: () => void } => ({
    selected: choice === id,
    disabled: !usable || payer.busy,
    onPress: () => payer.choose(id),
  });

  return (
    <Loaded query={payer.query} skeleton={<CardsSkeleton heights={[200]} />}>
      {({ balance }) => (
        <>
          <RowGroup heading={t('wallet.pay.heading')} choiceLabel={t('wallet.pay.heading')}>
            {methods.includes('wallet') && (
              <ChoiceRow
                icon="wallet-outline"
                label={t('wallet.title')}
                detail={t('wallet.pay.balance', { amount: money(balance) })}
                testID="payment-wallet"
                {...option('wallet')}
              />
            )}
            {payer.cards.map((card) => (
              <ChoiceRow
                key={card.id}
                icon="card-outline"
                label={cardText.name(card)}
                detail={cardText.state(card)}
                testID="payment-card"
                {...option(card.id, !hasExpired(card))}
              />
            ))}
            {methods.includes('card') && (
              <ChoiceRow
                icon="add-circle-outline"
                label={t('wallet.pay.newCard')}
                testID="payment-new"
                {...option('new')}
              />
            )}
            {methods.includes('qr') && (
              <ChoiceRow
                icon="cash-outline"
                label={t(`wallet.pay.atHandover.${mode}`)}
                detail={t('wallet.pay.atHandover.detail')}
                testID="payment-qr"
                {...option('qr')}
              />
            )}
          </RowGroup>
          {choice === 'new' && (
            <Card heading={t('wallet.pay.newCard')}>
              <CardFields form={payer.cardForm} demo={payer.demo} autoFocus={payer.hasChosen} />
              <SwitchRow
                label={t('wallet.cards.save')}
                value={payer.saveCard}
                onChange={payer.setSaveCard}
                disabled={payer.busy}
                testID="card-save"
              />
            </Card>
          )}
        </>
      )}
    </Loaded>
  );
}
