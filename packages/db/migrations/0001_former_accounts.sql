CREATE TABLE "former_accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"successor_id" uuid
);
--> statement-breakpoint
ALTER TABLE "former_accounts" ADD CONSTRAINT "former_accounts_successor_id_users_id_fk" FOREIGN KEY ("successor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "former_accounts_by_successor" ON "former_accounts" USING btree ("successor_id");