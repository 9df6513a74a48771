import {JOB_STATUSES} from '@moonwake/contracts/jobStatus';
import {IMAGE_STYLES, MEDIA_KINDS} from '@moonwake/contracts/media';
import {sql} from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import {dreams} from './dreams';
import {users} from './users';

const IS_ACTIVE = sql`status in ('queued', 'running')`;

export const mediaItems = pgTable(
  'media_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    /** Null for a recap, which has a `month` instead. */
    dreamId: uuid().references(() => dreams.id, {onDelete: 'cascade'}),
    month: text(),
    /** A recap's story, one entry for each scene. */
    captions: jsonb().$type<string[]>(),
    kind: text({enum: MEDIA_KINDS}).notNull(),
    style: text({enum: IMAGE_STYLES}),
    status: text({enum: JOB_STATUSES}).notNull(),
    jobId: text(),
    error: text(),
    /** The text that passed the safety check. Null once the job has finished. */
    prompt: text(),
    /** The scene of a face image. That item may have been deleted since. */
    sourceMediaId: uuid(),
    /** The file columns are null until the item is ready. */
    storageKey: text().unique(),
    contentType: text(),
    byteCount: integer(),
    /** A JPEG. For a video it is the poster. */
    thumbnailKey: text(),
    thumbnailByteCount: integer(),
    createdAt: timestamp({withTimezone: true}).notNull().defaultNow(),
  },
  table => [
    index('media_items_dream_index').on(table.dreamId),
    index('media_items_active_index').on(table.userId).where(IS_ACTIVE),
    unique('media_items_recap_unique').on(table.userId, table.month),
  ],
);

export const analyses = pgTable(
  'analyses',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    dreamId: uuid().references(() => dreams.id, {onDelete: 'cascade'}),
    scope: text({enum: ['dream', 'history']}).notNull(),
    status: text({enum: JOB_STATUSES}).notNull(),
    error: text(),
    /** The text that passed the safety check. Null once the job has finished. */
    prompt: text(),
    symbols: jsonb()
      .$type<{name: string; meaning: string}[]>()
      .notNull()
      .default([]),
    emotions: jsonb().$type<string[]>().notNull().default([]),
    summary: text().notNull().default(''),
    createdAt: timestamp({withTimezone: true}).notNull().defaultNow(),
  },
  table => [
    index('analyses_user_index').on(table.userId),
    index('analyses_dream_index').on(table.dreamId),
    index('analyses_active_index').on(table.userId).where(IS_ACTIVE),
  ],
);

export const usageMonths = pgTable(
  'usage_months',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    /** `YYYY-MM` in UTC. */
    month: text().notNull(),
    images: integer().notNull().default(0),
    videos: integer().notNull().default(0),
    coach: integer().notNull().default(0),
    faces: integer().notNull().default(0),
  },
  table => [primaryKey({columns: [table.userId, table.month]})],
);

export type MediaItemRow = typeof mediaItems.$inferSelect;
export type AnalysisRow = typeof analyses.$inferSelect;
