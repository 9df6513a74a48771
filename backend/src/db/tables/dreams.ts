import {
  INPUT_MODES,
  VISIBILITIES,
  type DreamRecording,
} from '@moonwake/contracts/dream';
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
    revision: integer().notNull().default(1),
    changeSequence: bigint({mode: 'number'}).notNull(),
    createdAt: timestamp({withTimezone: true}).notNull().defaultNow(),
    updatedAt: timestamp({withTimezone: true}).notNull().defaultNow(),
  },
  table => [
    index('dreams_changes_index').on(table.userId, table.changeSequence),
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
