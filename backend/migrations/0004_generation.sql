ALTER TABLE "analyses" ADD COLUMN "prompt" text;--> statement-breakpoint
ALTER TABLE "media_items" ADD COLUMN "prompt" text;--> statement-breakpoint
ALTER TABLE "media_items" ADD COLUMN "source_media_id" uuid;--> statement-breakpoint
CREATE INDEX "analyses_active_index" ON "analyses" USING btree ("user_id") WHERE status in ('queued', 'running');--> statement-breakpoint
CREATE INDEX "media_items_active_index" ON "media_items" USING btree ("user_id") WHERE status in ('queued', 'running');