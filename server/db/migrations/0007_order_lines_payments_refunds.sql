CREATE TABLE "order_lines" (
	"order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"name" text NOT NULL,
	"unit" text NOT NULL,
	"thumbnail_url" text,
	"qty" integer NOT NULL,
	"unit_price_cents" bigint NOT NULL,
	CONSTRAINT "order_lines_order_id_product_id_pk" PRIMARY KEY("order_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payments_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"order_id" uuid,
	"store_id" uuid,
	"amount_cents" bigint NOT NULL,
	"method" text NOT NULL,
	"card_id" uuid,
	"card_label" jsonb,
	"status" text NOT NULL,
	"reference" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone,
	"tries" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "payments_are_positive" CHECK ("payments"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "refunds_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"payment_id" uuid NOT NULL,
	"order_id" uuid,
	"cause" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone,
	"tries" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "refunds_are_positive" CHECK ("refunds"."amount_cents" > 0)
);
--> statement-breakpoint
INSERT INTO order_lines (order_id, position, product_id, name, unit, thumbnail_url, qty, unit_price_cents)
SELECT id, place - 1, (line->>'productId')::uuid, line->>'name', line->>'unit', line->>'thumbnailUrl',
  (line->>'qty')::int, (line->>'unitPrice')::numeric * 100
FROM orders, jsonb_array_elements(lines) WITH ORDINALITY AS given(line, place) ORDER BY number, place;--> statement-breakpoint
-- Card charges keep their ids, which the processor knows. An order named the card of its newest one.
INSERT INTO payments (id, user_id, purpose, order_id, store_id, amount_cents, method, card_id, card_label, status, reference, created_at, due_at, tries)
SELECT c.id, c.user_id, c.purpose, c.order_id, c.store_id, c.amount_cents, 'card', c.card_id,
  CASE WHEN c.position = max(c.position) OVER (PARTITION BY c.order_id) THEN o.card END,
  c.state, c.reference, c.created_at, c.due_at, c.tries
FROM charges c LEFT JOIN orders o ON o.id = c.order_id ORDER BY c.position;--> statement-breakpoint
INSERT INTO payments (id, user_id, purpose, order_id, store_id, amount_cents, method, status, reference, created_at)
SELECT id, user_id, CASE WHEN order_id IS NULL THEN 'store_request' ELSE 'order' END, order_id, store_id, -amount_cents,
  'wallet', 'succeeded', id::text, at
FROM wallet_entries WHERE type = 'payment' ORDER BY at, position;--> statement-breakpoint
INSERT INTO payments (user_id, purpose, order_id, store_id, amount_cents, method, status, created_at)
SELECT user_id, 'order', id, store_id, total_cents, 'till', 'succeeded', updated_at FROM orders WHERE paid_with = 'till';--> statement-breakpoint
INSERT INTO refunds (id, user_id, payment_id, order_id, cause, amount_cents, created_at, paid_at, due_at, tries)
SELECT d.id, d.user_id, d.charge_id, c.order_id,
  CASE WHEN d.kind = 'payout' THEN 'payout' WHEN o.status = 'Cancelled' THEN 'cancelled' ELSE 'paid_too_late' END,
  d.amount_cents, d.created_at, d.paid_at, d.due_at, d.tries
FROM debts d JOIN charges c ON c.id = d.charge_id LEFT JOIN orders o ON o.id = c.order_id ORDER BY d.position;--> statement-breakpoint
INSERT INTO refunds (id, user_id, payment_id, order_id, cause, amount_cents, created_at, paid_at)
SELECT r.id, r.user_id, p.id, r.order_id, 'cancelled', r.amount_cents, r.at, r.at
FROM wallet_entries r JOIN wallet_entries p ON p.order_id = r.order_id AND p.type = 'payment'
WHERE r.type = 'refund' ORDER BY r.at, r.position;--> statement-breakpoint
ALTER TABLE "charges" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "debts" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "charges" CASCADE;--> statement-breakpoint
DROP TABLE "debts" CASCADE;--> statement-breakpoint
DROP INDEX "wallet_entries_order_id_type_index";--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_card_id_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "payments_user_id_status_created_at_index" ON "payments" USING btree ("user_id","status","created_at");--> statement-breakpoint
CREATE INDEX "payments_order_id_index" ON "payments" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "payments_due_at_index" ON "payments" USING btree ("due_at") WHERE "payments"."due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "payments_once_per_order" ON "payments" USING btree ("order_id") WHERE "payments"."status" not in ('declined', 'abandoned', 'succeeded_late');--> statement-breakpoint
CREATE INDEX "refunds_user_id_index" ON "refunds" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "refunds_payment_id_index" ON "refunds" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "refunds_order_id_index" ON "refunds" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "refunds_due_at_index" ON "refunds" USING btree ("due_at") WHERE "refunds"."due_at" is not null;--> statement-breakpoint
ALTER TABLE "orders" DROP COLUMN "lines";--> statement-breakpoint
ALTER TABLE "orders" DROP COLUMN "paid_with";--> statement-breakpoint
ALTER TABLE "orders" DROP COLUMN "card";--> statement-breakpoint
ALTER TABLE "orders" DROP COLUMN "payment_ref";