CREATE TABLE "unpaid_bars" (
	"user_id" uuid NOT NULL,
	"store_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "unpaid_bars_user_id_store_id_pk" PRIMARY KEY("user_id","store_id")
);
--> statement-breakpoint
CREATE TABLE "staff_request_keys" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"fingerprint" text NOT NULL,
	"result_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sales_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"store_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"refund_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	"method" text NOT NULL,
	"rate" double precision,
	"gross_cents" bigint NOT NULL,
	"deposit_cents" bigint NOT NULL,
	"fee_cents" bigint NOT NULL,
	"vat_cents" bigint NOT NULL
);
--> statement-breakpoint
DROP INDEX "orders_unpaid_index";--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "held" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "unpaid_limit_cents" bigint DEFAULT 50000 NOT NULL;--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "order_limit_cents" bigint DEFAULT 250000 NOT NULL;--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "fee_vat_rate" double precision;--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "deposit_vat_rate" double precision;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "deposit_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "vat_rate" double precision;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "pack_milligrams" integer;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "picked_qty" integer;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "grams" integer;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "substitute" jsonb;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "picked_in_version" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "final_total_cents" bigint;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "fee_vat_rate" double precision;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "deposit_vat_rate" double precision;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "substitutes" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "closed_reason" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "settled_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "refunds" ADD COLUMN "reason" text;--> statement-breakpoint
ALTER TABLE "refunds" ADD COLUMN "lines" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "refunds" ADD COLUMN "portions" jsonb;--> statement-breakpoint
ALTER TABLE "unpaid_bars" ADD CONSTRAINT "unpaid_bars_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales_entries" ADD CONSTRAINT "sales_entries_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sales_entries_store_id_at_index" ON "sales_entries" USING btree ("store_id","at");--> statement-breakpoint
CREATE INDEX "sales_entries_order_id_index" ON "sales_entries" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "payments_without_order_index" ON "payments" USING btree ("store_id","created_at") WHERE "payments"."purpose" = 'store_request';--> statement-breakpoint
CREATE INDEX "orders_unpaid_index" ON "orders" USING btree ("user_id") WHERE current and payment_state in ('unpaid', 'pending');--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_never_cost_more" CHECK ("orders"."final_total_cents" between 0 and "orders"."total_cents");--> statement-breakpoint
UPDATE orders o SET
  final_total_cents = total_cents,
  address = '{"line2": null, "note": null}'::jsonb || nullif(address, 'null'),
  closed_reason = CASE WHEN status = 'PaymentFailed' AND NOT current THEN 'payment_failed' END,
  settled_at = (SELECT min(at) FROM order_events e WHERE e.order_id = o.id AND e.status IN ('ReadyForPickup', 'OutForDelivery'));--> statement-breakpoint
ALTER TABLE "orders" ALTER COLUMN "final_total_cents" SET NOT NULL;--> statement-breakpoint
-- An order took its goods out of the stock when it was placed. Those that are not yet packed are still on the shelf.
UPDATE products SET stock = stock + holds.qty, held = holds.qty
FROM (
  SELECT product_id, sum(qty) AS qty FROM order_lines JOIN orders ON orders.id = order_id
  WHERE current AND settled_at IS NULL GROUP BY product_id
) holds WHERE holds.product_id = products.id;--> statement-breakpoint
INSERT INTO sales_entries (store_id, order_id, at, method, gross_cents, deposit_cents, fee_cents, vat_cents)
SELECT o.store_id, o.id, e.at, p.method, o.total_cents, 0, o.delivery_fee_cents, 0
FROM orders o
JOIN order_events e ON e.order_id = o.id AND e.status = 'Completed'
JOIN payments p ON p.order_id = o.id AND p.status = 'succeeded';
