import {FRIENDSHIP_STATUSES} from '@moonwake/contracts/friends';
import {sql} from 'drizzle-orm';
import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import {dreams} from './dreams';
import {users} from './users';

export const friendships = pgTable(
  'friendships',
  {
    id: uuid().primaryKey().defaultRandom(),
    requesterId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    addresseeId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    status: text({enum: FRIENDSHIP_STATUSES}).notNull(),
    createdAt: timestamp({withTimezone: true}).notNull().defaultNow(),
  },
  table => [
    uniqueIndex('friendships_pair_unique').on(
      sql`least(requester_id, addressee_id)`,
      sql`greatest(requester_id, addressee_id)`,
    ),
    index('friendships_requester_index').on(
      table.requesterId,
      table.status,
      table.addresseeId,
    ),
    index('friendships_addressee_index').on(
      table.addresseeId,
      table.status,
      table.requesterId,
    ),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    createdAt: timestamp({withTimezone: true}).notNull().defaultNow(),
  },
  table => [
    primaryKey({columns: [table.blockerId, table.blockedId]}),
    index('blocks_blocked_index').on(table.blockedId, table.blockerId),
  ],
);

export const reactions = pgTable(
  'reactions',
  {
    dreamId: uuid()
      .notNull()
      .references(() => dreams.id, {onDelete: 'cascade'}),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    createdAt: timestamp({withTimezone: true}).notNull().defaultNow(),
  },
  table => [
    primaryKey({columns: [table.dreamId, table.userId]}),
    index('reactions_user_index').on(table.userId, table.dreamId),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    dreamId: uuid()
      .notNull()
      .references(() => dreams.id, {onDelete: 'cascade'}),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    reason: text().notNull(),
    status: text({enum: ['open', 'upheld', 'dismissed']})
      .notNull()
      .default('open'),
    createdAt: timestamp({withTimezone: true}).notNull().defaultNow(),
  },
  table => [
    unique('reports_reporter_unique').on(table.dreamId, table.reporterId),
    index('reports_reporter_index').on(table.reporterId, table.dreamId),
    index('reports_open_index')
      .on(table.dreamId)
      .where(sql`status = 'open'`),
  ],
);

/** Holds only the countries that reached the privacy threshold. */
export const countryThemeStats = pgTable('country_theme_stats', {
  country: text().notNull(),
  theme: text(),
  count: integer().notNull(),
  dreamCount: integer().notNull(),
  windowEnd: date().notNull(),
});

export type FriendshipRow = typeof friendships.$inferSelect;
