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
ALTER TABLE "marks" ADD CONSTRAINT "marks_uid_users_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_counters" ADD CONSTRAINT "sync_counters_uid_users_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_uid_users_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_uid_index" ON "sessions" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "marks_uid_change_index" ON "marks" USING btree ("uid","change");--> statement-breakpoint
CREATE INDEX "votes_uid_change_index" ON "votes" USING btree ("uid","change");--> statement-breakpoint
CREATE INDEX "tmdb_answers_keep_until_index" ON "tmdb_answers" USING btree ("keep_until");