CREATE TABLE "catalogue_words" (
	"word" text COLLATE "C" PRIMARY KEY NOT NULL,
	"batch" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_rebuilds" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"after_position" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "search_outline" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "twin_key" text COLLATE "C" DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "catalogue_language" text;--> statement-breakpoint
ALTER TABLE "search_rebuilds" ADD CONSTRAINT "search_rebuilds_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "catalogue_words_batch_index" ON "catalogue_words" USING btree ("batch");--> statement-breakpoint
CREATE INDEX "products_twin_key_index" ON "products" USING btree ("twin_key");--> statement-breakpoint
CREATE INDEX "stores_catalogue_language_index" ON "stores" USING btree ("catalogue_language") WHERE catalogue_language is not null;--> statement-breakpoint
DROP TABLE "spellings";--> statement-breakpoint
INSERT INTO "search_rebuilds" ("store_id") SELECT DISTINCT "store_id" FROM "categories";
