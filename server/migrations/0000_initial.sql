CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"rotated_at" timestamp with time zone NOT NULL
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