CREATE TABLE "accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"email" "bytea" NOT NULL,
	"mute_faults" boolean DEFAULT false NOT NULL,
	"mute_low_battery" boolean DEFAULT false NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"terms_version" integer NOT NULL,
	"consent_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "accounts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "credentials" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"email_hash" text NOT NULL,
	"password_hash" text NOT NULL,
	CONSTRAINT "credentials_email_hash_unique" UNIQUE("email_hash")
);
--> statement-breakpoint
ALTER TABLE "credentials" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "emergency_notes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"note" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "emergency_notes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"push_token" "bytea",
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"role" text NOT NULL,
	"display_name" "bytea" NOT NULL,
	"phone" "bytea",
	"location_sharing" boolean DEFAULT false NOT NULL,
	"is_email_confirmed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "verification_codes" (
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"code" "bytea" NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "verification_codes_user_id_purpose_pk" PRIMARY KEY("user_id","purpose")
);
--> statement-breakpoint
ALTER TABLE "verification_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "alert_receipts" (
	"alert_id" uuid NOT NULL,
	"guardian_id" uuid NOT NULL,
	"delivered_at" timestamp with time zone NOT NULL,
	"ack_at" timestamp with time zone,
	CONSTRAINT "alert_receipts_alert_id_guardian_id_pk" PRIMARY KEY("alert_id","guardian_id")
);
--> statement-breakpoint
ALTER TABLE "alert_receipts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"wearer_id" uuid NOT NULL,
	"type" text NOT NULL,
	"state" text NOT NULL,
	"harness_risk" boolean NOT NULL,
	"drop_height_m" double precision,
	"occurred_at" timestamp with time zone NOT NULL,
	"sent_at" timestamp with time zone,
	"announced_at" timestamp with time zone,
	"repeat_count" integer DEFAULT 0 NOT NULL,
	"acknowledged_at" timestamp with time zone,
	"reminded_at" timestamp with time zone,
	"resolved_at" timestamp with time zone,
	"resolved_by_id" uuid,
	"outcome" text,
	"alerted_link_ids" uuid[],
	"overrides_location" boolean DEFAULT false NOT NULL,
	"due_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "alerts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "event_positions" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"wearer_id" uuid NOT NULL,
	"position" "bytea" NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "event_positions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"wearer_id" uuid NOT NULL,
	"type" text NOT NULL,
	"severity" text NOT NULL,
	"detail" text DEFAULT '' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "events_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "events_id_wearer" UNIQUE("id","wearer_id")
);
--> statement-breakpoint
ALTER TABLE "events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "fixes" (
	"wearer_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"position" "bytea" NOT NULL,
	"recorded_at" timestamp with time zone NOT NULL,
	CONSTRAINT "fixes_wearer_id_id_pk" PRIMARY KEY("wearer_id","id")
);
--> statement-breakpoint
ALTER TABLE "fixes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "latest_fixes" (
	"wearer_id" uuid PRIMARY KEY NOT NULL,
	"position" "bytea" NOT NULL,
	"recorded_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "latest_fixes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"wearer_id" uuid NOT NULL,
	"guardian_id" uuid NOT NULL,
	"status" text NOT NULL,
	"can_see_location" boolean DEFAULT false NOT NULL,
	"can_see_activity" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "links_wearer_guardian" UNIQUE("wearer_id","guardian_id")
);
--> statement-breakpoint
ALTER TABLE "links" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "presences" (
	"guardian_id" uuid NOT NULL,
	"process_id" integer NOT NULL,
	CONSTRAINT "presences_guardian_id_process_id_pk" PRIMARY KEY("guardian_id","process_id")
);
--> statement-breakpoint
ALTER TABLE "presences" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "wearer_codes" (
	"wearer_id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	CONSTRAINT "wearer_codes_code_unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "wearer_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "encryption_keys" (
	"id" integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "encryption_keys" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" uuid PRIMARY KEY NOT NULL,
	"link_id" uuid NOT NULL,
	"alert_id" uuid,
	"channel" text NOT NULL,
	"kind" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	CONSTRAINT "outbox_notification" UNIQUE("alert_id","link_id","channel","kind")
);
--> statement-breakpoint
ALTER TABLE "outbox" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "rate_limits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"subject" "bytea" NOT NULL,
	"message" "bytea" NOT NULL,
	"vest_serial" "bytea",
	"platform" text,
	"app_version" text,
	"status" text DEFAULT 'open' NOT NULL,
	"answer" "bytea",
	"answered_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "tickets_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1)
);
--> statement-breakpoint
ALTER TABLE "tickets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "activity_intervals" (
	"wearer_id" uuid NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone NOT NULL,
	CONSTRAINT "activity_intervals_wearer_id_started_at_pk" PRIMARY KEY("wearer_id","started_at")
);
--> statement-breakpoint
ALTER TABLE "activity_intervals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "vests" (
	"wearer_id" uuid PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"serial" text NOT NULL,
	"model" text NOT NULL,
	"firmware" text NOT NULL,
	"armed" boolean NOT NULL,
	"battery_pct" integer,
	"cartridge" text NOT NULL,
	"faults" text[] NOT NULL,
	"connection" text NOT NULL,
	"last_sync_at" timestamp with time zone NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL,
	"is_outage_reported" boolean NOT NULL,
	"due_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "vests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "emergency_notes" ADD CONSTRAINT "emergency_notes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_codes" ADD CONSTRAINT "verification_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_receipts" ADD CONSTRAINT "alert_receipts_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_receipts" ADD CONSTRAINT "alert_receipts_guardian_id_users_id_fk" FOREIGN KEY ("guardian_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_resolved_by_id_users_id_fk" FOREIGN KEY ("resolved_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_event" FOREIGN KEY ("id","wearer_id") REFERENCES "public"."events"("id","wearer_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_positions" ADD CONSTRAINT "event_positions_event" FOREIGN KEY ("event_id","wearer_id") REFERENCES "public"."events"("id","wearer_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_wearer_id_users_id_fk" FOREIGN KEY ("wearer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixes" ADD CONSTRAINT "fixes_wearer_id_users_id_fk" FOREIGN KEY ("wearer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "latest_fixes" ADD CONSTRAINT "latest_fixes_wearer_id_users_id_fk" FOREIGN KEY ("wearer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_wearer_id_users_id_fk" FOREIGN KEY ("wearer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_guardian_id_users_id_fk" FOREIGN KEY ("guardian_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presences" ADD CONSTRAINT "presences_guardian_id_users_id_fk" FOREIGN KEY ("guardian_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wearer_codes" ADD CONSTRAINT "wearer_codes_wearer_id_users_id_fk" FOREIGN KEY ("wearer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_intervals" ADD CONSTRAINT "activity_intervals_wearer_id_users_id_fk" FOREIGN KEY ("wearer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vests" ADD CONSTRAINT "vests_wearer_id_users_id_fk" FOREIGN KEY ("wearer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alert_receipts_guardian" ON "alert_receipts" USING btree ("guardian_id");--> statement-breakpoint
CREATE INDEX "alerts_open" ON "alerts" USING btree ("wearer_id") WHERE state in ('countdown', 'sent', 'acknowledged');--> statement-breakpoint
CREATE INDEX "alerts_overriding" ON "alerts" USING btree ("wearer_id") WHERE overrides_location;--> statement-breakpoint
CREATE INDEX "alerts_due" ON "alerts" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "alerts_announced" ON "alerts" USING btree ("announced_at");--> statement-breakpoint
CREATE INDEX "alerts_resolver" ON "alerts" USING btree ("resolved_by_id");--> statement-breakpoint
CREATE INDEX "event_positions_time" ON "event_positions" USING btree ("occurred_at");--> statement-breakpoint
CREATE INDEX "events_wearer_time" ON "events" USING btree ("wearer_id","created_at","sequence_number");--> statement-breakpoint
CREATE INDEX "events_wearer_type_time" ON "events" USING btree ("wearer_id","type","created_at","sequence_number");--> statement-breakpoint
CREATE INDEX "fixes_wearer_time" ON "fixes" USING btree ("wearer_id","recorded_at","id");--> statement-breakpoint
CREATE INDEX "fixes_time" ON "fixes" USING btree ("recorded_at");--> statement-breakpoint
CREATE INDEX "links_guardian" ON "links" USING btree ("guardian_id");--> statement-breakpoint
CREATE INDEX "outbox_due" ON "outbox" USING btree ("channel","attempt_count","due_at");--> statement-breakpoint
CREATE INDEX "outbox_link" ON "outbox" USING btree ("link_id");--> statement-breakpoint
CREATE INDEX "tickets_user" ON "tickets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "vests_due" ON "vests" USING btree ("due_at");--> statement-breakpoint
CREATE POLICY "own_rows" ON "accounts" AS PERMISSIVE FOR ALL TO "vestline_app" USING (user_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_rows" ON "emergency_notes" AS PERMISSIVE FOR ALL TO "vestline_app" USING (user_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "guardian_reads" ON "emergency_notes" AS PERMISSIVE FOR SELECT TO "vestline_app" USING (exists (select from alerts where wearer_id = emergency_notes.user_id and overrides_location));--> statement-breakpoint
CREATE POLICY "own_rows" ON "sessions" AS PERMISSIVE FOR ALL TO "vestline_app" USING (user_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_rows" ON "users" AS PERMISSIVE FOR ALL TO "vestline_app" USING (id = (select nullif(current_setting('vestline.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "guardian_reads" ON "users" AS PERMISSIVE FOR SELECT TO "vestline_app" USING (id in (select wearer_id from links where guardian_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid) and status = 'active'));--> statement-breakpoint
CREATE POLICY "wearer_reads" ON "users" AS PERMISSIVE FOR SELECT TO "vestline_app" USING (id in (select guardian_id from links where wearer_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid) and status in ('pending', 'active')));--> statement-breakpoint
CREATE POLICY "own_rows" ON "alert_receipts" AS PERMISSIVE FOR ALL TO "vestline_app" USING (guardian_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_rows" ON "alerts" AS PERMISSIVE FOR ALL TO "vestline_app" USING (wearer_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid)) WITH CHECK (wearer_id = (select id from users where id = (select nullif(current_setting('vestline.user_id', true), '')::uuid) and role = 'wearer'));--> statement-breakpoint
CREATE POLICY "guardian_reads" ON "alerts" AS PERMISSIVE FOR SELECT TO "vestline_app" USING (state <> 'countdown' and exists (
        select from links
        where wearer_id = alerts.wearer_id and guardian_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid) and status = 'active'
          and (alerts.state in ('sent', 'acknowledged') or id = any(alerts.alerted_link_ids) or can_see_activity)
      ));--> statement-breakpoint
CREATE POLICY "own_rows" ON "event_positions" AS PERMISSIVE FOR ALL TO "vestline_app" USING (wearer_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid)) WITH CHECK (wearer_id = (select id from users where id = (select nullif(current_setting('vestline.user_id', true), '')::uuid) and role = 'wearer'));--> statement-breakpoint
CREATE POLICY "guardian_reads" ON "event_positions" AS PERMISSIVE FOR SELECT TO "vestline_app" USING ((select overrides_location from alerts where id = event_positions.event_id) or (
        wearer_id in (select wearer_id from links where guardian_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid) and status = 'active' and can_see_location) and (
          select type in ('fall', 'sos') or (select location_sharing from users where id = events.wearer_id)
          from events where id = event_positions.event_id
        )
      ));--> statement-breakpoint
CREATE POLICY "own_rows" ON "events" AS PERMISSIVE FOR ALL TO "vestline_app" USING (wearer_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid)) WITH CHECK (wearer_id = (select id from users where id = (select nullif(current_setting('vestline.user_id', true), '')::uuid) and role = 'wearer'));--> statement-breakpoint
CREATE POLICY "guardian_reads" ON "events" AS PERMISSIVE FOR SELECT TO "vestline_app" USING (case when type in ('fall', 'sos', 'test')
        then (select true from alerts where id = events.id)
        else wearer_id in (select wearer_id from links where guardian_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid) and status = 'active' and can_see_activity)
      end);--> statement-breakpoint
CREATE POLICY "own_rows" ON "fixes" AS PERMISSIVE FOR ALL TO "vestline_app" USING (wearer_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid)) WITH CHECK (wearer_id = (select id from users where id = (select nullif(current_setting('vestline.user_id', true), '')::uuid) and role = 'wearer'));--> statement-breakpoint
CREATE POLICY "own_rows" ON "latest_fixes" AS PERMISSIVE FOR ALL TO "vestline_app" USING (wearer_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid)) WITH CHECK (wearer_id = (select id from users where id = (select nullif(current_setting('vestline.user_id', true), '')::uuid) and role = 'wearer'));--> statement-breakpoint
CREATE POLICY "guardian_reads" ON "latest_fixes" AS PERMISSIVE FOR SELECT TO "vestline_app" USING (wearer_id in (select wearer_id from links where guardian_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid) and status = 'active' and can_see_location)
      and (select location_sharing from users where id = latest_fixes.wearer_id));--> statement-breakpoint
CREATE POLICY "wearer_reads" ON "links" AS PERMISSIVE FOR SELECT TO "vestline_app" USING (wearer_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "guardian_reads" ON "links" AS PERMISSIVE FOR SELECT TO "vestline_app" USING (guardian_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid) and status in ('pending', 'active'));--> statement-breakpoint
CREATE POLICY "wearer_updates" ON "links" AS PERMISSIVE FOR UPDATE TO "vestline_app" USING (wearer_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid) and status in ('pending', 'active')) WITH CHECK (wearer_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "wearer_reads" ON "presences" AS PERMISSIVE FOR SELECT TO "vestline_app" USING (guardian_id in (select guardian_id from links where wearer_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid) and status = 'active'));--> statement-breakpoint
CREATE POLICY "own_rows" ON "wearer_codes" AS PERMISSIVE FOR ALL TO "vestline_app" USING (wearer_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid)) WITH CHECK (wearer_id = (select id from users where id = (select nullif(current_setting('vestline.user_id', true), '')::uuid) and role = 'wearer'));--> statement-breakpoint
CREATE POLICY "own_rows" ON "tickets" AS PERMISSIVE FOR ALL TO "vestline_app" USING (user_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_rows" ON "activity_intervals" AS PERMISSIVE FOR ALL TO "vestline_app" USING (wearer_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid)) WITH CHECK (wearer_id = (select id from users where id = (select nullif(current_setting('vestline.user_id', true), '')::uuid) and role = 'wearer'));--> statement-breakpoint
CREATE POLICY "guardian_reads" ON "activity_intervals" AS PERMISSIVE FOR SELECT TO "vestline_app" USING (wearer_id in (select wearer_id from links where guardian_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid) and status = 'active' and can_see_activity));--> statement-breakpoint
CREATE POLICY "own_rows" ON "vests" AS PERMISSIVE FOR ALL TO "vestline_app" USING (wearer_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid)) WITH CHECK (wearer_id = (select id from users where id = (select nullif(current_setting('vestline.user_id', true), '')::uuid) and role = 'wearer'));--> statement-breakpoint
CREATE POLICY "guardian_reads" ON "vests" AS PERMISSIVE FOR SELECT TO "vestline_app" USING (wearer_id in (select wearer_id from links where guardian_id = (select nullif(current_setting('vestline.user_id', true), '')::uuid) and status = 'active'));