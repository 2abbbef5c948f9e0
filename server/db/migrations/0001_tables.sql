CREATE TABLE "installation" (
	"mode" text PRIMARY KEY NOT NULL
);
