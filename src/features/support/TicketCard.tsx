import type { SupportTicket } from '@core/contract/support';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Tag } from '@/components/content/Tag';
import { Text } from '@/components/content/Text';
import { useFormat } from '@/domains/formats/use-format';
import { makeStyles } from '@/components/layout/use-theme';
import { radius, spacing } from '@/theme';

const TONES = { open: 'pending', answered: 'finished', closed: 'neutral' } as const;

export function TicketCard({ ticket }: { ticket: SupportTicket }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  return (
    <Card testID="ticket">
      <View style={styles.top}>
        <Text variant="secondary" tone="muted">
          {format.dateTime(ticket.createdAt)}
        </Text>
        <Tag label={t(`support.status.${ticket.status}`)} tone={TONES[ticket.status]} />
      </View>
      <Text heading={2} variant="heading">
        {ticket.subject}
      </Text>
      <Text>{ticket.message}</Text>
      {ticket.answer ? (
        <View style={styles.answer}>
          <Text variant="secondary" weight="heavy" tone="accent">
            {t('support.answer')}
          </Text>
          <Text selectable>{ticket.answer}</Text>
        </View>
      ) : null}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  answer: { padding: spacing.md, borderRadius: radius.input, backgroundColor: colors.well },
}));
