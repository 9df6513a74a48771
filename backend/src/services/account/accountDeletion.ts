import {eq, isNotNull} from 'drizzle-orm';

import type {Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import {enqueueJob} from '../../db/jobQueue';
import {sessions} from '../../db/tables/auth';
import {purchases} from '../../db/tables/billing';
import {mediaItems} from '../../db/tables/generation';
import {passkeys} from '../../db/tables/passkeys';
import {uploads} from '../../db/tables/uploads';
import {users} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {withUserLock} from '../users/userLock';

/** Hides the account and ends all access to it. A job purges its rows and files. */
export function deleteAccount(
  {database, getCurrentTime}: Dependencies,
  userId: string,
): Promise<void> {
  return withUserLock(database, userId, async transaction => {
    // Releases the address and the purchases, which a new account can then use.
    await transaction
      .update(users)
      .set({deletedAt: getCurrentTime(), email: `deleted:${userId}`})
      .where(eq(users.id, userId));
    await transaction
      .update(purchases)
      .set({userId: null})
      .where(eq(purchases.userId, userId));
    await transaction.delete(sessions).where(eq(sessions.userId, userId));
    await transaction.delete(passkeys).where(eq(passkeys.userId, userId));
    await enqueueJob(transaction, 'purge-deleted-data', {});
  });
}

async function listStorageKeys(
  transaction: Transaction,
  userId: string,
): Promise<string[]> {
  const uploadRows = await transaction
    .select()
    .from(uploads)
    .where(eq(uploads.userId, userId));
  const mediaRows = await transaction
    .select()
    .from(mediaItems)
    .where(eq(mediaItems.userId, userId));
  return [
    ...uploadRows.map(row => row.storageKey),
    ...mediaRows.flatMap(row => [row.storageKey, row.thumbnailKey]),
  ].filter(key => key !== null);
}

function purgeAccount(
  {database, fileStorage}: Dependencies,
  userId: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    // Unlike `withUserLock`, this lock also waits for an upload in progress.
    await transaction
      .select({id: users.id})
      .from(users)
      .where(eq(users.id, userId))
      .for('update');
    // Files are deleted first: after a failure, the rows still list those that remain.
    for (const storageKey of await listStorageKeys(transaction, userId)) {
      await fileStorage.deleteFile(storageKey);
    }
    // Foreign keys cascade to every other table.
    await transaction.delete(users).where(eq(users.id, userId));
  });
}

export async function purgeDeletedAccounts(
  dependencies: Dependencies,
): Promise<void> {
  const deletedUsers = await dependencies.database
    .select({id: users.id})
    .from(users)
    .where(isNotNull(users.deletedAt));
  for (const {id} of deletedUsers) {
    // One failure must not delay the other accounts. The next run retries it.
    await purgeAccount(dependencies, id).catch((error: unknown) => {
      dependencies.logger.error(
        {err: error, userId: id},
        'Purging an account failed',
      );
    });
  }
}
