import type { SavedCard } from '@core/contract/payments';
import { isCardExpired } from '@core/rules/card';
import { useTranslation } from 'react-i18next';

interface CardText {
  /** "Visa ending 4242" */
  name: (card: Pick<SavedCard, 'brand' | 'last4'>) => string;
  /** "Expires 04/29", "Expired" or "Declined last time". */
  state: (card: SavedCard) => string;
}

export function hasExpired(card: SavedCard): boolean {
  return isCardExpired(card, new Date());
}

export function useCardText(): CardText {
  const { t } = useTranslation();
  return {
    name: ({ brand, last4 }) => t('wallet.cards.name', { brand, last4 }),
    state: (card) => {
      if (hasExpired(card)) return t('wallet.cards.expired');
      const date = `${String(card.expMonth).padStart(2, '0')}/${String(card.expYear).slice(2)}`;
      return card.declined ? t('wallet.cards.declined') : t('wallet.cards.expires', { date });
    },
  };
}
