import type {DreamChanges} from '@moonwake/contracts/dream';
import type {DreamChangesQuery} from '@moonwake/contracts/dreamRequests';
import {and, eq, gt, lte, sql, type SQL} from 'drizzle-orm';

import type {Transaction} from '../../db/database';
import {definePreparedQuery, getOnlyRow} from '../../db/queries';
import {dreams, dreamTombstones, type DreamRow} from '../../db/tables/dreams';
import {users, type UserRow} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {
  DREAM_COLUMNS,
  serializeDream,
  type DreamWithMedia,
} from './serializeDream';

function isInSequenceRange(
  table: typeof dreams | typeof dreamTombstones,
): SQL | undefined {
  return and(
    eq(table.userId, sql.placeholder('userId')),
    gt(table.changeSequence, sql.placeholder('startSequence')),
    lte(table.changeSequence, sql.placeholder('endSequence')),
  );
}

const getChangedDreamsQuery = definePreparedQuery(database =>
  database
    .select(DREAM_COLUMNS)
    .from(dreams)
    .where(isInSequenceRange(dreams))
    .orderBy(dreams.changeSequence)
    .limit(sql.placeholder('limit'))
    .prepare('select_changed_dreams'),
);

const getTombstonesQuery = definePreparedQuery(database =>
  database
    .select()
    .from(dreamTombstones)
    .where(isInSequenceRange(dreamTombstones))
    .orderBy(dreamTombstones.changeSequence)
    .limit(sql.placeholder('limit'))
    .prepare('select_dream_tombstones'),
);

/** Returns the next `changeSequence`. `transaction` must hold the user lock. */
export async function allocateChangeSequence(
  transaction: Transaction,
  userId: string,
): Promise<number> {
  const {lastChangeSequence} = await transaction
    .update(users)
    .set({lastChangeSequence: sql`${users.lastChangeSequence} + 1`})
    .where(eq(users.id, userId))
    .returning({lastChangeSequence: users.lastChangeSequence})
    .then(getOnlyRow);
  return lastChangeSequence;
}

/**
 * Updates a dream so that the owner's devices pull it again. Call it without
 * `values` after changing its media. `transaction` must hold the owner's lock.
 */
export async function applyDreamChange(
  transaction: Transaction,
  dream: Pick<DreamRow, 'id' | 'userId'>,
  values: Partial<DreamRow> = {},
): Promise<DreamWithMedia> {
  return transaction
    .update(dreams)
    .set({
      ...values,
      changeSequence: await allocateChangeSequence(transaction, dream.userId),
    })
    .where(eq(dreams.id, dream.id))
    .returning(DREAM_COLUMNS)
    .then(getOnlyRow);
}

export async function listDreamChanges(
  {database}: Dependencies,
  user: UserRow,
  {cursor, limit}: DreamChangesQuery,
): Promise<DreamChanges> {
  // Every change up to `lastChangeSequence` has committed, so the two queries
  // agree without a shared snapshot. A later change is left for the next call.
  const parameters = {
    userId: user.id,
    startSequence: Number(cursor ?? 0),
    endSequence: user.lastChangeSequence,
    limit,
  };
  const [changedDreams, tombstones] = await Promise.all([
    getChangedDreamsQuery(database).execute(parameters),
    getTombstonesQuery(database).execute(parameters),
  ]);

  // The page ends where the first list that reached `limit` ends.
  const pageEndSequence = Math.min(
    changedDreams[limit - 1]?.changeSequence ?? user.lastChangeSequence,
    tombstones[limit - 1]?.changeSequence ?? user.lastChangeSequence,
  );
  const isInPage = (row: {changeSequence: number}): boolean =>
    row.changeSequence <= pageEndSequence;
  return {
    items: changedDreams.filter(isInPage).map(serializeDream),
    deletedIds: tombstones.filter(isInPage).map(({id}) => id),
    cursor: String(pageEndSequence),
    hasMore: pageEndSequence < user.lastChangeSequence,
  };
}
