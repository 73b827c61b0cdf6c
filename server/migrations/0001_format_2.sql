CREATE TABLE "quota_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer NOT NULL,
	"expire" bigint NOT NULL
);
--> statement-breakpoint
INSERT INTO "quota_counters" SELECT "key_hash", "count", extract(epoch FROM "resets_at") * 1000 FROM "sign_in_counters";--> statement-breakpoint
DROP TABLE "sign_in_counters";--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_pkey";--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "redeemed_by" text;--> statement-breakpoint
CREATE INDEX "sign_in_codes_address" ON "sign_in_codes" USING btree ("address_hash");--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "consent_version" smallint;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "consented_at" timestamp with time zone;--> statement-breakpoint
CREATE TABLE "letter_retractions" (
	"import_id" integer NOT NULL,
	"position" integer NOT NULL,
	"retracted_by" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "letters" ADD CONSTRAINT "letters_import_id_position_pk" PRIMARY KEY("import_id","position");--> statement-breakpoint
ALTER TABLE "datasets" ADD COLUMN "grace_until" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "is_registered" boolean;--> statement-breakpoint
ALTER TABLE "letters" ADD COLUMN "link" text DEFAULT '' NOT NULL;--> statement-breakpoint
-- A batch's key no longer holds what is written round it, such as "Серия", "№" or a full stop.
UPDATE "registry_rows" SET "batch_key" = coalesce(nullif(regexp_replace(regexp_replace("batch_key",
	'^((HOMEP)?(CEPИ|ПAPTИ)(Я|И)|CEP\.|C\.|(LOT|BATCH)(NO)?\.?|NO\.|№|«|[#:"])+', ''),
	'(OT\d\d\.[0-9.]+(Г)?)?(»|[.,;"])*$', ''), ''), "batch_key")
WHERE "batch_key" !~ '^[0-9][0-9A-Z]*$';--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "container" text;--> statement-breakpoint
CREATE TABLE "households" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"epoch" text DEFAULT '' NOT NULL,
	"latest_stamp" bigint DEFAULT 0 NOT NULL,
	"record_count" integer DEFAULT 0 NOT NULL,
	"format" smallint DEFAULT 2 NOT NULL,
	"name" text,
	"founder_name" text,
	"roster_revision" integer DEFAULT 0 NOT NULL,
	"judge_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "records" (
	"household_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"listed" boolean NOT NULL,
	"removed_at" timestamp with time zone,
	"dated_at" timestamp with time zone,
	"used" json,
	"record" json NOT NULL,
	CONSTRAINT "records_pkey" PRIMARY KEY("household_id","id","kind")
);
--> statement-breakpoint
CREATE TABLE "replaced_revisions" (
	"household_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"replaced_at" timestamp with time zone NOT NULL,
	CONSTRAINT "replaced_revisions_pkey" PRIMARY KEY("household_id","revision")
);
--> statement-breakpoint
-- Format 1 tells the server to upgrade the household's records and add up its stock before serving.
INSERT INTO "households" ("id", "owner_id", "revision", "format") SELECT "id", "id", "revision", 1 FROM "users";--> statement-breakpoint
INSERT INTO "records" ("household_id", "kind", "id", "revision", "listed", "record", "dated_at")
SELECT "user_id", 'doses', "id", "revision", NOT "deleted", "record", greatest(coalesce("record"->>'dueAt', "record"->>'deletedAt')::timestamptz, "used_at") FROM "doses"
UNION ALL SELECT "user_id", 'people', "id", "revision", NOT "deleted", "record", NULL FROM "people"
UNION ALL SELECT "user_id", 'places', "id", "revision", NOT "deleted", "record", NULL FROM "places"
UNION ALL SELECT "user_id", 'cabinet', "id", "revision", NOT "deleted", "record", NULL FROM "cabinet_items"
UNION ALL SELECT "user_id", 'schedules', "id", "revision", NOT "deleted", "record", NULL FROM "schedules"
UNION ALL SELECT "user_id", 'prescriptions', "id", "revision", NOT "deleted", "record", NULL FROM "prescriptions"
UNION ALL SELECT "user_id", 'purchases', "id", "revision", NOT "deleted", "record", NULL FROM "purchases"
UNION ALL SELECT "user_id", 'acknowledgements', "id", "revision", NOT "deleted", "record", NULL FROM "acknowledgements";--> statement-breakpoint
-- Revisions used to rise by one, so a client's cursor may name any up to the latest.
INSERT INTO "replaced_revisions" ("household_id", "revision", "replaced_at")
SELECT "id", generate_series(1, "revision"), now() FROM "households"
EXCEPT SELECT "household_id", "revision", now() FROM "records";--> statement-breakpoint
DROP TABLE "acknowledgements", "cabinet_items", "doses", "people", "places", "prescriptions", "purchases", "schedules";--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "revision";--> statement-breakpoint
ALTER TABLE "photos" DROP CONSTRAINT "photos_user_id_users_id_fk";--> statement-breakpoint
ALTER TABLE "photos" RENAME COLUMN "user_id" TO "household_id";--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "dropped_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "households" ADD CONSTRAINT "households_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replaced_revisions" ADD CONSTRAINT "replaced_revisions_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "households_owner" ON "households" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "records_revision" ON "records" USING btree ("household_id","kind","revision");--> statement-breakpoint
CREATE INDEX "records_dated" ON "records" USING btree ("household_id","dated_at") WHERE "records"."dated_at" is not null;--> statement-breakpoint
CREATE INDEX "records_removed" ON "records" USING btree ("removed_at") WHERE "records"."removed_at" is not null;--> statement-breakpoint
CREATE INDEX "replaced_revisions_age" ON "replaced_revisions" USING btree ("replaced_at");--> statement-breakpoint
CREATE INDEX "photos_dropped" ON "photos" USING btree ("dropped_at") WHERE "photos"."dropped_at" is not null;--> statement-breakpoint
CREATE TABLE "registrations" (
	"name_key" text NOT NULL,
	"composition" text NOT NULL,
	"form" text NOT NULL,
	"route" text NOT NULL,
	"atc" text NOT NULL,
	"dispensing" text NOT NULL,
	"holder" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "product_summaries" (
	"product_id" text PRIMARY KEY NOT NULL,
	"summary_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "summaries" (
	"id" text PRIMARY KEY NOT NULL,
	"subjects" json NOT NULL,
	"composition" text NOT NULL,
	"routes" text[] NOT NULL,
	"source_updated_at" date NOT NULL,
	"sections" json NOT NULL,
	"quotable" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "product_summaries" ADD CONSTRAINT "product_summaries_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_summaries" ADD CONSTRAINT "product_summaries_summary_id_summaries_id_fk" FOREIGN KEY ("summary_id") REFERENCES "public"."summaries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "registrations_name" ON "registrations" USING hash ("name_key");--> statement-breakpoint
CREATE INDEX "registrations_composition" ON "registrations" USING hash ("composition");--> statement-breakpoint
CREATE INDEX "summaries_composition" ON "summaries" USING hash ("composition");--> statement-breakpoint
CREATE TABLE "care_alerts" (
	"household_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"person_id" text NOT NULL,
	"delay_minutes" smallint NOT NULL,
	"quiet_hours" jsonb,
	"language" text NOT NULL,
	"told_until" timestamp with time zone NOT NULL,
	"claimed_until" timestamp with time zone,
	"sent_on" text,
	"sent_count" smallint DEFAULT 0 NOT NULL,
	CONSTRAINT "care_alerts_pkey" PRIMARY KEY("household_id","user_id","person_id")
);
--> statement-breakpoint
CREATE TABLE "departures" (
	"user_id" uuid NOT NULL,
	"household_hash" text NOT NULL,
	"cause" text NOT NULL,
	CONSTRAINT "departures_pkey" PRIMARY KEY("user_id","household_hash")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"key" text DEFAULT gen_random_uuid() NOT NULL,
	"household_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"person_id" text DEFAULT '' NOT NULL,
	"can_edit" boolean DEFAULT true NOT NULL,
	"zone" text,
	"position" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "members_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "members_pkey" PRIMARY KEY("household_id","user_id"),
	CONSTRAINT "members_person" UNIQUE("household_id","person_id")
);
--> statement-breakpoint
CREATE TABLE "phones" (
	"household_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"zone" text NOT NULL,
	"rings_for" jsonb NOT NULL,
	"seen_at" timestamp with time zone NOT NULL,
	CONSTRAINT "phones_pkey" PRIMARY KEY("household_id","session_id")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"role" text NOT NULL,
	"person_id" text,
	"expires_at" timestamp with time zone NOT NULL,
	"accepted_by" text
);
--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "household_id" uuid;--> statement-breakpoint
ALTER TABLE "care_alerts" ADD CONSTRAINT "care_alerts_member" FOREIGN KEY ("household_id","user_id") REFERENCES "public"."members"("household_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departures" ADD CONSTRAINT "departures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phones" ADD CONSTRAINT "phones_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phones" ADD CONSTRAINT "phones_member" FOREIGN KEY ("household_id","user_id") REFERENCES "public"."members"("household_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "care_alerts_user" ON "care_alerts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "members_user" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "phones_session" ON "phones" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "invitations_household" ON "invitations" USING btree ("household_id");--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "households_judge" ON "households" USING btree ("judge_at") WHERE "households"."judge_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_by_household" ON "orders" USING btree ("household_id") WHERE "orders"."household_id" is not null;--> statement-breakpoint
INSERT INTO "members" ("household_id", "user_id") SELECT "id", "owner_id" FROM "households";--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "lots" jsonb;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "never_readied" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "left_out" jsonb;--> statement-breakpoint
-- A confirmed order had no deadline, and its packs were held for good.
UPDATE "orders" SET "deadline" = "updated_at" + interval '72 hours' WHERE "state" = 'confirmed';--> statement-breakpoint
UPDATE "reservations" SET "until" = "orders"."deadline" FROM "orders" WHERE "orders"."id" = "order_id" AND "until" IS NULL;--> statement-breakpoint
CREATE TABLE "former_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"household_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"person_id" text
);
--> statement-breakpoint
ALTER TABLE "former_members" ADD CONSTRAINT "former_members_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_members" ADD CONSTRAINT "former_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "former_members_household" ON "former_members" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "former_members_user" ON "former_members" USING btree ("user_id");
