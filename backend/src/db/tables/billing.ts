import {PLAN_IDS} from '@moonwake/contracts/billing';
import {PLATFORMS} from '@moonwake/contracts/platforms';
import {
  boolean,
  index,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import {users} from './users';

/** The newest `VerifiedPurchase` for each id. That type describes the columns. */
export const purchases = pgTable(
  'purchases',
  {
    id: text().primaryKey(),
    /** A row outlives its user, so that a new account cannot reuse a refunded receipt. */
    userId: uuid().references(() => users.id, {onDelete: 'set null'}),
    subscriptionId: text().notNull(),
    replacedId: text(),
    platform: text({enum: PLATFORMS}).notNull(),
    planId: text({enum: PLAN_IDS}).notNull(),
    hasAccess: boolean().notNull(),
    isAcknowledgementDue: boolean().notNull(),
    purchasedAt: timestamp({withTimezone: true}).notNull(),
    expiresAt: timestamp({withTimezone: true}).notNull(),
    graceEndsAt: timestamp({withTimezone: true}),
    reportedAt: timestamp({withTimezone: true}).notNull(),
  },
  table => [
    index('purchases_user_index').on(table.userId),
    index('purchases_subscription_index').on(table.subscriptionId),
    index('purchases_replaced_index').on(table.replacedId),
  ],
);

export type PurchaseRow = typeof purchases.$inferSelect;
