CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE TABLE "country_theme_stats" (
	"country" text NOT NULL,
	"theme" text,
	"count" integer NOT NULL,
	"dream_count" integer NOT NULL,
	"window_end" date NOT NULL
);
--> statement-breakpoint
ALTER TABLE "dreams" ADD COLUMN "auto_hidden_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "dreams" ADD COLUMN "published_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "dreams" ADD COLUMN "has_been_public" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "search_name" text;--> statement-breakpoint
CREATE INDEX "dreams_world_feed_index" ON "dreams" USING btree ("published_at","id") WHERE visibility = 'public' and not hidden;--> statement-breakpoint
CREATE INDEX "dreams_friends_feed_index" ON "dreams" USING btree ("user_id","published_at","id") WHERE visibility <> 'private' and not hidden;--> statement-breakpoint
CREATE INDEX "dreams_auto_hidden_index" ON "dreams" USING btree ("id") WHERE auto_hidden_at is not null;--> statement-breakpoint
CREATE INDEX "blocks_blocked_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_pair_unique" ON "friendships" USING btree (least(requester_id, addressee_id),greatest(requester_id, addressee_id));--> statement-breakpoint
CREATE INDEX "friendships_requester_index" ON "friendships" USING btree ("requester_id","status","addressee_id");--> statement-breakpoint
CREATE INDEX "friendships_addressee_index" ON "friendships" USING btree ("addressee_id","status","requester_id");--> statement-breakpoint
CREATE INDEX "reactions_user_index" ON "reactions" USING btree ("user_id","dream_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_index" ON "reports" USING btree ("reporter_id","dream_id");--> statement-breakpoint
CREATE INDEX "reports_open_index" ON "reports" USING btree ("dream_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "users_name_prefix_index" ON "users" USING btree (search_name collate "C");--> statement-breakpoint
CREATE INDEX "users_name_trigram_index" ON "users" USING gin ("search_name" gin_trgm_ops);