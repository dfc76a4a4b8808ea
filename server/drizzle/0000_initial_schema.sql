CREATE TABLE "about_me" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"education" text NOT NULL,
	"experience_years" smallint,
	"experience" text NOT NULL,
	"skills" text[] NOT NULL,
	"languages" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "banned_identities" (
	"identifier_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"identifier" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"verified_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"identifier_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"failed_attempt_count" smallint NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role_flags" text[] DEFAULT '{"seeker"}' NOT NULL,
	"name" text,
	"birth_date" date NOT NULL,
	"city" text,
	"lang" text NOT NULL,
	"phone_e164" text,
	"socials" text[] DEFAULT '{}' NOT NULL,
	"checkins_consent" boolean DEFAULT false NOT NULL,
	"digest_on" boolean DEFAULT false NOT NULL,
	"digest_hour" smallint DEFAULT 10 NOT NULL,
	"chat_notifications_on" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"suspension_reason" text,
	"deletion_due_at" timestamp (3) with time zone,
	"erased_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"freelancer_id" uuid NOT NULL,
	"price_egp" integer NOT NULL,
	"note" text NOT NULL,
	"portfolio_ids" uuid[] NOT NULL,
	"questions" text[] NOT NULL,
	"answers" text[] NOT NULL,
	"status" text DEFAULT 'submitted' NOT NULL,
	"conversation_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "applications_conversationId_unique" UNIQUE("conversation_id"),
	CONSTRAINT "applications_jobId_freelancerId_unique" UNIQUE("job_id","freelancer_id"),
	CONSTRAINT "applications_answer_count" CHECK (cardinality("applications"."answers") = cardinality("applications"."questions")),
	CONSTRAINT "applications_sample_count" CHECK (cardinality("applications"."portfolio_ids") between 1 and 3)
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_not_self" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "checkins" (
	"tracker_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"triggered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "checkins_tracker_id_kind_pk" PRIMARY KEY("tracker_id","kind")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" text,
	"body" text NOT NULL,
	"contacts" jsonb NOT NULL,
	"deal_event" jsonb,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "chat_messages_conversation_id_sequence_pk" PRIMARY KEY("conversation_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hirer_id" uuid NOT NULL,
	"freelancer_id" uuid NOT NULL,
	"job_id" uuid,
	"service" jsonb,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"inquired_at" timestamp (3) with time zone,
	"replied_at" timestamp (3) with time zone,
	"deal_state" text DEFAULT 'none' NOT NULL,
	"deal_version" integer DEFAULT 0 NOT NULL,
	"deal_terms" jsonb,
	"deal_proposer_id" uuid,
	CONSTRAINT "conversations_two_people" CHECK ("conversations"."hirer_id" <> "conversations"."freelancer_id"),
	CONSTRAINT "conversations_deal_has_terms" CHECK (("conversations"."deal_state" <> 'none') = ("conversations"."deal_terms" is not null and "conversations"."deal_proposer_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "conversation_participants" (
	"conversation_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"read_sequence" integer DEFAULT 0 NOT NULL,
	"is_notified" boolean DEFAULT false NOT NULL,
	"viewer_socket_id" text,
	"viewing_until" timestamp (3) with time zone,
	CONSTRAINT "conversation_participants_conversation_id_user_id_pk" PRIMARY KEY("conversation_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "digest_log" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"last_sent" date NOT NULL,
	"new_since" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "digests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"sent_on" date NOT NULL,
	"job_ids" uuid[] NOT NULL,
	"queries" jsonb NOT NULL,
	"has_profile_match" boolean NOT NULL,
	CONSTRAINT "digests_userId_sentOn_unique" UNIQUE("user_id","sent_on")
);
--> statement-breakpoint
CREATE TABLE "hidden_jobs" (
	"user_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"trait_ids" text[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "hidden_jobs_user_id_job_id_pk" PRIMARY KEY("user_id","job_id")
);
--> statement-breakpoint
CREATE TABLE "job_arrivals" (
	"job_id" uuid PRIMARY KEY NOT NULL,
	"registered_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "muted_traits" (
	"user_id" uuid NOT NULL,
	"trait_id" text NOT NULL,
	"label" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "muted_traits_user_id_trait_id_pk" PRIMARY KEY("user_id","trait_id")
);
--> statement-breakpoint
CREATE TABLE "saved_searches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"query_key" text NOT NULL,
	"query" jsonb NOT NULL,
	"text" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_searches_userId_queryKey_unique" UNIQUE("user_id","query_key")
);
--> statement-breakpoint
CREATE TABLE "freelancer_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"photo_id" uuid,
	"headline" text DEFAULT '' NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"skills" text[] DEFAULT '{}' NOT NULL,
	"services" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"rate_egp" integer,
	"rate_unit" text DEFAULT 'job' NOT NULL,
	"availability" text DEFAULT 'available' NOT NULL,
	"portfolio_ids" uuid[] DEFAULT '{}' NOT NULL,
	"is_published" boolean DEFAULT false NOT NULL,
	"first_published_at" timestamp (3) with time zone,
	"taken_down_at" timestamp (3) with time zone,
	"rating_average" double precision,
	"review_count" integer DEFAULT 0 NOT NULL,
	"client_count" integer DEFAULT 0 NOT NULL,
	"finished_job_count" integer DEFAULT 0 NOT NULL,
	"usual_reply_seconds" integer,
	"work_tags" jsonb DEFAULT '{"services":[],"samples":{}}'::jsonb NOT NULL,
	"index_version" text DEFAULT '' NOT NULL,
	CONSTRAINT "freelancer_profiles_taken_down_is_unpublished" CHECK ("freelancer_profiles"."taken_down_at" is null or not "freelancer_profiles"."is_published"),
	CONSTRAINT "freelancer_profiles_portfolio_size" CHECK (cardinality("freelancer_profiles"."portfolio_ids") <= 12),
	CONSTRAINT "freelancer_profiles_publishable" CHECK (not "freelancer_profiles"."is_published" or ("freelancer_profiles"."headline" <> '' and cardinality("freelancer_profiles"."skills") > 0 and "freelancer_profiles"."rate_egp" is not null))
);
--> statement-breakpoint
CREATE TABLE "freelancer_terms" (
	"user_id" uuid NOT NULL,
	"term" text NOT NULL,
	"fit" smallint NOT NULL,
	"is_rated" boolean NOT NULL,
	"score" integer NOT NULL,
	"price_egp" integer NOT NULL,
	"rating_tenths" smallint NOT NULL,
	"city" text,
	CONSTRAINT "freelancer_terms_user_id_term_pk" PRIMARY KEY("user_id","term")
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"client_id" text,
	"width" smallint NOT NULL,
	"height" smallint NOT NULL,
	"blurhash" text NOT NULL,
	"caption" text DEFAULT '' NOT NULL,
	"is_retained" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "job_post_keys" (
	"hirer_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"job_id" uuid NOT NULL,
	CONSTRAINT "job_post_keys_hirer_id_client_id_pk" PRIMARY KEY("hirer_id","client_id"),
	CONSTRAINT "job_post_keys_jobId_unique" UNIQUE("job_id")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"source" text NOT NULL,
	"owner_id" uuid,
	"title" text NOT NULL,
	"company" text,
	"description" text NOT NULL,
	"skills" text[] DEFAULT '{}' NOT NULL,
	"listed_skills" text[] DEFAULT '{}' NOT NULL,
	"tags" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"tagging_version" text DEFAULT '' NOT NULL,
	"required_years" smallint,
	"city" text,
	"other_cities" text[] DEFAULT '{}' NOT NULL,
	"town_id" text,
	"remote" boolean DEFAULT false NOT NULL,
	"job_types" text[] DEFAULT '{}' NOT NULL,
	"level" text,
	"eligibility" text DEFAULT 'eligible' NOT NULL,
	"budget_min" double precision,
	"budget_max" double precision,
	"currency" text,
	"pay_period" text,
	"scam_signs" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"questions" text[] DEFAULT '{}' NOT NULL,
	"needed_by" date,
	"original_url" text,
	"external_ref" text,
	"status" text DEFAULT 'open' NOT NULL,
	"posted_at" timestamp (3) with time zone NOT NULL,
	"first_seen_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"taken_down_at" timestamp (3) with time zone,
	CONSTRAINT "jobs_taken_down_is_closed" CHECK ("jobs"."taken_down_at" is null or "jobs"."status" = 'closed'),
	CONSTRAINT "jobs_owner_matches_source" CHECK (("jobs"."source" = 'external') = ("jobs"."owner_id" is null))
);
--> statement-breakpoint
CREATE TABLE "moderation_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"report_id" uuid NOT NULL,
	"moderator_id" uuid NOT NULL,
	"action" text NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_user_id" uuid,
	"item_type" text NOT NULL,
	"item_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"details" text NOT NULL,
	"evidence" jsonb NOT NULL,
	"images" jsonb NOT NULL,
	"content_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reminded_at" timestamp (3) with time zone,
	"resolved_at" timestamp (3) with time zone,
	"outcome" text,
	CONSTRAINT "reports_not_self" CHECK ("reports"."reporter_id" <> "reports"."target_user_id"),
	CONSTRAINT "reports_resolved_has_outcome" CHECK (("reports"."resolved_at" is null) = ("reports"."outcome" is null))
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"actor_id" uuid,
	"kind" text NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"target" jsonb,
	"deduplication_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "plan_steps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tracker_id" uuid NOT NULL,
	"position" double precision NOT NULL,
	"template_key" text,
	"kind" text NOT NULL,
	"stage" text,
	"text" jsonb NOT NULL,
	"detail" jsonb,
	"draft" text,
	"done" boolean DEFAULT false NOT NULL,
	"due" date,
	"is_wording_edited" boolean DEFAULT false NOT NULL,
	"is_due_edited" boolean DEFAULT false NOT NULL,
	CONSTRAINT "plan_steps_one_per_template" UNIQUE("tracker_id","template_key")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tracker_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "plans_trackerId_unique" UNIQUE("tracker_id")
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"subject_role" text NOT NULL,
	"stars" smallint NOT NULL,
	"comment" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"hidden_at" timestamp (3) with time zone,
	CONSTRAINT "reviews_stars_range" CHECK ("reviews"."stars" between 1 and 5),
	CONSTRAINT "reviews_not_self" CHECK ("reviews"."author_id" <> "reviews"."subject_id")
);
--> statement-breakpoint
CREATE TABLE "job_documents" (
	"job_id" uuid PRIMARY KEY NOT NULL,
	"posted_at" timestamp (3) with time zone NOT NULL,
	"stems" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_postings" (
	"posted_at" timestamp (3) with time zone NOT NULL,
	"job_id" uuid NOT NULL,
	"facets" smallint NOT NULL,
	"is_first_area" boolean NOT NULL,
	"term" text collate "C" NOT NULL,
	"area" text collate "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_summaries" (
	"job_id" uuid PRIMARY KEY NOT NULL,
	"hirer_id" uuid,
	"summary" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fetched_pages" (
	"url_hash" text PRIMARY KEY NOT NULL,
	"version" text NOT NULL,
	"page" json NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_listings" (
	"key" text PRIMARY KEY NOT NULL,
	"source_id" uuid,
	"job_id" uuid NOT NULL,
	"is_duplicate" boolean NOT NULL,
	"vacancy_key" text NOT NULL,
	"traits" jsonb NOT NULL,
	"posting" jsonb NOT NULL,
	"content_hash" text NOT NULL,
	"posted_text" text,
	"posted_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"is_open" boolean NOT NULL,
	"is_missing" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_sources" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"url" text NOT NULL,
	"is_paused" boolean DEFAULT false NOT NULL,
	"interval_minutes" integer NOT NULL,
	"next_poll_at" timestamp (3) with time zone NOT NULL,
	"retry_at" timestamp (3) with time zone,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"etag" text,
	"last_modified" text,
	"last_polled_at" timestamp (3) with time zone,
	"last_result" text,
	CONSTRAINT "job_sources_name_unique" UNIQUE("name"),
	CONSTRAINT "job_sources_url_unique" UNIQUE("url")
);
--> statement-breakpoint
CREATE TABLE "thread_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"position" bigserial NOT NULL,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"attachments" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"state" jsonb NOT NULL,
	"interview_feedback" jsonb,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "milestones" (
	"user_id" uuid NOT NULL,
	"stage" text NOT NULL,
	"tracker_id" uuid,
	"reached_at" timestamp (3) with time zone NOT NULL,
	"celebrated_at" timestamp (3) with time zone,
	CONSTRAINT "milestones_user_id_stage_pk" PRIMARY KEY("user_id","stage")
);
--> statement-breakpoint
CREATE TABLE "trackers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"stage" text DEFAULT 'saved' NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"interview_date" date,
	"archived" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"stage_changed_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trackers_one_per_user_and_job" UNIQUE("user_id","job_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
ALTER TABLE "about_me" ADD CONSTRAINT "about_me_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_freelancer_id_users_id_fk" FOREIGN KEY ("freelancer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkins" ADD CONSTRAINT "checkins_tracker_id_trackers_id_fk" FOREIGN KEY ("tracker_id") REFERENCES "public"."trackers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_hirer_id_users_id_fk" FOREIGN KEY ("hirer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_freelancer_id_users_id_fk" FOREIGN KEY ("freelancer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_deal_proposer_id_users_id_fk" FOREIGN KEY ("deal_proposer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_participants" ADD CONSTRAINT "conversation_participants_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_participants" ADD CONSTRAINT "conversation_participants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "digest_log" ADD CONSTRAINT "digest_log_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "digests" ADD CONSTRAINT "digests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_jobs" ADD CONSTRAINT "hidden_jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_jobs" ADD CONSTRAINT "hidden_jobs_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_arrivals" ADD CONSTRAINT "job_arrivals_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_traits" ADD CONSTRAINT "muted_traits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_searches" ADD CONSTRAINT "saved_searches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "freelancer_profiles" ADD CONSTRAINT "freelancer_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "freelancer_terms" ADD CONSTRAINT "freelancer_terms_user_id_freelancer_profiles_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."freelancer_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_post_keys" ADD CONSTRAINT "job_post_keys_hirer_id_users_id_fk" FOREIGN KEY ("hirer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_post_keys" ADD CONSTRAINT "job_post_keys_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_steps" ADD CONSTRAINT "plan_steps_tracker_id_plans_tracker_id_fk" FOREIGN KEY ("tracker_id") REFERENCES "public"."plans"("tracker_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_tracker_id_trackers_id_fk" FOREIGN KEY ("tracker_id") REFERENCES "public"."trackers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_documents" ADD CONSTRAINT "job_documents_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_summaries" ADD CONSTRAINT "job_summaries_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_listings" ADD CONSTRAINT "job_listings_source_id_job_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."job_sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_listings" ADD CONSTRAINT "job_listings_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_messages" ADD CONSTRAINT "thread_messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_tracker_id_trackers_id_fk" FOREIGN KEY ("tracker_id") REFERENCES "public"."trackers"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trackers" ADD CONSTRAINT "trackers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trackers" ADD CONSTRAINT "trackers_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_moderators" ON "users" USING btree ("id") WHERE 'moderator' = any("users"."role_flags");--> statement-breakpoint
CREATE INDEX "users_inactive" ON "users" USING btree ("id") WHERE "users"."suspended_at" is not null or "users"."deletion_due_at" is not null;--> statement-breakpoint
CREATE INDEX "users_awaiting_erasure" ON "users" USING btree ("deletion_due_at") WHERE "users"."deletion_due_at" is not null and "users"."erased_at" is null;--> statement-breakpoint
CREATE INDEX "applications_freelancer_id_index" ON "applications" USING btree ("freelancer_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE UNIQUE INDEX "chat_messages_conversation_id_sender_id_client_id_index" ON "chat_messages" USING btree ("conversation_id","sender_id","client_id");--> statement-breakpoint
CREATE INDEX "conversations_hirer_id_freelancer_id_index" ON "conversations" USING btree ("hirer_id","freelancer_id");--> statement-breakpoint
CREATE INDEX "conversations_freelancer_id_index" ON "conversations" USING btree ("freelancer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_one_unfinished" ON "conversations" USING btree (least("hirer_id", "freelancer_id"),greatest("hirer_id", "freelancer_id"),coalesce("job_id"::text, '')) WHERE "conversations"."deal_state" <> 'finished';--> statement-breakpoint
CREATE INDEX "conversation_participants_user_id_index" ON "conversation_participants" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "conversation_participants_viewer_socket_id_index" ON "conversation_participants" USING btree ("viewer_socket_id") WHERE "conversation_participants"."viewer_socket_id" is not null;--> statement-breakpoint
CREATE INDEX "digests_sent_on_index" ON "digests" USING btree ("sent_on");--> statement-breakpoint
CREATE INDEX "hidden_jobs_job_id_index" ON "hidden_jobs" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "job_arrivals_registered_at_index" ON "job_arrivals" USING btree ("registered_at");--> statement-breakpoint
CREATE INDEX "freelancer_profiles_index_version_index" ON "freelancer_profiles" USING btree ("index_version");--> statement-breakpoint
CREATE INDEX "freelancer_terms_by_match" ON "freelancer_terms" USING btree ("term","is_rated","fit","score","user_id","price_egp","rating_tenths","city");--> statement-breakpoint
CREATE INDEX "freelancer_terms_by_city" ON "freelancer_terms" USING btree ("term","city","is_rated","fit","score","user_id","price_egp","rating_tenths");--> statement-breakpoint
CREATE INDEX "freelancer_terms_by_rating" ON "freelancer_terms" USING btree ("term","is_rated","score","user_id","price_egp","rating_tenths","fit","city");--> statement-breakpoint
CREATE INDEX "freelancer_terms_by_price" ON "freelancer_terms" USING btree ("term","price_egp","user_id","score","rating_tenths","fit","is_rated","city");--> statement-breakpoint
CREATE UNIQUE INDEX "images_owner_id_client_id_index" ON "images" USING btree ("owner_id","client_id");--> statement-breakpoint
CREATE INDEX "images_expires_at_index" ON "images" USING btree ("expires_at") WHERE "images"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "jobs_owner_id_posted_at_index" ON "jobs" USING btree ("owner_id","posted_at") WHERE "jobs"."owner_id" is not null;--> statement-breakpoint
CREATE INDEX "jobs_first_seen_at_index" ON "jobs" USING btree ("first_seen_at");--> statement-breakpoint
CREATE INDEX "jobs_tagging_version_index" ON "jobs" USING btree ("tagging_version");--> statement-breakpoint
CREATE INDEX "jobs_open_posts_by_expiry" ON "jobs" USING btree ("expires_at") WHERE "jobs"."source" = 'app' and "jobs"."status" = 'open';--> statement-breakpoint
CREATE INDEX "moderation_log_report_id_sequence_index" ON "moderation_log" USING btree ("report_id","sequence");--> statement-breakpoint
CREATE INDEX "reports_created_at_id_index" ON "reports" USING btree ("created_at","id") WHERE "reports"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "reports_resolved_at_id_index" ON "reports" USING btree ("resolved_at","id");--> statement-breakpoint
CREATE INDEX "reports_target_user_id_created_at_index" ON "reports" USING btree ("target_user_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_item_id_created_at_index" ON "reports" USING btree ("item_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_reporter_id_content_hash_index" ON "reports" USING btree ("reporter_id","content_hash") WHERE "reports"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_sequence_index" ON "notifications" USING btree ("user_id","created_at","sequence");--> statement-breakpoint
CREATE INDEX "notifications_created_at_index" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notifications_actor_id_index" ON "notifications" USING btree ("actor_id") WHERE "notifications"."actor_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_user_id_deduplication_key_index" ON "notifications" USING btree ("user_id","deduplication_key") WHERE "notifications"."deduplication_key" is not null;--> statement-breakpoint
CREATE INDEX "plan_steps_due_index" ON "plan_steps" USING btree ("due") WHERE "plan_steps"."kind" = 'follow_up' and not "plan_steps"."done";--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_conversation_id_author_id_index" ON "reviews" USING btree ("conversation_id","author_id");--> statement-breakpoint
CREATE INDEX "reviews_subject_id_subject_role_created_at_id_index" ON "reviews" USING btree ("subject_id","subject_role","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_author_id_index" ON "reviews" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "job_documents_stems_index" ON "job_documents" USING gin ("stems");--> statement-breakpoint
CREATE INDEX "job_documents_posted_at_index" ON "job_documents" USING btree ("posted_at");--> statement-breakpoint
CREATE INDEX "job_postings_by_area" ON "job_postings" USING btree ("term","area","posted_at","job_id","facets");--> statement-breakpoint
CREATE INDEX "job_postings_anywhere" ON "job_postings" USING btree ("term","posted_at","job_id","facets") WHERE "job_postings"."is_first_area";--> statement-breakpoint
CREATE INDEX "job_postings_job_id_index" ON "job_postings" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "fetched_pages_fetched_at_index" ON "fetched_pages" USING btree ("fetched_at");--> statement-breakpoint
CREATE INDEX "job_listings_job_id_index" ON "job_listings" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "job_listings_source_id_index" ON "job_listings" USING btree ("source_id");--> statement-breakpoint
CREATE INDEX "job_listings_vacancy_key_posted_at_index" ON "job_listings" USING btree ("vacancy_key","posted_at") WHERE "job_listings"."is_open";--> statement-breakpoint
CREATE INDEX "job_listings_expires_at_index" ON "job_listings" USING btree ("expires_at") WHERE "job_listings"."is_open";--> statement-breakpoint
CREATE INDEX "thread_messages_thread_id_position_index" ON "thread_messages" USING btree ("thread_id","position");--> statement-breakpoint
CREATE INDEX "threads_user_id_updated_at_id_index" ON "threads" USING btree ("user_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "milestones_tracker_id_index" ON "milestones" USING btree ("tracker_id");--> statement-breakpoint
CREATE INDEX "trackers_job_id_index" ON "trackers" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "trackers_updated_at_index" ON "trackers" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "trackers_stage_stage_changed_at_index" ON "trackers" USING btree ("stage","stage_changed_at");