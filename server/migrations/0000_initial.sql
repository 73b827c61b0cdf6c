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
CREATE TABLE "installation" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"secret" text NOT NULL,
	"epoch" text NOT NULL,
	CONSTRAINT "installation_single_row" CHECK ("installation"."id")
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
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "acknowledgements" ADD CONSTRAINT "acknowledgements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cabinet_items" ADD CONSTRAINT "cabinet_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doses" ADD CONSTRAINT "doses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "people" ADD CONSTRAINT "people_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prescriptions" ADD CONSTRAINT "prescriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "acknowledgements_revision" ON "acknowledgements" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "cabinet_items_revision" ON "cabinet_items" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "doses_revision" ON "doses" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "doses_use" ON "doses" USING btree ("user_id","used_item_id","used_at") WHERE "doses"."used_item_id" is not null;--> statement-breakpoint
CREATE INDEX "people_revision" ON "people" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "places_revision" ON "places" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "prescriptions_revision" ON "prescriptions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "purchases_revision" ON "purchases" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "schedules_revision" ON "schedules" USING btree ("user_id","revision");