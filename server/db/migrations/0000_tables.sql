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
CREATE TABLE "device_secrets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"sign_in_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"secret_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "device_secrets_signInId_kind_unique" UNIQUE("sign_in_id","kind")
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
	"rotations" integer DEFAULT 0 NOT NULL,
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
CREATE TABLE "order_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "order_events_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "orders_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1001 CACHE 1),
	"user_id" uuid NOT NULL,
	"store_id" uuid NOT NULL,
	"store" jsonb NOT NULL,
	"mode" text NOT NULL,
	"address_id" uuid,
	"address" jsonb,
	"distance_metres" integer,
	"lines" jsonb NOT NULL,
	"subtotal_cents" bigint NOT NULL,
	"delivery_fee_cents" bigint NOT NULL,
	"total_cents" bigint NOT NULL,
	"status" text NOT NULL,
	"current" boolean NOT NULL,
	"payment_method" text NOT NULL,
	"payment_state" text NOT NULL,
	"paid_with" text,
	"card" jsonb,
	"payment_ref" text,
	"retry_until" timestamp (3) with time zone,
	"status_before_failure" text,
	"estimated_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "orders_number_unique" UNIQUE("number"),
	CONSTRAINT "orders_total_adds_up" CHECK ("orders"."total_cents" = "orders"."subtotal_cents" + "orders"."delivery_fee_cents")
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"state" text NOT NULL,
	"token_ref" text,
	"details" jsonb,
	"is_default" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone,
	"tries" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "charges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "charges_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"card_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"order_id" uuid,
	"store_id" uuid,
	"amount_cents" bigint NOT NULL,
	"state" text NOT NULL,
	"reference" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone,
	"tries" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "charges_are_positive" CHECK ("charges"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "debts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "debts_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"charge_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone,
	"tries" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "debts_chargeId_unique" UNIQUE("charge_id"),
	CONSTRAINT "debts_are_positive" CHECK ("debts"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "qr_codes" (
	"reference" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"store_id" uuid NOT NULL,
	"order_id" uuid,
	"user_id" uuid,
	"amount_cents" bigint NOT NULL,
	"funds" jsonb,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"payment_id" uuid,
	CONSTRAINT "qr_codes_paymentId_unique" UNIQUE("payment_id")
);
--> statement-breakpoint
CREATE TABLE "request_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"kind" text NOT NULL,
	"order_id" uuid,
	"fingerprint" text NOT NULL,
	"result_id" uuid NOT NULL,
	CONSTRAINT "request_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "wallet_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"type" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"balance_cents" bigint NOT NULL,
	"order_id" uuid,
	"store_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "wallet_is_never_overdrawn" CHECK ("wallet_entries"."balance_cents" >= 0)
);
--> statement-breakpoint
CREATE TABLE "test_processor_movements" (
	"key" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"reference" text NOT NULL,
	"behaviour" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"status" text NOT NULL,
	"tries" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "test_processor_tokens" (
	"token_ref" text PRIMARY KEY NOT NULL,
	"behaviour" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "code_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"purpose" text NOT NULL,
	"email" text NOT NULL,
	"language" text NOT NULL,
	"user_id" uuid,
	"name" text,
	"password_hash" text,
	"code_hash" text,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "code_passes" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "limit_counters" (
	"subject_hash" text NOT NULL,
	"name_hash" text NOT NULL,
	"count" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "limit_counters_subject_hash_name_hash_pk" PRIMARY KEY("subject_hash","name_hash")
);
--> statement-breakpoint
CREATE TABLE "mail_outbox" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "mail_outbox_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"recipient_hash" text NOT NULL,
	"sealed_letter" text NOT NULL,
	"attempt_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone,
	"tries" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "support_tickets_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"order_id" uuid,
	"subject" text NOT NULL,
	"message" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"answer" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "support_tickets_position_unique" UNIQUE("position")
);
--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_secrets" ADD CONSTRAINT "device_secrets_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_secrets" ADD CONSTRAINT "device_secrets_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_changes" ADD CONSTRAINT "price_changes_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cart_devices" ADD CONSTRAINT "cart_devices_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cart_items" ADD CONSTRAINT "cart_items_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cart_items" ADD CONSTRAINT "cart_items_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_card_id_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debts" ADD CONSTRAINT "debts_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debts" ADD CONSTRAINT "debts_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qr_codes" ADD CONSTRAINT "qr_codes_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_keys" ADD CONSTRAINT "request_keys_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_entries" ADD CONSTRAINT "wallet_entries_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "code_attempts" ADD CONSTRAINT "code_attempts_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "code_passes" ADD CONSTRAINT "code_passes_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_outbox" ADD CONSTRAINT "mail_outbox_attempt_id_code_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."code_attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_tickets" ADD CONSTRAINT "support_tickets_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "addresses_user_id_index" ON "addresses" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "device_secrets_user_id_index" ON "device_secrets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "profiles_deletion_requested_at_index" ON "profiles" USING btree ("deletion_requested_at") WHERE "profiles"."deletion_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "profiles_deleted_at_index" ON "profiles" USING btree ("deleted_at") WHERE "profiles"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "sign_ins_user_id_index" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "categories_store_id_name_index" ON "categories" USING btree ("store_id","name");--> statement-breakpoint
CREATE UNIQUE INDEX "products_store_id_sku_index" ON "products" USING btree ("store_id","sku");--> statement-breakpoint
CREATE INDEX "products_store_id_position_index" ON "products" USING btree ("store_id","position");--> statement-breakpoint
CREATE INDEX "products_category_id_position_index" ON "products" USING btree ("category_id","position") WHERE active;--> statement-breakpoint
CREATE INDEX "products_search_index" ON "products" USING gin ("search_terms") WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "products_gtins_index" ON "products" USING gin ("gtins") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "order_events_order_id_index" ON "order_events" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "order_events_user_id_position_index" ON "order_events" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "orders_user_id_current_number_index" ON "orders" USING btree ("user_id","current","number");--> statement-breakpoint
CREATE INDEX "orders_store_id_number_index" ON "orders" USING btree ("store_id","number");--> statement-breakpoint
CREATE INDEX "orders_current_index" ON "orders" USING btree ("number") WHERE "orders"."current";--> statement-breakpoint
CREATE INDEX "orders_retry_until_index" ON "orders" USING btree ("retry_until") WHERE "orders"."current" and "orders"."retry_until" is not null;--> statement-breakpoint
CREATE INDEX "cards_user_id_index" ON "cards" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "cards_due_at_index" ON "cards" USING btree ("due_at") WHERE "cards"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "charges_user_id_state_created_at_index" ON "charges" USING btree ("user_id","state","created_at");--> statement-breakpoint
CREATE INDEX "charges_due_at_index" ON "charges" USING btree ("due_at") WHERE "charges"."due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "charges_once_per_order" ON "charges" USING btree ("order_id") WHERE "charges"."state" <> 'declined';--> statement-breakpoint
CREATE INDEX "debts_user_id_index" ON "debts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "debts_due_at_index" ON "debts" USING btree ("due_at") WHERE "debts"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "qr_codes_user_id_index" ON "qr_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "qr_codes_expires_at_index" ON "qr_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "wallet_entries_user_id_position_index" ON "wallet_entries" USING btree ("user_id","position");--> statement-breakpoint
CREATE UNIQUE INDEX "wallet_entries_order_id_type_index" ON "wallet_entries" USING btree ("order_id","type") WHERE "wallet_entries"."order_id" is not null;--> statement-breakpoint
CREATE INDEX "test_processor_movements_reference_index" ON "test_processor_movements" USING btree ("reference");--> statement-breakpoint
CREATE INDEX "code_attempts_email_index" ON "code_attempts" USING btree ("email");--> statement-breakpoint
CREATE INDEX "code_attempts_user_id_index" ON "code_attempts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "code_attempts_expires_at_index" ON "code_attempts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "code_passes_user_id_index" ON "code_passes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "limit_counters_ends_at_index" ON "limit_counters" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "mail_outbox_due_at_index" ON "mail_outbox" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "mail_outbox_attempt_id_index" ON "mail_outbox" USING btree ("attempt_id");--> statement-breakpoint
CREATE INDEX "support_tickets_user_id_position_index" ON "support_tickets" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "support_tickets_status_position_index" ON "support_tickets" USING btree ("status","position");