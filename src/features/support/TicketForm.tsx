import { lineOfText, paragraphs } from '@core/rules/fields';
import { TICKET_MESSAGE_MAX_LENGTH, TICKET_SUBJECT_MAX_LENGTH } from '@core/rules/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/layout/BackButton';
import { FormField } from '@/components/forms/FormField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { useRuledForm } from '@/components/forms/use-ruled-form';
import { sendTicket } from '@/queries/support';
import { showToast } from '@/state/toast';
import { OrderPicker } from './OrderPicker';
import { showSupportSection } from './support-section';

const RULES = { subject: lineOfText(TICKET_SUBJECT_MAX_LENGTH), message: paragraphs(TICKET_MESSAGE_MAX_LENGTH) };

export function TicketForm({ aboutOrder }: { aboutOrder?: string }): ReactElement {
  'use no memo'; // The form and its guard each need the other.
  const { t } = useTranslation();
  const [orderId, setOrderId] = useState<string | null>(aboutOrder ?? null);
  const form = useRuledForm({
    rules: RULES,
    async onSubmit(words) {
      await sendTicket({ ...words, orderId });
      showToast(t('support.form.sent'));
      showSupportSection('messages');
      allowLeaving();
      goBack('/support');
    },
  });
  const allowLeaving = useDiscardGuard(form.dirty);
  return (
    <>
      <FormField form={form} name="subject" next="message" label={t('support.form.subject')} testID="ticket-subject" />
      <FormField form={form} name="message" multiline label={t('support.form.message')} testID="ticket-message" />
      <OrderPicker orderId={orderId} onChange={setOrderId} />
      <SubmitButton form={form} label={t('support.form.send')} testID="ticket-submit" />
    </>
  );
}
