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
ALTER TABLE "users" ADD COLUMN "consented_at" timestamp with time zone;
