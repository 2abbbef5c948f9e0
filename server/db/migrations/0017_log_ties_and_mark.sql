ALTER TABLE "installation" ADD COLUMN "deletion_log_mark" text;--> statement-breakpoint
ALTER TABLE "staff_log" ADD COLUMN "user_id" uuid;--> statement-breakpoint
CREATE INDEX "staff_log_user_id_index" ON "staff_log" USING btree ("user_id") WHERE "staff_log"."user_id" is not null;