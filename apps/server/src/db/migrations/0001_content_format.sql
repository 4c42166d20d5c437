ALTER TABLE `reports` ADD `format` integer DEFAULT 1 NOT NULL;--> statement-breakpoint
UPDATE `reports` SET `signing` = json_set(`signing`, '$.content.format', 1) WHERE `signing` IS NOT NULL;
