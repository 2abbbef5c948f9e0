CREATE TABLE "product_marks" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"product_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "product_marks_user_id_kind_product_id_pk" PRIMARY KEY("user_id","kind","product_id")
);
--> statement-breakpoint
ALTER TABLE "addresses" ALTER COLUMN "postcode" SET DEFAULT '';--> statement-breakpoint
ALTER TABLE "addresses" ADD COLUMN "line2" text;--> statement-breakpoint
ALTER TABLE "addresses" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "product_marks" ADD CONSTRAINT "product_marks_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_marks" ADD CONSTRAINT "product_marks_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "product_marks_kind_product_id_index" ON "product_marks" USING btree ("kind","product_id");