import { z } from 'zod';
import { lineOfText, paragraphs } from '../rules/fields';
import { TICKET_MESSAGE_MAX_LENGTH, TICKET_SUBJECT_MAX_LENGTH } from '../rules/limits';
import { field, id, idParams, instant, language, listOf, pageQuery, replyId } from './common';
import type { RouteTable } from './route';

const ticketStatus = z.enum(['open', 'answered', 'closed']);
const message = field(paragraphs(TICKET_MESSAGE_MAX_LENGTH));
const languageQuery = z.object({ language: language.default('en') });

const supportTicket = z.object({
  id: replyId,
  userId: replyId,
  orderId: replyId.nullable(),
  subject: z.string(),
  message: z.string(),
  status: ticketStatus,
  answer: z.string().nullable(),
  createdAt: instant,
});
export type SupportTicket = z.output<typeof supportTicket>;

const faqItem = z.object({ id: replyId, language, question: z.string(), answer: z.string() });
export type FaqItem = z.output<typeof faqItem>;

export const supportRoutes = {
  'GET /faq': { summary: 'Questions and answers', access: 'public', query: languageQuery, reply: listOf(faqItem) },
  'GET /privacy': {
    summary: "The privacy policy, with the operator's details filled in",
    access: 'public',
    query: languageQuery,
    reply: z.object({ title: z.string(), sections: z.array(z.object({ heading: z.string(), text: z.string() })) }),
  },
  'GET /support/tickets': {
    summary: "The shopper's tickets, newest first",
    access: 'shopper',
    query: pageQuery,
    reply: listOf(supportTicket),
  },
  'POST /support/tickets': {
    summary: 'Write to support',
    access: 'shopper',
    body: z.object({ subject: field(lineOfText(TICKET_SUBJECT_MAX_LENGTH)), message, orderId: id.nullish() }),
    status: 201,
    reply: supportTicket,
    refusals: ['not_found'],
  },
  'GET /staff/tickets': {
    summary: 'Tickets, newest first',
    access: 'staff',
    query: pageQuery.extend({ status: ticketStatus.optional() }),
    reply: listOf(supportTicket),
  },
  'GET /staff/tickets/:id': {
    summary: 'One ticket, and who wrote it',
    access: 'staff',
    params: idParams,
    reply: supportTicket.extend({
      shopper: z.object({ name: z.string(), email: z.string(), phone: z.string().nullable() }),
    }),
  },
  'POST /staff/tickets/:id/answer': {
    summary: 'Answer a ticket',
    access: 'staff',
    params: idParams,
    body: z.object({ answer: message }),
    reply: supportTicket,
  },
  'POST /staff/tickets/:id/close': {
    summary: 'Close a ticket',
    access: 'staff',
    params: idParams,
    reply: supportTicket,
  },
} as const satisfies RouteTable;
