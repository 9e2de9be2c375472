CREATE TABLE `cookTimers` (
	`recipeId` text NOT NULL,
	`servings` real NOT NULL,
	`proteinBoost_g` integer NOT NULL,
	`step` integer NOT NULL,
	`mealTime` text,
	`endsAt` integer NOT NULL,
	`pausedAt` integer,
	PRIMARY KEY(`recipeId`, `step`)
);
--> statement-breakpoint
CREATE TABLE `favorites` (
	`recipeId` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pantryItems` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`canonicalKey` text,
	`qty` real NOT NULL,
	`unit` text NOT NULL,
	`barcode` text,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `planSlots` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`date` text NOT NULL,
	`meal` text NOT NULL,
	`recipeId` text NOT NULL,
	`servings` real NOT NULL,
	`proteinBoost_g` integer NOT NULL,
	`takenFromPantry` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `planSlotsByDateAndMeal` ON `planSlots` (`date`,`meal`);--> statement-breakpoint
CREATE TABLE `shoppingItems` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`canonicalKey` text,
	`qty` real NOT NULL,
	`unit` text NOT NULL,
	`aisle` text NOT NULL,
	`checked` integer DEFAULT false NOT NULL,
	`source` text NOT NULL,
	`missingByRecipe` text DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `logEntries` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`type` text NOT NULL,
	`at` text NOT NULL,
	`date` text NOT NULL,
	`time` text NOT NULL,
	`value` real,
	`unit` text,
	`text` text,
	`quality` integer
);
--> statement-breakpoint
CREATE INDEX `logEntriesByTypeAndDate` ON `logEntries` (`type`,`date`,`time`);--> statement-breakpoint
CREATE TABLE `journalEntries` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`gratitude` text,
	`reflection` text,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `journalEntriesByDate` ON `journalEntries` (`date`);--> statement-breakpoint
CREATE TABLE `labResults` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`test` text NOT NULL,
	`value` real NOT NULL,
	`unit` text NOT NULL,
	`refLow` real,
	`refHigh` real,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `habitChecks` (
	`habitId` integer NOT NULL,
	`date` text NOT NULL,
	PRIMARY KEY(`habitId`, `date`),
	FOREIGN KEY (`habitId`) REFERENCES `habits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `habitChecksByDate` ON `habitChecks` (`date`);--> statement-breakpoint
CREATE TABLE `habits` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`reminderTime` text NOT NULL,
	`days` text NOT NULL,
	`createdAt` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pastHabitSchedules` (
	`habitId` integer NOT NULL,
	`days` text NOT NULL,
	`lastDate` text NOT NULL,
	PRIMARY KEY(`habitId`, `lastDate`),
	FOREIGN KEY (`habitId`) REFERENCES `habits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `supplementDoses` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`supplementId` integer NOT NULL,
	`date` text NOT NULL,
	`takenAt` text NOT NULL,
	FOREIGN KEY (`supplementId`) REFERENCES `supplements`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `supplementDosesByDate` ON `supplementDoses` (`date`,`supplementId`);--> statement-breakpoint
CREATE TABLE `supplements` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`dose` text NOT NULL,
	`days` text NOT NULL,
	`time` text NOT NULL,
	`nutrients` text NOT NULL,
	`photoUri` text
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`lang` text NOT NULL,
	`phase` integer NOT NULL,
	`units` text NOT NULL,
	`waterGoal_ml` integer DEFAULT 2000 NOT NULL,
	`glucoseUnit` text DEFAULT 'mg/dL' NOT NULL,
	`remindersOn` integer DEFAULT true NOT NULL,
	`voiceLang` text,
	`disclaimerAcceptedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `workoutLogs` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`sessionId` text NOT NULL,
	`completedAt` text NOT NULL,
	`date` text NOT NULL,
	`durationSec` integer NOT NULL
);
