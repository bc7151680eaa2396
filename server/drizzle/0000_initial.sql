CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"uid" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"code_hmac" text NOT NULL,
	"used" boolean DEFAULT false NOT NULL,
	"wrong_guesses" integer DEFAULT 0 NOT NULL,
	"last_wrong_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"uid" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"handle" text,
	"display_name" text DEFAULT '' NOT NULL,
	"private" boolean DEFAULT false NOT NULL,
	"avatar_id" uuid,
	"services" text[] DEFAULT '{}' NOT NULL,
	"country" text,
	"time_zone" text,
	"suspended_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_handle_unique" UNIQUE("handle")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"uid" uuid NOT NULL,
	"image" "bytea" NOT NULL,
	CONSTRAINT "media_uid_unique" UNIQUE("uid")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_uid" uuid NOT NULL,
	"blocked_uid" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "blocks_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "blocks_blocked_uid_blocker_uid_pk" PRIMARY KEY("blocked_uid","blocker_uid")
);
--> statement-breakpoint
CREATE TABLE "follow_counts" (
	"uid" uuid PRIMARY KEY NOT NULL,
	"followers" integer NOT NULL,
	"following" integer NOT NULL,
	"requests" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_uid" uuid NOT NULL,
	"followee_uid" uuid NOT NULL,
	"state" text NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "follows_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_uid_followee_uid_pk" PRIMARY KEY("follower_uid","followee_uid"),
	CONSTRAINT "follows_another" CHECK ("follows"."follower_uid" <> "follows"."followee_uid")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "reports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"reporter_uid" uuid NOT NULL,
	"reported_uid" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_terms" (
	"term" "bytea" NOT NULL,
	"uid" uuid NOT NULL,
	CONSTRAINT "search_terms_term_uid_pk" PRIMARY KEY("term","uid")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "marks" (
	"uid" uuid NOT NULL,
	"change" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"title_id" text NOT NULL,
	"status" text NOT NULL,
	"title" jsonb NOT NULL,
	CONSTRAINT "marks_uid_title_id_pk" PRIMARY KEY("uid","title_id")
);
--> statement-breakpoint
CREATE TABLE "sync_counters" (
	"uid" uuid PRIMARY KEY NOT NULL,
	"last_change" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"uid" uuid NOT NULL,
	"change" bigint NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"left_id" text NOT NULL,
	"right_id" text NOT NULL,
	"result" text NOT NULL,
	"context" text NOT NULL,
	"retracted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "votes_uid_id_pk" PRIMARY KEY("uid","id")
);
--> statement-breakpoint
CREATE TABLE "titles" (
	"id" text PRIMARY KEY NOT NULL,
	"card" json,
	"saved_at" timestamp (3) with time zone NOT NULL,
	"checked_at" timestamp (3) with time zone,
	"gone" boolean DEFAULT false NOT NULL,
	"facts" json,
	"providers" jsonb,
	"offers" jsonb,
	"recommended_ids" text[]
);
--> statement-breakpoint
CREATE TABLE "tmdb_answers" (
	"key" text PRIMARY KEY NOT NULL,
	"value" json NOT NULL,
	"fresh_until" timestamp (3) with time zone NOT NULL,
	"keep_until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_uid_users_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uid_users_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_uid_users_uid_fk" FOREIGN KEY ("blocker_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_uid_users_uid_fk" FOREIGN KEY ("blocked_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_counts" ADD CONSTRAINT "follow_counts_uid_users_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_uid_users_uid_fk" FOREIGN KEY ("follower_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_uid_users_uid_fk" FOREIGN KEY ("followee_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_uid_users_uid_fk" FOREIGN KEY ("reporter_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reported_uid_users_uid_fk" FOREIGN KEY ("reported_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_terms" ADD CONSTRAINT "search_terms_uid_users_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "marks" ADD CONSTRAINT "marks_uid_users_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_counters" ADD CONSTRAINT "sync_counters_uid_users_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_uid_users_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_uid_index" ON "sessions" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "blocks_blocker_uid_position_index" ON "blocks" USING btree ("blocker_uid","position");--> statement-breakpoint
CREATE INDEX "follows_followee_uid_state_position_index" ON "follows" USING btree ("followee_uid","state","position");--> statement-breakpoint
CREATE INDEX "follows_follower_uid_state_position_index" ON "follows" USING btree ("follower_uid","state","position");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_reported_uid_reporter_uid_index" ON "reports" USING btree ("reported_uid","reporter_uid");--> statement-breakpoint
CREATE INDEX "reports_reporter_uid_index" ON "reports" USING btree ("reporter_uid");--> statement-breakpoint
CREATE INDEX "search_terms_uid_index" ON "search_terms" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "marks_uid_change_index" ON "marks" USING btree ("uid","change");--> statement-breakpoint
CREATE INDEX "votes_uid_change_index" ON "votes" USING btree ("uid","change");--> statement-breakpoint
CREATE INDEX "tmdb_answers_keep_until_index" ON "tmdb_answers" USING btree ("keep_until");