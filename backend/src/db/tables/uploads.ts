import {JOB_STATUSES} from '@moonwake/contracts/jobStatus';
import {TRANSCRIPTION_ERROR_CODES} from '@moonwake/contracts/transcription';
import {UPLOAD_PURPOSES} from '@moonwake/contracts/upload';
import {isNotNull} from 'drizzle-orm';
import {
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import {users} from './users';

export const uploads = pgTable(
  'uploads',
  {
    storageKey: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    purpose: text({enum: UPLOAD_PURPOSES}).notNull(),
    contentType: text().notNull(),
    byteCount: integer().notNull(),
    /** Null while something references the upload. */
    unreferencedSince: timestamp({withTimezone: true}),
    createdAt: timestamp({withTimezone: true}).notNull().defaultNow(),
  },
  table => [
    index('uploads_user_index').on(table.userId),
    index('uploads_unreferenced_index')
      .on(table.unreferencedSince)
      .where(isNotNull(table.unreferencedSince)),
  ],
);

export const transcriptions = pgTable('transcriptions', {
  audioKey: text()
    .primaryKey()
    .references(() => uploads.storageKey, {onDelete: 'cascade'}),
  status: text({enum: JOB_STATUSES}).notNull(),
  language: text(),
  text: text(),
  error: text({enum: TRANSCRIPTION_ERROR_CODES}),
});

export type UploadRow = typeof uploads.$inferSelect;
