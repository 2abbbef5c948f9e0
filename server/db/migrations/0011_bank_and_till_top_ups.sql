CREATE TABLE "bank_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bank_entries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"fingerprint" text NOT NULL,
	"format" text NOT NULL,
	"bank_id" text,
	"booked_on" date NOT NULL,
	"valued_on" date NOT NULL,
	"amount_cents" bigint NOT NULL,
	"batch_cents" bigint,
	"currency" text NOT NULL,
	"state" text NOT NULL,
	"reason" text,
	"user_id" uuid,
	"sender_name" text,
	"sender_iban" text,
	"text" text
);
--> statement-breakpoint
CREATE TABLE "manual_payouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "manual_payouts_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"iban" text,
	"holder" text,
	"claim_code" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "wallet_credits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "wallet_credits_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"source" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"store_id" uuid,
	"bank_entry_id" uuid,
	"undoes" uuid,
	"request_key" text,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "wallet_credits_requestKey_unique" UNIQUE("request_key")
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"reference" text NOT NULL,
	"payout_iban" text,
	CONSTRAINT "wallets_reference_unique" UNIQUE("reference")
);
--> statement-breakpoint
ALTER TABLE "test_processor_movements" ADD COLUMN "return_url" text;--> statement-breakpoint
ALTER TABLE "cards" ADD COLUMN "declined" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "action_url" text;--> statement-breakpoint
ALTER TABLE "qr_codes" ADD COLUMN "failure" text;--> statement-breakpoint
ALTER TABLE "bank_entries" ADD CONSTRAINT "bank_entries_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "manual_payouts" ADD CONSTRAINT "manual_payouts_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_credits" ADD CONSTRAINT "wallet_credits_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bank_entries_fingerprint_booked_on_index" ON "bank_entries" USING btree ("fingerprint","booked_on");--> statement-breakpoint
CREATE INDEX "bank_entries_booked_on_index" ON "bank_entries" USING btree ("booked_on") WHERE "bank_entries"."batch_cents" is not null;--> statement-breakpoint
CREATE INDEX "bank_entries_state_position_index" ON "bank_entries" USING btree ("state","position");--> statement-breakpoint
CREATE INDEX "bank_entries_user_id_index" ON "bank_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "manual_payouts_user_id_index" ON "manual_payouts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "manual_payouts_position_index" ON "manual_payouts" USING btree ("position") WHERE "manual_payouts"."paid_at" is null;--> statement-breakpoint
CREATE INDEX "wallet_credits_user_id_index" ON "wallet_credits" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "wallet_credits_undoes_index" ON "wallet_credits" USING btree ("undoes");--> statement-breakpoint
CREATE INDEX "wallet_credits_source_position_index" ON "wallet_credits" USING btree ("source","position");