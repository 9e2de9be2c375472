CREATE TABLE "products" (
	"gtin" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"quantity" double precision,
	"unit" text
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
