import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Loaded } from '@/components/feedback/Loaded';
import { useTickets } from '@/queries/support';
import { TicketCard } from './TicketCard';

export function Tickets(): ReactElement {
  const { t } = useTranslation();
  const tickets = useTickets();
  const none = (
    <EmptyState icon="chatbubbles-outline" title={t('support.noMessages')} message={t('support.noMessagesHint')} />
  );
  return (
    <>
      <Loaded query={tickets} skeleton={<CardsSkeleton heights={[140, 140]} />}>
        {(items) => (items.length === 0 ? none : items.map((ticket) => <TicketCard key={ticket.id} ticket={ticket} />))}
      </Loaded>
      {tickets.hasNextPage && (
        <Button
          variant="text"
          label={t('support.older')}
          onPress={() => void tickets.fetchNextPage()}
          busy={tickets.isFetchingNextPage}
        />
      )}
    </>
  );
}
