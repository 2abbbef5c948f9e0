CREATE TABLE "price_list_parts" (
	"upload_id" uuid NOT NULL,
	"part_of" uuid NOT NULL,
	"position" integer NOT NULL,
	"content" text NOT NULL,
	CONSTRAINT "price_list_parts_upload_id_part_of_position_pk" PRIMARY KEY("upload_id","part_of","position")
);
--> statement-breakpoint
CREATE TABLE "price_list_uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"store_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"state" text NOT NULL,
	"choices" jsonb NOT NULL,
	"preview_id" uuid NOT NULL,
	"preview" text NOT NULL,
	"total" integer NOT NULL,
	"saved" integer NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "price_list_parts" ADD CONSTRAINT "price_list_parts_upload_id_price_list_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."price_list_uploads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_list_uploads" ADD CONSTRAINT "price_list_uploads_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;