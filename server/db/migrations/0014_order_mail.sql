ALTER TABLE "profiles" ADD COLUMN "progress_mail" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "mail_language" text DEFAULT 'en' NOT NULL;--> statement-breakpoint
ALTER TABLE "mail_outbox" ADD COLUMN "user_id" uuid;--> statement-breakpoint
CREATE INDEX "mail_outbox_recipient_hash_id_index" ON "mail_outbox" USING btree ("recipient_hash","id");