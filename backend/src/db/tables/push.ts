import {PLATFORMS} from '@moonwake/contracts/platforms';
import {boolean, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {sessions} from './auth';
import {users} from './users';

/** A token belongs to a session, so it is deleted when that session ends. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    sessionTokenHash: text()
      .notNull()
      .references(() => sessions.tokenHash, {onDelete: 'cascade'}),
    platform: text({enum: PLATFORMS}).notNull(),
    token: text().notNull().unique(),
  },
  table => [index('push_tokens_session_index').on(table.sessionTokenHash)],
);

export const notificationSettings = pgTable('notification_settings', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, {onDelete: 'cascade'}),
  isRecapReadyEnabled: boolean().notNull(),
  isFriendRequestEnabled: boolean().notNull(),
});
