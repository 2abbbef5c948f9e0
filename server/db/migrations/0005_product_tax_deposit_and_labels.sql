ALTER TABLE "products" ADD COLUMN "vat_rate" double precision;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "deposit_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "sold_by_weight" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "labels" text[] DEFAULT '{}' NOT NULL;