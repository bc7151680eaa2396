CREATE TABLE "account_deletions" (
	"token_hash" text PRIMARY KEY NOT NULL
);
