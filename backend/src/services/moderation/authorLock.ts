import {eq} from 'drizzle-orm';

import type {Database, Transaction} from '../../db/database';
import {dreams, type DreamRow} from '../../db/tables/dreams';
import {createPostNotFoundError} from '../posts/posts';
import {withUserLock} from '../users/userLock';

/** Runs `callback` under the lock of the post's author. `callback` must check access. */
export async function withAuthorLock(
  database: Database,
  postId: string,
  callback: (
    transaction: Transaction,
    dream: Pick<DreamRow, 'id' | 'userId'>,
  ) => Promise<void>,
): Promise<void> {
  const [dream] = await database
    .select({id: dreams.id, userId: dreams.userId})
    .from(dreams)
    .where(eq(dreams.id, postId));
  if (!dream) {
    throw createPostNotFoundError(postId);
  }
  await withUserLock(database, dream.userId, transaction =>
    callback(transaction, dream),
  );
}
