CREATE TABLE `gone_reports` (
	`report_id_hash` text NOT NULL,
	`user_id` text,
	`reason` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `gone_reports_by_report` ON `gone_reports` (`report_id_hash`);--> statement-breakpoint
CREATE INDEX `gone_reports_by_user` ON `gone_reports` (`user_id`);--> statement-breakpoint
CREATE TABLE `history` (
	`id` integer PRIMARY KEY NOT NULL,
	`report_id` text NOT NULL,
	`at` text NOT NULL,
	`event` text NOT NULL,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `history_by_report` ON `history` (`report_id`);--> statement-breakpoint
CREATE TABLE `marks` (
	`name` text PRIMARY KEY NOT NULL,
	`at` text NOT NULL
);
--> statement-breakpoint
DROP TABLE `kept_reports`;--> statement-breakpoint
DROP INDEX `submissions_by_time`;--> statement-breakpoint
ALTER TABLE `submissions` ADD `last_failure` text;--> statement-breakpoint
CREATE INDEX `undelivered_by_time` ON `submissions` (`submitted_at`) WHERE next_attempt_at IS NOT NULL;--> statement-breakpoint
DROP INDEX `parties_by_user`;--> statement-breakpoint
CREATE INDEX `parties_by_user` ON `parties` (`user_id`,`report_id`,`role`);--> statement-breakpoint
PRAGMA foreign_keys=OFF;--> statement-breakpoint
CREATE TABLE `__new_verdicts` (
	`insurer_ref` text NOT NULL,
	`webhook_id` text DEFAULT '' NOT NULL,
	`verdict` text NOT NULL,
	`unmatched_since` text,
	PRIMARY KEY(`insurer_ref`, `webhook_id`)
);
--> statement-breakpoint
INSERT INTO `__new_verdicts`("insurer_ref", "verdict") SELECT "insurer_ref", "verdict" FROM `verdicts`;--> statement-breakpoint
DROP TABLE `verdicts`;--> statement-breakpoint
ALTER TABLE `__new_verdicts` RENAME TO `verdicts`;--> statement-breakpoint
PRAGMA foreign_keys=ON;--> statement-breakpoint
CREATE INDEX `verdicts_unmatched` ON `verdicts` (`unmatched_since`);--> statement-breakpoint
ALTER TABLE `damage_queries` ADD `note` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `policy_lists` ADD `refresh_failed` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `policy_lists` ADD `incomplete` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `reports` ADD `format` integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `reports` ADD `lost_versions` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `reports` ADD `former_driver` text;--> statement-breakpoint
CREATE INDEX `reports_by_age` ON `reports` (`created_at`);--> statement-breakpoint
ALTER TABLE `signed_versions` ADD `guest_number_encrypted` text;--> statement-breakpoint
CREATE INDEX `signed_versions_by_guest` ON `signed_versions` (`claimant_hash`);--> statement-breakpoint
ALTER TABLE `users` ADD `deletion_receipt` text;--> statement-breakpoint
CREATE UNIQUE INDEX `users_awaiting_erasure` ON `users` (`id`) WHERE deletion_requested_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX `users_by_deletion_receipt` ON `users` (`deletion_receipt`);--> statement-breakpoint
CREATE INDEX `media_by_report` ON `media` (`report_id`);