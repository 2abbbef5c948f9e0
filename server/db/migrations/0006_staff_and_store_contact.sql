CREATE TABLE "staff_log" (
	"position" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "staff_log_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid,
	"member_name" text,
	"action" text NOT NULL,
	"store_id" uuid,
	"detail" text NOT NULL,
	"finished" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"store_ids" uuid[],
	CONSTRAINT "staff_members_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "staff_sign_ins" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "email" text;--> statement-breakpoint
ALTER TABLE "support_tickets" ADD COLUMN "store_id" uuid;--> statement-breakpoint
ALTER TABLE "staff_sign_ins" ADD CONSTRAINT "staff_sign_ins_member_id_staff_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."staff_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "staff_log_store_id_position_index" ON "staff_log" USING btree ("store_id","position");--> statement-breakpoint
CREATE INDEX "staff_log_member_id_position_index" ON "staff_log" USING btree ("member_id","position");--> statement-breakpoint
CREATE INDEX "staff_log_at_index" ON "staff_log" USING btree ("at");--> statement-breakpoint
CREATE INDEX "staff_sign_ins_member_id_index" ON "staff_sign_ins" USING btree ("member_id");--> statement-breakpoint
UPDATE "support_tickets" SET "store_id" = "orders"."store_id" FROM "orders" WHERE "orders"."id" = "support_tickets"."order_id";
