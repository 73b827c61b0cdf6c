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
WHERE "batch_key" !~ '^[0-9][0-9A-Z]*$';
