CREATE INDEX "stores_name_key_id_index" ON "stores" USING btree ("name_key","id");--> statement-breakpoint
CREATE INDEX "stores_city_key_index" ON "stores" USING btree ("city_key");--> statement-breakpoint
CREATE INDEX "stores_postcode_key_index" ON "stores" USING btree ("postcode_key");--> statement-breakpoint
CREATE INDEX "stores_position_index" ON "stores" USING gist (point(lng, lat));--> statement-breakpoint
CREATE INDEX "orders_unpaid_index" ON "orders" USING btree ("user_id") WHERE "orders"."current" and "orders"."payment_state" = 'unpaid';