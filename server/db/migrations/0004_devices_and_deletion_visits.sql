CREATE TABLE "deletion_visits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"attempt_id" uuid,
	"last_try_hash" text,
	"user_id" uuid,
	"decided" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_ins" ADD COLUMN "device" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "deletion_visits" ADD CONSTRAINT "deletion_visits_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deletion_visits_user_id_index" ON "deletion_visits" USING btree ("user_id");