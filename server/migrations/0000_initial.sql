CREATE TABLE "deleted_accounts" (
	"id_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"rotated_at" timestamp with time zone NOT NULL,
	"rotated_by" text
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" smallint DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" text NOT NULL,
	"display_name" text,
	"city" text,
	"expiry_warn_days" smallint DEFAULT 30 NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_auth_id_unique" UNIQUE("auth_id")
);
--> statement-breakpoint
CREATE TABLE "checks" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "checks_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid,
	"gtin" text NOT NULL,
	"batch" text NOT NULL,
	"verdict" text NOT NULL,
	"checked_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "datasets" (
	"kind" text PRIMARY KEY NOT NULL,
	"revision" uuid NOT NULL,
	"as_of" date
);
--> statement-breakpoint
CREATE TABLE "import_repeats" (
	"import_id" integer NOT NULL,
	"source_import_id" integer NOT NULL,
	"first_position" integer NOT NULL,
	"last_position" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" integer PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"file_name" text NOT NULL,
	"read" integer NOT NULL,
	"stored" integer NOT NULL,
	"skipped" integer NOT NULL,
	"imported_at" timestamp with time zone NOT NULL,
	"undone_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"secret" text NOT NULL,
	"epoch" text NOT NULL,
	CONSTRAINT "installation_single_row" CHECK ("installation"."id")
);
--> statement-breakpoint
CREATE TABLE "monograph_sections" (
	"product_id" text NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"source_updated_at" date NOT NULL,
	CONSTRAINT "monograph_sections_product_id_kind_pk" PRIMARY KEY("product_id","kind")
);
--> statement-breakpoint
CREATE TABLE "offer_feeds" (
	"pharmacy_id" integer PRIMARY KEY NOT NULL,
	"serial" integer DEFAULT 1 NOT NULL,
	"fed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"pharmacy_id" integer NOT NULL,
	"product_id" text NOT NULL,
	"kopecks" integer NOT NULL,
	"packs" integer NOT NULL,
	CONSTRAINT "offers_key" PRIMARY KEY("pharmacy_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"order_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"pharmacy_id" integer NOT NULL,
	"packs" integer NOT NULL,
	"until" timestamp with time zone,
	CONSTRAINT "reservations_key" PRIMARY KEY("order_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "orders_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"user_id" uuid,
	"request_id" text,
	"partner_id" integer NOT NULL,
	"pharmacy_id" integer NOT NULL,
	"state" text NOT NULL,
	"reason" text,
	"unanswered" boolean DEFAULT false NOT NULL,
	"lines" jsonb NOT NULL,
	"pickup_code" text NOT NULL,
	"wrong_codes" integer DEFAULT 0 NOT NULL,
	"wrong_code_at" timestamp with time zone,
	"hold_until" timestamp with time zone,
	"deadline" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "orders_request" UNIQUE("user_id","request_id","pharmacy_id")
);
--> statement-breakpoint
CREATE TABLE "partners" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "partners_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"key_hash" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "partners_name_unique" UNIQUE("name"),
	CONSTRAINT "partners_key_hash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "city_map" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"version" uuid DEFAULT gen_random_uuid() NOT NULL,
	"moscow_outline" json,
	CONSTRAINT "city_map_single_row" CHECK ("city_map"."id")
);
--> statement-breakpoint
CREATE TABLE "districts" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"okrug" text NOT NULL,
	"okrug_abbr" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pharmacies" (
	"id" integer PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "pharmacies_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"partner_id" integer,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"phone" text NOT NULL,
	"hours" text NOT NULL,
	"is_24h" boolean NOT NULL,
	"city" text NOT NULL,
	"listed" boolean NOT NULL,
	CONSTRAINT "pharmacies_partner_code" UNIQUE("partner_id","code")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"record_id" text NOT NULL,
	"id" text NOT NULL,
	"jpeg" "bytea" NOT NULL,
	"unlisted_since" timestamp with time zone,
	CONSTRAINT "photos_pkey" PRIMARY KEY("user_id","kind","record_id","id")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" text PRIMARY KEY NOT NULL,
	"gtin" text NOT NULL,
	"trade_name" text NOT NULL,
	"inn" text NOT NULL,
	"form" text NOT NULL,
	"form_name" text,
	"strength" text NOT NULL,
	"pack_qty" double precision NOT NULL,
	"unit" text NOT NULL,
	"manufacturer" text NOT NULL,
	"country" text NOT NULL,
	"reg_number" text,
	"aliases" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "acknowledgements" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"record" json NOT NULL,
	CONSTRAINT "acknowledgements_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "cabinet_items" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"record" json NOT NULL,
	"counted_at" timestamp with time zone,
	"used" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "cabinet_items_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "doses" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"record" json NOT NULL,
	"precedence" text NOT NULL,
	"used_item_id" text,
	"used_at" timestamp with time zone,
	"used" integer,
	CONSTRAINT "doses_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "people" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"record" json NOT NULL,
	CONSTRAINT "people_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "places" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"record" json NOT NULL,
	CONSTRAINT "places_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "prescriptions" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"record" json NOT NULL,
	CONSTRAINT "prescriptions_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"record" json NOT NULL,
	CONSTRAINT "purchases_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"record" json NOT NULL,
	CONSTRAINT "schedules_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "letters" (
	"import_id" integer NOT NULL,
	"position" integer NOT NULL,
	"trade_name" text NOT NULL,
	"form" text NOT NULL,
	"batches" text NOT NULL,
	"manufacturer" text NOT NULL,
	"reg_number" text NOT NULL,
	"status" text NOT NULL,
	"type" text NOT NULL,
	"defect" text NOT NULL,
	"number" text NOT NULL,
	"date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "registry_rows" (
	"import_id" integer NOT NULL,
	"position" integer NOT NULL,
	"gtin" bigint NOT NULL,
	"batch_key" text collate "C" NOT NULL,
	"batch" text NOT NULL,
	"status" text NOT NULL,
	"status_date" date NOT NULL,
	"reason" text,
	"expiry" date
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checks" ADD CONSTRAINT "checks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monograph_sections" ADD CONSTRAINT "monograph_sections_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offer_feeds" ADD CONSTRAINT "offer_feeds_pharmacy_id_pharmacies_id_fk" FOREIGN KEY ("pharmacy_id") REFERENCES "public"."pharmacies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_pharmacy_id_pharmacies_id_fk" FOREIGN KEY ("pharmacy_id") REFERENCES "public"."pharmacies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pharmacies" ADD CONSTRAINT "pharmacies_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "acknowledgements" ADD CONSTRAINT "acknowledgements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cabinet_items" ADD CONSTRAINT "cabinet_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doses" ADD CONSTRAINT "doses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "people" ADD CONSTRAINT "people_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prescriptions" ADD CONSTRAINT "prescriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "checks_user" ON "checks" USING btree ("user_id") WHERE user_id is not null;--> statement-breakpoint
CREATE INDEX "offers_by_product" ON "offers" USING btree ("product_id","kopecks","pharmacy_id","packs");--> statement-breakpoint
CREATE INDEX "reservations_by_product" ON "reservations" USING btree ("product_id","pharmacy_id");--> statement-breakpoint
CREATE INDEX "orders_by_partner" ON "orders" USING btree ("partner_id","state","number");--> statement-breakpoint
CREATE INDEX "orders_by_deadline" ON "orders" USING btree ("deadline") WHERE "orders"."deadline" is not null;--> statement-breakpoint
CREATE INDEX "photos_unlisted" ON "photos" USING btree ("unlisted_since") WHERE "photos"."unlisted_since" is not null;--> statement-breakpoint
CREATE INDEX "products_gtin" ON "products" USING btree ("gtin");--> statement-breakpoint
CREATE INDEX "acknowledgements_revision" ON "acknowledgements" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "cabinet_items_revision" ON "cabinet_items" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "doses_revision" ON "doses" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "doses_use" ON "doses" USING btree ("user_id","used_item_id","used_at") WHERE "doses"."used_item_id" is not null;--> statement-breakpoint
CREATE INDEX "people_revision" ON "people" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "places_revision" ON "places" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "prescriptions_revision" ON "prescriptions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "purchases_revision" ON "purchases" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "schedules_revision" ON "schedules" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "registry_rows_batch" ON "registry_rows" USING btree ("gtin","batch_key");