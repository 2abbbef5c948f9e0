CREATE TABLE "installation" (
	"mode" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"label" text NOT NULL,
	"line1" text NOT NULL,
	"city" text NOT NULL,
	"postcode" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"approximate" boolean DEFAULT false NOT NULL,
	"is_default" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"name" text NOT NULL,
	"phone" text,
	"password_hash" text,
	"language" text NOT NULL,
	"theme" text DEFAULT 'system' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"store_id" uuid NOT NULL,
	"name" text NOT NULL,
	"sort" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pictures" (
	"hash" text COLLATE "C" PRIMARY KEY NOT NULL,
	"large" "bytea" NOT NULL,
	"small" "bytea"
);
--> statement-breakpoint
CREATE TABLE "postcodes" (
	"key" text COLLATE "C" NOT NULL,
	"country" text NOT NULL,
	"name" text NOT NULL,
	"postcode" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "postcodes_key_country_name_pk" PRIMARY KEY("key","country","name")
);
--> statement-breakpoint
CREATE TABLE "price_changes" (
	"product_id" uuid NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "price_changes_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"price_cents" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "price_changes_product_id_serial_pk" PRIMARY KEY("product_id","serial")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"store_id" uuid NOT NULL,
	"category_id" uuid NOT NULL,
	"price_cents" bigint NOT NULL,
	"stock" integer NOT NULL,
	"position" integer NOT NULL,
	"name_word_count" integer NOT NULL,
	"active" boolean NOT NULL,
	"search_terms" "tsvector" NOT NULL,
	"sku" text COLLATE "C" NOT NULL,
	"name" text NOT NULL,
	"brand" text,
	"unit" text NOT NULL,
	"pack_per" text,
	"pack_micros" bigint,
	"barcode" text,
	"other_barcodes" text[] NOT NULL,
	"gtins" text[] NOT NULL,
	"image_urls" text[] NOT NULL,
	"description" text NOT NULL,
	"supplier" text,
	"ingredients" text,
	"allergens" text[],
	"may_contain" text[],
	"nutrition" jsonb,
	"origin" text,
	"storage" text
);
--> statement-breakpoint
CREATE TABLE "spellings" (
	"key" text COLLATE "C" NOT NULL,
	"word" text COLLATE "C" NOT NULL,
	CONSTRAINT "spellings_key_word_pk" PRIMARY KEY("key","word")
);
--> statement-breakpoint
CREATE TABLE "stores" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"name" text NOT NULL,
	"line1" text,
	"city" text NOT NULL,
	"postcode" text NOT NULL,
	"country" text DEFAULT '' NOT NULL,
	"time_zone" text NOT NULL,
	"open_hours" jsonb,
	"pickup_enabled" boolean NOT NULL,
	"delivery_radius_km" double precision NOT NULL,
	"base_fee_cents" bigint NOT NULL,
	"per_km_fee_cents" bigint NOT NULL,
	"prep_minutes" integer DEFAULT 25 NOT NULL,
	"minutes_per_km" double precision DEFAULT 4 NOT NULL,
	"name_key" text COLLATE "C" NOT NULL,
	"city_key" text COLLATE "C" NOT NULL,
	"postcode_key" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cart_devices" (
	"user_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"last_seq" integer NOT NULL,
	"synced_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "cart_devices_user_id_device_id_pk" PRIMARY KEY("user_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "cart_items" (
	"user_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"store_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"price_snapshot_cents" bigint NOT NULL,
	CONSTRAINT "cart_items_user_id_product_id_pk" PRIMARY KEY("user_id","product_id")
);
--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_changes" ADD CONSTRAINT "price_changes_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cart_devices" ADD CONSTRAINT "cart_devices_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cart_items" ADD CONSTRAINT "cart_items_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cart_items" ADD CONSTRAINT "cart_items_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "addresses_user_id_index" ON "addresses" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_user_id_index" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "categories_store_id_name_index" ON "categories" USING btree ("store_id","name");--> statement-breakpoint
CREATE UNIQUE INDEX "products_store_id_sku_index" ON "products" USING btree ("store_id","sku");--> statement-breakpoint
CREATE INDEX "products_store_id_position_index" ON "products" USING btree ("store_id","position");--> statement-breakpoint
CREATE INDEX "products_category_id_position_index" ON "products" USING btree ("category_id","position") WHERE active;--> statement-breakpoint
CREATE INDEX "products_search_index" ON "products" USING gin ("search_terms") WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "products_gtins_index" ON "products" USING gin ("gtins") WITH (fastupdate=off);