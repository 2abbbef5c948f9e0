import { z } from 'zod';
import type { FieldRule } from '../rules/fields';
import { LANGUAGES } from '../rules/languages';
import { PAGE_MAX_SIZE, PAGE_SIZE } from '../rules/limits';

export const id = z.uuid().toLowerCase();
export const idParams = z.object({ id });
/** An idempotency key. It is also sent in a URL's path, where the router allows 100 characters. */
export const keyOfRequest = z.string().min(1).max(100);
export const language = z.enum(LANGUAGES);

// To the centimetre: PostgreSQL's trigonometry fails on numbers that are almost zero.
const rounded = (degrees: number): number => Math.round(degrees * 1e7) / 1e7;
export const latitude = z.number().min(-90).max(90).overwrite(rounded);
export const longitude = z.number().min(-180).max(180).overwrite(rounded);

/** Money in a request. Both are capped, so that every order is an exact integer of cents. */
export const price = z.string().regex(/^\d{1,5}(\.\d{1,2})?$/);
export const amount = z.string().regex(/^\d{1,13}(\.\d{1,2})?$/);

// Replies are built by our own code, so their schemas describe and select fields without checking formats again.
export const replyId = z.string().meta({ format: 'uuid' });
export const money = z.string().meta({ examples: ['4.00'] });
export const instant = z.string().meta({ format: 'date-time' });
/** An instant in a request. */
export const givenInstant = z.iso.datetime({ offset: true });

/** Present while the shopper's bank waits for them to confirm a card payment at `url` (3-D Secure). */
export const paymentAction = z.object({ url: z.string() }).optional();
export type PaymentAction = z.output<typeof paymentAction>;

/** A typed field, judged by the same rule as in the app's form. The rule's problem becomes the issue's message. */
export function field<Value>(rule: FieldRule<Value>): z.ZodPipe<z.ZodString, z.ZodTransform<Value, string>> {
  return z.string().transform((text, context) => {
    const reading = rule(text);
    if (reading.ok) return reading.value;
    context.addIssue({ code: 'custom', message: reading.problem });
    return z.NEVER;
  });
}

export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(PAGE_MAX_SIZE).default(PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
