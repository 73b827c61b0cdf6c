ALTER TABLE "offers" ADD COLUMN "lots" jsonb;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "never_readied" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "left_out" jsonb;--> statement-breakpoint
-- A confirmed order had no deadline, and its packs were held for good.
UPDATE "orders" SET "deadline" = "updated_at" + interval '72 hours' WHERE "state" = 'confirmed';--> statement-breakpoint
UPDATE "reservations" SET "until" = "orders"."deadline" FROM "orders" WHERE "orders"."id" = "order_id" AND "until" IS NULL;
