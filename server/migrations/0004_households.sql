CREATE TABLE "households" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"epoch" text DEFAULT '' NOT NULL,
	"latest_stamp" bigint DEFAULT 0 NOT NULL,
	"record_count" integer DEFAULT 0 NOT NULL,
	"format" smallint DEFAULT 2 NOT NULL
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
CREATE INDEX "photos_dropped" ON "photos" USING btree ("dropped_at") WHERE "photos"."dropped_at" is not null;
