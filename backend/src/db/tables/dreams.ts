import {
  INPUT_MODES,
  VISIBILITIES,
  type DreamRecording,
} from '@moonwake/contracts/dream';
import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import {users} from './users';

export const dreams = pgTable(
  'dreams',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    title: text(),
    body: text().notNull(),
    dreamDate: date().notNull(),
    mood: smallint(),
    sleepQuality: smallint(),
    vividness: smallint(),
    intensity: smallint(),
    tags: jsonb().$type<string[]>().notNull().default([]),
    themes: jsonb().$type<string[]>().notNull().default([]),
    visibility: text({enum: VISIBILITIES}).notNull().default('private'),
    inputMode: text({enum: INPUT_MODES}).notNull(),
    recordings: jsonb().$type<DreamRecording[]>().notNull().default([]),
    hidden: boolean().notNull().default(false),
    /** Set from the automatic hiding until a moderator's decision. */
    autoHiddenAt: timestamp({withTimezone: true}),
    /** In milliseconds, so that a feed cursor holds the exact value. */
    publishedAt: timestamp({withTimezone: true, precision: 3}),
    hasBeenPublic: boolean().notNull().default(false),
    revision: integer().notNull().default(1),
    changeSequence: bigint({mode: 'number'}).notNull(),
    createdAt: timestamp({withTimezone: true}).notNull().defaultNow(),
    updatedAt: timestamp({withTimezone: true}).notNull().defaultNow(),
  },
  table => [
    index('dreams_changes_index').on(table.userId, table.changeSequence),
    index('dreams_world_feed_index')
      .on(table.publishedAt, table.id)
      .where(sql`visibility = 'public' and not hidden`),
    index('dreams_friends_feed_index')
      .on(table.userId, table.publishedAt, table.id)
      .where(sql`visibility <> 'private' and not hidden`),
    index('dreams_auto_hidden_index')
      .on(table.id)
      .where(sql`auto_hidden_at is not null`),
  ],
);

/** Never expires, so a device that was offline for any time sees the deletion. */
export const dreamTombstones = pgTable(
  'dream_tombstones',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    changeSequence: bigint({mode: 'number'}).notNull(),
  },
  table => [
    index('dream_tombstones_changes_index').on(
      table.userId,
      table.changeSequence,
    ),
  ],
);

export type DreamRow = typeof dreams.$inferSelect;
