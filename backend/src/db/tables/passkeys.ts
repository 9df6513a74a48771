import {
  bigint,
  index,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import {users} from './users';

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    credentialId: text().notNull().unique('passkeys_credential_unique'),
    /** A COSE key in base64url. */
    publicKey: text().notNull(),
    signatureCount: bigint({mode: 'number'}).notNull(),
    createdAt: timestamp({withTimezone: true}).notNull(),
    lastUsedAt: timestamp({withTimezone: true}),
  },
  table => [index('passkeys_user_index').on(table.userId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  challengeHash: text().primaryKey(),
  /** The user who is registering a passkey. Null for a sign-in. */
  userId: uuid().references(() => users.id, {onDelete: 'cascade'}),
  expiresAt: timestamp({withTimezone: true}).notNull(),
});

export type PasskeyRow = typeof passkeys.$inferSelect;
