import {
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import {dreams} from './dreams';
import {users} from './users';

export const friendships = pgTable('friendships', {
  id: uuid().primaryKey().defaultRandom(),
  requesterId: uuid()
    .notNull()
    .references(() => users.id, {onDelete: 'cascade'}),
  addresseeId: uuid()
    .notNull()
    .references(() => users.id, {onDelete: 'cascade'}),
  status: text({enum: ['pending', 'accepted']}).notNull(),
  createdAt: timestamp({withTimezone: true}).notNull().defaultNow(),
});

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
  table => [primaryKey({columns: [table.blockerId, table.blockedId]})],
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
  table => [primaryKey({columns: [table.dreamId, table.userId]})],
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
  ],
);
