CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"member_id" uuid,
	"pending_email" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_states" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"state" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bill_members" (
	"bill_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"listed" boolean NOT NULL,
	"added_at" timestamp with time zone NOT NULL,
	"spend_until" timestamp with time zone,
	"carried_points" integer NOT NULL,
	"coupon" jsonb,
	"spent_points" integer NOT NULL,
	"earned_points" integer,
	"multiplier_hundredths" integer,
	"paid_at" timestamp with time zone,
	CONSTRAINT "bill_members_bill_id_member_id_pk" PRIMARY KEY("bill_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "bills" (
	"id" uuid PRIMARY KEY NOT NULL,
	"branch_id" text NOT NULL,
	"status" text NOT NULL,
	"stays" jsonb NOT NULL,
	"items" jsonb NOT NULL,
	"manual_discount" jsonb,
	"room_id" text,
	"planned_minutes" integer,
	"booking_id" uuid,
	"correction_of_id" uuid,
	"paid_before" jsonb,
	"visited_at" timestamp with time zone,
	"business_date" date,
	"claim_code" text,
	"places" integer,
	"receipt" jsonb,
	"voided" jsonb
);
--> statement-breakpoint
CREATE TABLE "claim_codes" (
	"code" text NOT NULL,
	"bill_id" uuid NOT NULL,
	CONSTRAINT "claim_codes_code_random" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "claim_guesses" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"since" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"branch_id" text NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"minutes" integer NOT NULL,
	"party_size" integer NOT NULL,
	"machine" text,
	"room_id" text NOT NULL,
	"room_machine" text NOT NULL,
	"status" text NOT NULL,
	"booking_no" text NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "room_holds" (
	"holder_id" uuid PRIMARY KEY NOT NULL,
	"branch_id" text NOT NULL,
	"room_id" text NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone NOT NULL,
	"lapses_at" timestamp with time zone,
	"booking_no" text
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"member_id" uuid NOT NULL,
	"branch_id" text NOT NULL,
	CONSTRAINT "favourites_member_id_branch_id_pk" PRIMARY KEY("member_id","branch_id")
);
--> statement-breakpoint
CREATE TABLE "card_tokens" (
	"member_id" uuid NOT NULL,
	"serial" integer NOT NULL,
	"token" text NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	"bill_id" uuid,
	"used" boolean NOT NULL,
	CONSTRAINT "card_tokens_member_id_serial_pk" PRIMARY KEY("member_id","serial"),
	CONSTRAINT "card_tokens_token_random" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "branches" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"prefecture" text NOT NULL,
	"area" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"phone" text NOT NULL,
	"friday_is_weekend" boolean NOT NULL,
	"hours" jsonb NOT NULL,
	"facilities" jsonb NOT NULL,
	"rooms" jsonb NOT NULL,
	"prices" jsonb NOT NULL,
	"menu" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog_version" (
	"version" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chain_settings" (
	"name" text NOT NULL,
	"registration_no" text NOT NULL,
	"limit_claims" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coupons" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"terms" text NOT NULL,
	"title_en" text,
	"terms_en" text,
	"discount_type" text NOT NULL,
	"value" integer NOT NULL,
	"branch_ids" jsonb NOT NULL,
	"valid_from" date NOT NULL,
	"valid_to" date NOT NULL,
	"rank_only" text
);
--> statement-breakpoint
CREATE TABLE "extra_holidays" (
	"date" date PRIMARY KEY NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ranks" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"min_lifetime_points" integer NOT NULL,
	"multiplier_hundredths" integer NOT NULL,
	"perk_coupon_ids" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coupon_grants" (
	"code" text NOT NULL,
	"member_id" uuid NOT NULL,
	"coupon_id" text NOT NULL,
	"perk_of_rank_id" text,
	"used_at" timestamp with time zone,
	"rank_lost" boolean NOT NULL,
	CONSTRAINT "coupon_grants_code_random" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "idempotency_records" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_hash" text NOT NULL,
	"outcome" jsonb NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_settings" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"push_id" text,
	"notify_bookings" boolean NOT NULL,
	"notify_coupons" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"phone" text NOT NULL,
	"birth_date" date NOT NULL,
	"member_no" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "members_email_unique" UNIQUE("email"),
	CONSTRAINT "members_member_no_random" UNIQUE("member_no")
);
--> statement-breakpoint
CREATE TABLE "point_accounts" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"balance" bigint NOT NULL,
	"lots" jsonb NOT NULL,
	"entry_count" integer NOT NULL,
	"settled_at" timestamp with time zone NOT NULL,
	"due_after" date,
	"closed" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "point_entries" (
	"member_id" uuid NOT NULL,
	"serial" integer NOT NULL,
	"kind" text NOT NULL,
	"points" bigint NOT NULL,
	"balance" bigint NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"bill_id" uuid,
	"branch_id" text,
	"claim_code" text,
	CONSTRAINT "point_entries_member_id_serial_pk" PRIMARY KEY("member_id","serial")
);
--> statement-breakpoint
CREATE TABLE "staff" (
	"id" uuid PRIMARY KEY NOT NULL,
	"login" text NOT NULL,
	"password_hash" text NOT NULL,
	"role" text NOT NULL,
	"branch_id" text,
	"active" boolean NOT NULL,
	CONSTRAINT "staff_login_unique" UNIQUE("login"),
	CONSTRAINT "staff_branch_fits_role" CHECK (("staff"."role" = 'operator') = ("staff"."branch_id" is null))
);
--> statement-breakpoint
CREATE TABLE "staff_log" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "staff_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"at" timestamp with time zone NOT NULL,
	"login" text NOT NULL,
	"action" text NOT NULL,
	"subject_id" text NOT NULL,
	"reason" text,
	"details" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"staff_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_sign_in_tries" (
	"source_hash" text PRIMARY KEY NOT NULL,
	"tries" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_members" ADD CONSTRAINT "bill_members_bill_id_bills_id_fk" FOREIGN KEY ("bill_id") REFERENCES "public"."bills"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_guesses" ADD CONSTRAINT "claim_guesses_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_tokens" ADD CONSTRAINT "card_tokens_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupon_grants" ADD CONSTRAINT "coupon_grants_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupon_grants" ADD CONSTRAINT "coupon_grants_coupon_id_coupons_id_fk" FOREIGN KEY ("coupon_id") REFERENCES "public"."coupons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_settings" ADD CONSTRAINT "device_settings_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_member_id_index" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "sessions_pending_email_index" ON "sessions" USING btree ("pending_email") WHERE "sessions"."pending_email" is not null;--> statement-breakpoint
CREATE INDEX "bill_members_member_id_paid_at_index" ON "bill_members" USING btree ("member_id","paid_at");--> statement-breakpoint
CREATE INDEX "bills_open_index" ON "bills" USING btree ("branch_id") WHERE "bills"."status" = 'open';--> statement-breakpoint
CREATE INDEX "bills_branch_id_business_date_visited_at_index" ON "bills" USING btree ("branch_id","business_date","visited_at") WHERE "bills"."business_date" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "bills_correction_of_id_index" ON "bills" USING btree ("correction_of_id") WHERE "bills"."correction_of_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "bills_booking_id_index" ON "bills" USING btree ("booking_id") WHERE "bills"."booking_id" is not null;--> statement-breakpoint
CREATE INDEX "claim_codes_bill_id_index" ON "claim_codes" USING btree ("bill_id");--> statement-breakpoint
CREATE INDEX "bookings_member_id_start_at_index" ON "bookings" USING btree ("member_id","start_at");--> statement-breakpoint
CREATE INDEX "bookings_branch_id_start_at_index" ON "bookings" USING btree ("branch_id","start_at");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_booking_no_random" ON "bookings" USING btree ("booking_no") WHERE "bookings"."status" in ('confirmed', 'changed');--> statement-breakpoint
CREATE INDEX "room_holds_branch_id_start_at_index" ON "room_holds" USING btree ("branch_id","start_at");--> statement-breakpoint
CREATE INDEX "room_holds_lapses_at_index" ON "room_holds" USING btree ("lapses_at") WHERE "room_holds"."lapses_at" is not null;--> statement-breakpoint
CREATE INDEX "card_tokens_bill_id_index" ON "card_tokens" USING btree ("bill_id") WHERE "card_tokens"."bill_id" is not null;--> statement-breakpoint
CREATE INDEX "card_tokens_issued_at_index" ON "card_tokens" USING brin ("issued_at");--> statement-breakpoint
CREATE INDEX "coupon_grants_member_id_index" ON "coupon_grants" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "idempotency_records_at_index" ON "idempotency_records" USING brin ("at");--> statement-breakpoint
CREATE INDEX "point_accounts_due_after_index" ON "point_accounts" USING btree ("due_after") WHERE "point_accounts"."due_after" is not null;--> statement-breakpoint
CREATE INDEX "staff_log_subject_id_index" ON "staff_log" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "staff_sessions_staff_id_index" ON "staff_sessions" USING btree ("staff_id");