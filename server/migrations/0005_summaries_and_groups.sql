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
CREATE INDEX "summaries_composition" ON "summaries" USING hash ("composition");