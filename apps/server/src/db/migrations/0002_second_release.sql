ALTER TABLE `damage_queries` ADD `note` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `policy_lists` ADD `refresh_failed` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `policy_lists` ADD `incomplete` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `reports` ADD `format` integer DEFAULT 1 NOT NULL;