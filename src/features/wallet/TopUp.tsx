import { formatCents, toCents } from '@core/rules/money';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { useFormat } from '@/domains/formats/use-format';
import { SignInFirst } from '@/domains/identity/SignInFirst';
import { useServerConfig } from '@/queries/config';
import { useFunding, useWallet } from '@/queries/wallet';
import { useProfile } from '@/state/session';
import { AtTheTill, ByTransfer } from './TopUpByReference';
import { TopUpByCard } from './TopUpByCard';

interface TopUpProps {
  /** The amount to start with, such as what a payment lacks. */
  wanted: string | undefined;
  firstSource: string | undefined;
}

/** Shows money that arrives while the shopper watches, as they do at the till. */
function Arrival({ balance }: { balance: string }): ReactElement | null {
  const { t } = useTranslation();
  const { money } = useFormat();
  const [before] = useState(balance);
  const cents = toCents(balance) - toCents(before);
  if (cents <= 0) return null;
  return (
    <Notice
      tone="good"
      message={t('wallet.topUp.done', { amount: money(formatCents(cents)) })}
      testID="top-up-arrived"
    />
  );
}

export function TopUp({ wanted, firstSource }: TopUpProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { cardsEnabled } = useServerConfig();
  const signedIn = useProfile() !== null;
  const funding = useFunding();
  const [chosen, choose] = useState(firstSource);
  const offered = { card: cardsEnabled, bank: funding.data?.iban, till: true };
  const sources = (['card', 'bank', 'till'] as const).filter((each) => offered[each]);
  const source = sources.find((each) => each === chosen) ?? sources[0]!;
  const wallet = useWallet(useIsFocused() && source !== 'card');
  const balance = wallet.data?.balance;

  const choices = sources.length > 1 && (
    <ChipRow wrap label={t('wallet.topUp.sources')}>
      {sources.map((each) => (
        <Chip key={each} label={t(`wallet.source.${each}`)} selected={each === source} onPress={() => choose(each)} />
      ))}
    </ChipRow>
  );
  if (signedIn && source === 'card') return <TopUpByCard wanted={wanted}>{choices}</TopUpByCard>;
  return (
    <Screen
      title={t('wallet.topUp.action')}
      subtitle={balance && t('wallet.pay.balance', { amount: money(balance) })}
      testID="top-up-screen"
    >
      <SignInFirst reason={t('wallet.signInReason')}>
        {choices}
        {balance && wallet.isFetchedAfterMount ? <Arrival balance={balance} /> : null}
        <Loaded query={funding} skeleton={<CardsSkeleton heights={[320]} />}>
          {(details) => (source === 'bank' ? <ByTransfer {...details} /> : <AtTheTill reference={details.reference} />)}
        </Loaded>
      </SignInFirst>
    </Screen>
  );
}
