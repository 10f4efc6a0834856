CREATE TYPE "public"."feedback_status" AS ENUM('new', 'read', 'answered');--> statement-breakpoint
CREATE TYPE "public"."feedback_type" AS ENUM('question', 'opinion', 'suggestion');--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY NOT NULL,
	"type" "feedback_type" NOT NULL,
	"message" text NOT NULL,
	"line_id" text,
	"stop_id" text,
	"reply_email" text,
	"consent" boolean NOT NULL,
	"consented_recipients" text[] DEFAULT '{}' NOT NULL,
	"language" text NOT NULL,
	"install_id" text NOT NULL,
	"app_version" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"status" "feedback_status" DEFAULT 'new' NOT NULL
);
--> statement-breakpoint
CREATE INDEX "feedback_install_id_index" ON "feedback" USING btree ("install_id");--> statement-breakpoint
CREATE INDEX "feedback_created_at_index" ON "feedback" USING btree ("created_at");