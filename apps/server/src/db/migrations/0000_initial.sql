CREATE TABLE `damage_queries` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`input_type` text NOT NULL,
	`input_value` text NOT NULL,
	`decoded` text,
	`result` text NOT NULL,
	`queried_at` text NOT NULL,
	`saved` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `damage_queries_by_user` ON `damage_queries` (`user_id`,`saved`,`queried_at`,`id`);--> statement-breakpoint
CREATE INDEX `damage_queries_by_age` ON `damage_queries` (`saved`,`queried_at`);--> statement-breakpoint
CREATE TABLE `file_erasures` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`report_id` text NOT NULL,
	`media_id` text
);
--> statement-breakpoint
CREATE TABLE `kept_reports` (
	`report_id` text PRIMARY KEY NOT NULL,
	`since` text NOT NULL,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `kept_reports_by_time` ON `kept_reports` (`since`);--> statement-breakpoint
CREATE TABLE `media` (
	`report_id` text NOT NULL,
	`id` text NOT NULL,
	`role` text NOT NULL,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`sha256` text NOT NULL,
	`duration_sec` real,
	`taken_at` text,
	`coordinates` text,
	`uploaded_at` text,
	PRIMARY KEY(`report_id`, `id`),
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `removed_media` (
	`report_id` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`report_id`, `id`),
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `mails` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`user_id` text,
	`email` text NOT NULL,
	`language` text NOT NULL,
	`report_id` text,
	`event` text NOT NULL,
	`queued_at` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`due_at` text DEFAULT '1970-01-01T00:00:00.000Z' NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `mails_by_due_time` ON `mails` (`due_at`);--> statement-breakpoint
CREATE INDEX `mails_by_user` ON `mails` (`user_id`);--> statement-breakpoint
CREATE INDEX `mails_by_report` ON `mails` (`report_id`);--> statement-breakpoint
CREATE TABLE `pushes` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`session_id` text NOT NULL,
	`report_id` text NOT NULL,
	`event` text NOT NULL,
	`ticket` text,
	`attempts` integer DEFAULT 0 NOT NULL,
	`due_at` text DEFAULT '1970-01-01T00:00:00.000Z' NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pushes_by_due_time` ON `pushes` (`due_at`);--> statement-breakpoint
CREATE INDEX `pushes_by_session` ON `pushes` (`session_id`);--> statement-breakpoint
CREATE INDEX `pushes_by_report` ON `pushes` (`report_id`);--> statement-breakpoint
CREATE TABLE `policy_lists` (
	`user_id` text PRIMARY KEY NOT NULL,
	`fetched_at` text NOT NULL,
	`empty_since` text,
	`policies` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `policy_reminders` (
	`user_id` text NOT NULL,
	`policy_id` text NOT NULL,
	`end_date` text NOT NULL,
	`remind_at` text,
	PRIMARY KEY(`user_id`, `policy_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `quota_uses` (
	`user_id` text NOT NULL,
	`quota` text NOT NULL,
	`used_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `quota_uses_by_user` ON `quota_uses` (`user_id`,`quota`,`used_at`);--> statement-breakpoint
CREATE INDEX `quota_uses_by_time` ON `quota_uses` (`used_at`);--> statement-breakpoint
CREATE TABLE `agreements` (
	`fingerprint` text PRIMARY KEY NOT NULL,
	`report_id` text NOT NULL,
	`agreed_at` text NOT NULL,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `agreements_by_report` ON `agreements` (`report_id`);--> statement-breakpoint
CREATE TABLE `parties` (
	`report_id` text NOT NULL,
	`role` text NOT NULL,
	`user_id` text,
	`full_name` text NOT NULL,
	`masked_id` text NOT NULL,
	`verified` integer NOT NULL,
	`confirmed_at` text,
	`section` text NOT NULL,
	PRIMARY KEY(`report_id`, `role`),
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `parties_by_user` ON `parties` (`user_id`,`report_id`);--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`revision` integer NOT NULL,
	`version` integer NOT NULL,
	`join_code` text,
	`join_code_expires_at` text NOT NULL,
	`scene` text NOT NULL,
	`signing` text,
	`origin` text,
	`outcome` text NOT NULL,
	`timeline` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reports_by_join_code` ON `reports` (`join_code`);--> statement-breakpoint
CREATE TABLE `section_writes` (
	`report_id` text NOT NULL,
	`section` text NOT NULL,
	`writer_id` text NOT NULL,
	`seq` integer NOT NULL,
	PRIMARY KEY(`report_id`, `section`, `writer_id`),
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`refresh_token_hash` text NOT NULL,
	`push_token` text,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_by_push_token` ON `sessions` (`push_token`);--> statement-breakpoint
CREATE INDEX `sessions_by_user` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE INDEX `sessions_by_expiry` ON `sessions` (`expires_at`);--> statement-breakpoint
CREATE TABLE `sign_ins` (
	`state` text PRIMARY KEY NOT NULL,
	`provider_secret` text NOT NULL,
	`code_challenge` text NOT NULL,
	`redirect_uri` text NOT NULL,
	`user_id` text,
	`code_hash` text,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sign_ins_by_code` ON `sign_ins` (`code_hash`);--> statement-breakpoint
CREATE INDEX `sign_ins_by_expiry` ON `sign_ins` (`expires_at`);--> statement-breakpoint
CREATE INDEX `sign_ins_by_user` ON `sign_ins` (`user_id`);--> statement-breakpoint
CREATE TABLE `signed_versions` (
	`report_id` text PRIMARY KEY NOT NULL,
	`claimant_hash` text,
	`signatures` text NOT NULL,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `submissions` (
	`report_id` text PRIMARY KEY NOT NULL,
	`submitted_at` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` text,
	`alert_at` text,
	`insurer_ref` text,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `submissions_by_insurer_ref` ON `submissions` (`insurer_ref`);--> statement-breakpoint
CREATE INDEX `submissions_by_next_attempt` ON `submissions` (`next_attempt_at`);--> statement-breakpoint
CREATE INDEX `submissions_by_alert` ON `submissions` (`alert_at`);--> statement-breakpoint
CREATE INDEX `submissions_by_time` ON `submissions` (`submitted_at`);--> statement-breakpoint
CREATE TABLE `verdicts` (
	`insurer_ref` text PRIMARY KEY NOT NULL,
	`verdict` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `email_codes` (
	`user_id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`code_hash` text NOT NULL,
	`tries_left` integer NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `email_codes_by_expiry` ON `email_codes` (`expires_at`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`national_id_hash` text NOT NULL,
	`national_id_encrypted` text NOT NULL,
	`masked_id` text NOT NULL,
	`full_name` text NOT NULL,
	`saved_details` text NOT NULL,
	`email` text,
	`language` text DEFAULT 'tr' NOT NULL,
	`push_topics` text DEFAULT '["confirmation","insurer"]' NOT NULL,
	`created_at` text NOT NULL,
	`deletion_requested_at` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_by_national_id` ON `users` (`national_id_hash`);--> statement-breakpoint
CREATE INDEX `users_by_deletion_request` ON `users` (`deletion_requested_at`);