ALTER TABLE "bank_entries" ADD COLUMN "day_part" jsonb;--> statement-breakpoint
CREATE INDEX "bank_entries_amount_cents_booked_on_index" ON "bank_entries" USING btree ("amount_cents","booked_on");