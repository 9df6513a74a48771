import {TIERS} from '@moonwake/contracts/user';
import {
  bigint,
  boolean,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text(),
  country: text(),
  tier: text({enum: TIERS}).notNull().default('free'),
  tierExpiresAt: timestamp({withTimezone: true}),
  facePhotoKey: text(),
  faceConsentAt: timestamp({withTimezone: true}),
  isModerator: boolean().notNull().default(false),
  /** The last `changeSequence` assigned to one of this user's dreams. */
  lastChangeSequence: bigint({mode: 'number'}).notNull().default(0),
  termsAcceptedAt: timestamp({withTimezone: true}).notNull().defaultNow(),
  createdAt: timestamp({withTimezone: true}).notNull().defaultNow(),
  /** Set between the request to delete the account and its purge. */
  deletedAt: timestamp({withTimezone: true}),
});

export type UserRow = typeof users.$inferSelect;
