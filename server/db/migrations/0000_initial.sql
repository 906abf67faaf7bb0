CREATE TABLE "device_token" (
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	"auth_session_id" uuid NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "device_token_user_id_token_pk" PRIMARY KEY("user_id","token")
);
--> statement-breakpoint
CREATE TABLE "festival_reminder" (
	"user_id" uuid NOT NULL,
	"festival_id" text NOT NULL,
	"enabled" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "festival_reminder_user_id_festival_id_pk" PRIMARY KEY("user_id","festival_id")
);
--> statement-breakpoint
CREATE TABLE "reading_position" (
	"user_id" uuid NOT NULL,
	"text_id" text NOT NULL,
	"chapter" integer NOT NULL,
	"line_index" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reading_position_user_id_text_id_pk" PRIMARY KEY("user_id","text_id")
);
--> statement-breakpoint
CREATE TABLE "user_profile" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"ui_language" text NOT NULL,
	"content_language" text NOT NULL,
	"month_system" text,
	"ekadashi_tradition" text NOT NULL,
	"city_id" text NOT NULL,
	"city_name" jsonb NOT NULL,
	"region" jsonb,
	"country" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"tz_name" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "auth_account" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"password" text,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp (3) with time zone,
	"refresh_token_expires_at" timestamp (3) with time zone,
	"scope" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "auth_attempt" (
	"email" text NOT NULL,
	"address" text NOT NULL,
	"action" text NOT NULL,
	"count" integer NOT NULL,
	"window_ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "auth_attempt_email_address_action_pk" PRIMARY KEY("email","address","action")
);
--> statement-breakpoint
CREATE TABLE "auth_session" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "auth_session_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "auth_user" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"image" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "auth_user_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "auth_verification" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "content_seed" (
	"table_name" text NOT NULL,
	"id" text NOT NULL,
	"hash" text NOT NULL,
	CONSTRAINT "content_seed_table_name_id_pk" PRIMARY KEY("table_name","id")
);
--> statement-breakpoint
CREATE TABLE "eclipse" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"type" text NOT NULL,
	"date" date NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "festival" (
	"id" text PRIMARY KEY NOT NULL,
	"name" jsonb NOT NULL,
	"kind" text NOT NULL,
	"rule" jsonb NOT NULL,
	"is_fast" boolean DEFAULT false NOT NULL,
	"break_rule" text,
	"fast_from" text,
	"tradition" text,
	"hides" jsonb,
	"own_names" jsonb,
	"picture" text NOT NULL,
	"artwork_url" text,
	"text_id" text,
	"description" jsonb,
	"revision" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "library_text" (
	"id" text PRIMARY KEY NOT NULL,
	"category" text NOT NULL,
	"title" jsonb NOT NULL,
	"author" jsonb NOT NULL,
	"deity" jsonb NOT NULL,
	"picture" text NOT NULL,
	"language" text NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sponsor" (
	"id" text PRIMARY KEY NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"url" text NOT NULL,
	"starts_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"ends_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "text_chapter" (
	"text_id" text NOT NULL,
	"chapter" integer NOT NULL,
	"title" jsonb NOT NULL,
	CONSTRAINT "text_chapter_text_id_chapter_pk" PRIMARY KEY("text_id","chapter")
);
--> statement-breakpoint
CREATE TABLE "text_line" (
	"text_id" text NOT NULL,
	"chapter" integer DEFAULT 1 NOT NULL,
	"line" integer NOT NULL,
	"devanagari" text NOT NULL,
	"translit" text,
	"language" text,
	"meaning" jsonb NOT NULL,
	CONSTRAINT "text_line_text_id_chapter_line_pk" PRIMARY KEY("text_id","chapter","line")
);
--> statement-breakpoint
CREATE TABLE "recitation" (
	"user_id" uuid NOT NULL,
	"sankalp_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"session_id" uuid,
	"period_key" text NOT NULL,
	"completed_at" timestamp (3) with time zone NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "recitation_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "reminder" (
	"user_id" uuid NOT NULL,
	"sankalp_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"next_fire_at" timestamp (3) with time zone,
	"deferred_from_rahu_kaal" boolean DEFAULT false NOT NULL,
	"push_ticket_id" text,
	CONSTRAINT "reminder_user_id_sankalp_id_session_id_pk" PRIMARY KEY("user_id","sankalp_id","session_id")
);
--> statement-breakpoint
CREATE TABLE "sankalp" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"text_id" text NOT NULL,
	"unit" text NOT NULL,
	"cadence" text NOT NULL,
	"weekday" integer,
	"tithi" integer,
	"paksha" text,
	"goal" integer NOT NULL,
	"status" text NOT NULL,
	"goals" jsonb NOT NULL,
	"pauses" jsonb NOT NULL,
	"zone_changes" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "sankalp_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sankalp_session" (
	"user_id" uuid NOT NULL,
	"sankalp_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"slot" text NOT NULL,
	"count" integer NOT NULL,
	"reminder_time" text NOT NULL,
	"remind" boolean NOT NULL,
	CONSTRAINT "sankalp_session_user_id_sankalp_id_id_pk" PRIMARY KEY("user_id","sankalp_id","id")
);
--> statement-breakpoint
CREATE TABLE "streak" (
	"user_id" uuid NOT NULL,
	"sankalp_id" uuid NOT NULL,
	"current" integer NOT NULL,
	"best" integer NOT NULL,
	"last_met_period" text,
	CONSTRAINT "streak_user_id_sankalp_id_pk" PRIMARY KEY("user_id","sankalp_id")
);
--> statement-breakpoint
CREATE TABLE "tally" (
	"user_id" uuid NOT NULL,
	"sankalp_id" uuid NOT NULL,
	"session_id" uuid,
	"period_key" text NOT NULL,
	"count" bigint NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "tally_key" UNIQUE NULLS NOT DISTINCT("user_id","sankalp_id","session_id","period_key")
);
--> statement-breakpoint
CREATE TABLE "undone_recitation" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "undone_recitation_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "device_token" ADD CONSTRAINT "device_token_user_id_auth_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_token" ADD CONSTRAINT "device_token_auth_session_id_auth_session_id_fk" FOREIGN KEY ("auth_session_id") REFERENCES "public"."auth_session"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "festival_reminder" ADD CONSTRAINT "festival_reminder_user_id_auth_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reading_position" ADD CONSTRAINT "reading_position_user_id_auth_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_profile" ADD CONSTRAINT "user_profile_user_id_auth_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_account" ADD CONSTRAINT "auth_account_user_id_auth_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_session" ADD CONSTRAINT "auth_session_user_id_auth_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "text_chapter" ADD CONSTRAINT "text_chapter_text_id_library_text_id_fk" FOREIGN KEY ("text_id") REFERENCES "public"."library_text"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "text_line" ADD CONSTRAINT "text_line_text_id_library_text_id_fk" FOREIGN KEY ("text_id") REFERENCES "public"."library_text"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "recitation" ADD CONSTRAINT "recitation_sankalp_fk" FOREIGN KEY ("user_id","sankalp_id") REFERENCES "public"."sankalp"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminder" ADD CONSTRAINT "reminder_sankalp_fk" FOREIGN KEY ("user_id","sankalp_id") REFERENCES "public"."sankalp"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sankalp" ADD CONSTRAINT "sankalp_user_id_auth_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sankalp_session" ADD CONSTRAINT "sankalp_session_sankalp_fk" FOREIGN KEY ("user_id","sankalp_id") REFERENCES "public"."sankalp"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streak" ADD CONSTRAINT "streak_sankalp_fk" FOREIGN KEY ("user_id","sankalp_id") REFERENCES "public"."sankalp"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tally" ADD CONSTRAINT "tally_sankalp_fk" FOREIGN KEY ("user_id","sankalp_id") REFERENCES "public"."sankalp"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "undone_recitation" ADD CONSTRAINT "undone_recitation_user_id_auth_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "device_token_auth_session_id_index" ON "device_token" USING btree ("auth_session_id");--> statement-breakpoint
CREATE INDEX "auth_account_user_id_index" ON "auth_account" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "auth_attempt_window_ends_at_index" ON "auth_attempt" USING btree ("window_ends_at");--> statement-breakpoint
CREATE INDEX "auth_session_user_id_index" ON "auth_session" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "auth_verification_identifier_index" ON "auth_verification" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "tally_user_id_revision_index" ON "tally" USING btree ("user_id","revision");--> statement-breakpoint
-- Written by hand from here on: drizzle-kit does not generate triggers.
-- A revision is a time in ms, so that it still rises after a backup is restored.
CREATE FUNCTION raise_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	IF current_setting('panchang.seeding', true) IS DISTINCT FROM 'on' THEN
		NEW.revision := greatest(OLD.revision + 1, (extract(epoch FROM clock_timestamp()) * 1000)::bigint);
	END IF;
	RETURN NEW;
END $$;
--> statement-breakpoint
CREATE FUNCTION raise_text_revision() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
	IF current_setting('panchang.seeding', true) IS DISTINCT FROM 'on' THEN
		UPDATE library_text SET revision = revision WHERE id IN (OLD.text_id, NEW.text_id);
	END IF;
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER raise_revision BEFORE INSERT OR UPDATE ON library_text FOR EACH ROW EXECUTE FUNCTION raise_revision();
--> statement-breakpoint
CREATE TRIGGER raise_revision BEFORE INSERT OR UPDATE ON festival FOR EACH ROW EXECUTE FUNCTION raise_revision();
--> statement-breakpoint
CREATE TRIGGER raise_revision BEFORE INSERT OR UPDATE ON eclipse FOR EACH ROW EXECUTE FUNCTION raise_revision();
--> statement-breakpoint
CREATE TRIGGER raise_text_revision AFTER INSERT OR UPDATE OR DELETE ON text_chapter FOR EACH ROW EXECUTE FUNCTION raise_text_revision();
--> statement-breakpoint
CREATE TRIGGER raise_text_revision AFTER INSERT OR UPDATE OR DELETE ON text_line FOR EACH ROW EXECUTE FUNCTION raise_text_revision();
