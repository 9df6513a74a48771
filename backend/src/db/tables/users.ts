import {TIERS} from '@moonwake/contracts/user';
import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    displayName: text(),
    /** `foldText(displayName)`. */
    searchName: text(),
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
  },
  table => [
    index('users_name_prefix_index').on(sql`search_name collate "C"`),
    index('users_name_trigram_index').using(
      'gin',
      table.searchName.op('gin_trgm_ops'),
    ),
  ],
);

export type UserRow = typeof users.$inferSelect;
