import type { Refund } from '@core/contract/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { joinFacts } from '@/domains/formats/join-facts';
import { useFormat } from '@/domains/formats/use-format';
import { useStoreClock } from '@/domains/formats/use-store-clock';
import { useRefundText } from './use-refund-text';

export function Refunds({ refunds, timeZone }: { refunds: Refund[]; timeZone: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const clock = useStoreClock(timeZone);
  const refundText = useRefundText();
  return (
    <RowGroup>
      {refunds.map((refund) => (
        <Row
          key={refund.id}
          icon="arrow-undo-outline"
          label={t(`orders.paymentState.${refund.state === 'pending' ? 'refund_pending' : 'refunded'}`)}
          value={money(refund.amount)}
          detail={joinFacts(refundText(refund), clock.past(refund.at))}
          testID="order-refund"
        />
      ))}
    </RowGroup>
  );
}
