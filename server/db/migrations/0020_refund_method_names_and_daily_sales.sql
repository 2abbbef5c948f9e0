CREATE TABLE "sales_days" (
	"store_id" uuid NOT NULL,
	"day" timestamp (3) with time zone NOT NULL,
	"is_refund" boolean NOT NULL,
	"method" text NOT NULL,
	"rate" double precision,
	"gross_cents" bigint NOT NULL,
	"deposit_cents" bigint NOT NULL,
	"fee_cents" bigint NOT NULL,
	"vat_cents" bigint NOT NULL,
	CONSTRAINT "sales_days_key" UNIQUE NULLS NOT DISTINCT("store_id","day","is_refund","method","rate")
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "folded_name" text;--> statement-breakpoint
ALTER TABLE "refunds" ADD COLUMN "method" text;--> statement-breakpoint
UPDATE "refunds" SET "method" = "payments"."method" FROM "payments" WHERE "payments"."id" = "refunds"."payment_id";--> statement-breakpoint
ALTER TABLE "refunds" ALTER COLUMN "method" SET NOT NULL;--> statement-breakpoint
INSERT INTO "sales_days"
SELECT "store_id", date_trunc('day', "at", 'UTC'), "refund_id" IS NOT NULL, "method", "rate",
	sum("gross_cents"), sum("deposit_cents"), sum("fee_cents"), sum("vat_cents")
FROM "sales_entries" GROUP BY 1, 2, 3, 4, 5;
