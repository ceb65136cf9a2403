CREATE TABLE `cached_labels` (
	`medication_id` text PRIMARY KEY NOT NULL,
	`warnings` text NOT NULL,
	`updated_on` text NOT NULL,
	`cached_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `imports` (
	`id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`imported_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `insight_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`topic` text NOT NULL,
	`request_summary` text NOT NULL,
	`response` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `insight_logs_created_at` ON `insight_logs` (`created_at`);--> statement-breakpoint
CREATE INDEX `insight_logs_topic` ON `insight_logs` (`topic`,`created_at`);--> statement-breakpoint
CREATE TABLE `metric_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`value` real NOT NULL,
	`date` text NOT NULL,
	`created_at` integer NOT NULL,
	`import_id` text
);
--> statement-breakpoint
CREATE INDEX `metric_entries_date` ON `metric_entries` (`date`,`type`,`value`);--> statement-breakpoint
CREATE INDEX `metric_entries_type` ON `metric_entries` (`type`,`date`,`value`);--> statement-breakpoint
CREATE UNIQUE INDEX `metric_entries_one_weight_per_date` ON `metric_entries` (`date`) WHERE type = 'weight';--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`taken_on` text NOT NULL,
	`weight_kg` real,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_taken_on` ON `photos` (`taken_on`,`created_at`);--> statement-breakpoint
CREATE TABLE `goal` (
	`id` integer PRIMARY KEY NOT NULL,
	`target_weight_kg` real,
	`daily_targets` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`weight_unit` text NOT NULL,
	`water_unit` text NOT NULL,
	`start_weight_kg` real,
	`medication` text,
	`dose_mg` real,
	`medication_set_at` integer,
	`overridden_choice` text,
	`excluded_sites` text NOT NULL,
	`interval_days` integer NOT NULL,
	`history_start_date` text,
	`schedule_mode` text NOT NULL,
	`schedule_weekdays` text NOT NULL,
	`moved_dose` text,
	`reminder_time` text NOT NULL,
	`reminder_lead_hours` integer NOT NULL,
	`are_reminders_paused` integer NOT NULL,
	`shows_medication_in_reminders` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `quiz_results` (
	`id` text PRIMARY KEY NOT NULL,
	`answers` text NOT NULL,
	`ranking` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shots` (
	`id` text PRIMARY KEY NOT NULL,
	`medication_id` text NOT NULL,
	`custom_name` text,
	`form` text NOT NULL,
	`dose_mg` real NOT NULL,
	`taken_at` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`local_date` text NOT NULL,
	`site` text NOT NULL,
	`pain` integer,
	`note` text,
	`import_id` text
);
--> statement-breakpoint
CREATE INDEX `shots_taken_at` ON `shots` (`taken_at`);--> statement-breakpoint
CREATE INDEX `shots_local_date` ON `shots` (`local_date`,`taken_at`);--> statement-breakpoint
CREATE INDEX `shots_medication` ON `shots` (`medication_id`,`taken_at`);--> statement-breakpoint
CREATE INDEX `shots_site` ON `shots` (`site`,`taken_at`);--> statement-breakpoint
CREATE TABLE `side_effects` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`severity` integer NOT NULL,
	`occurred_at` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`local_date` text NOT NULL,
	`note` text,
	`import_id` text
);
--> statement-breakpoint
CREATE INDEX `side_effects_occurred_at` ON `side_effects` (`occurred_at`);--> statement-breakpoint
CREATE INDEX `side_effects_local_date` ON `side_effects` (`local_date`,`occurred_at`);--> statement-breakpoint
CREATE INDEX `side_effects_kind` ON `side_effects` (`kind`);--> statement-breakpoint
CREATE TABLE `skipped_doses` (
	`id` text PRIMARY KEY NOT NULL,
	`medication_id` text NOT NULL,
	`custom_name` text,
	`form` text NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `skipped_doses_date` ON `skipped_doses` (`date`);--> statement-breakpoint
CREATE TABLE `supplies` (
	`id` text PRIMARY KEY NOT NULL,
	`medication_id` text NOT NULL,
	`custom_name` text,
	`form` text NOT NULL,
	`container` text NOT NULL,
	`dose_count` integer NOT NULL,
	`counted_from` integer NOT NULL,
	`opened_on` text,
	`expires_on` text,
	`refill_lead_days` integer,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `visit_questions` (
	`id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`created_at` integer NOT NULL
);
