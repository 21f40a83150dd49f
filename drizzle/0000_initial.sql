CREATE TABLE `pose_tracks` (
	`video_id` text PRIMARY KEY NOT NULL,
	`analysed_at` text NOT NULL,
	`data` blob NOT NULL,
	FOREIGN KEY (`video_id`) REFERENCES `videos`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `progress_entries` (
	`session_id` text PRIMARY KEY NOT NULL,
	`reference_id` text NOT NULL,
	`mine_id` text NOT NULL,
	`score` integer NOT NULL,
	`whole_video_score` integer,
	`is_complete` integer NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`reference_id`) REFERENCES `videos`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`mine_id`) REFERENCES `videos`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `progress_entries_by_reference` ON `progress_entries` (`reference_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`reference_id` text NOT NULL,
	`mine_id` text NOT NULL,
	`lesson_id` text,
	`reference_name` text NOT NULL,
	`overall` integer NOT NULL,
	`parts` text NOT NULL,
	`whole_video_score` integer,
	`delay_ms` integer NOT NULL,
	`played_ms` integer NOT NULL,
	`offset_ms` integer NOT NULL,
	`is_mirrored` integer NOT NULL,
	`is_aligned` integer NOT NULL,
	`coverage_ratio` real NOT NULL,
	`worst_t_ms` integer,
	`worst_part` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`reference_id`) REFERENCES `videos`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`mine_id`) REFERENCES `videos`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `sessions_by_date` ON `sessions` (`created_at`);--> statement-breakpoint
CREATE INDEX `sessions_by_reference` ON `sessions` (`reference_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `sessions_by_mine` ON `sessions` (`mine_id`);--> statement-breakpoint
CREATE TABLE `video_pairs` (
	`reference_id` text NOT NULL,
	`mine_id` text NOT NULL,
	`expected_offset_ms` integer DEFAULT 0 NOT NULL,
	`section` text,
	`previous_section_score` integer,
	`manual_sync` text,
	PRIMARY KEY(`reference_id`, `mine_id`),
	FOREIGN KEY (`reference_id`) REFERENCES `videos`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`mine_id`) REFERENCES `videos`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `videos` (
	`id` text PRIMARY KEY NOT NULL,
	`source` text NOT NULL,
	`name` text,
	`relative_path` text,
	`asset_id` text,
	`duration_ms` integer NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`fps` real NOT NULL,
	`size_bytes` integer NOT NULL,
	`created_at` text NOT NULL
);
