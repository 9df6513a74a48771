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

function isAfterStartSequence(
  table: typeof dreams | typeof dreamTombstones,
): SQL | undefined {
  return and(
    eq(table.userId, sql.placeholder('userId')),
    gt(table.changeSequence, sql.placeholder('startSequence')),
  );
}

const getChangedDreamsQuery = definePreparedQuery(database =>
  database
    .select(DREAM_COLUMNS)
    .from(dreams)
    .where(isAfterStartSequence(dreams))
    .orderBy(dreams.changeSequence)
    .limit(sql.placeholder('limit'))
    .prepare('select_changed_dreams'),
);

const getTombstonesQuery = definePreparedQuery(database =>
  database
    .select()
    .from(dreamTombstones)
    .where(
      and(
        isAfterStartSequence(dreamTombstones),
        lte(dreamTombstones.changeSequence, sql.placeholder('endSequence')),
      ),
    )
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
  const parameters = {
    userId: user.id,
    startSequence: Number(cursor ?? 0),
    limit,
  };
  // This query has no upper bound: a job may have moved a dream past
  // `lastChangeSequence` since `user` was read, and it must still be listed.
  const changedDreams =
    await getChangedDreamsQuery(database).execute(parameters);
  // Changes commit in sequence order, so every tombstone up to here is visible.
  const endSequence = Math.max(
    user.lastChangeSequence,
    changedDreams.at(-1)?.changeSequence ?? 0,
  );
  const tombstones = await getTombstonesQuery(database).execute({
    ...parameters,
    endSequence,
  });

  // The page ends where the first list that reached `limit` ends.
  const pageEndSequence = Math.min(
    changedDreams[limit - 1]?.changeSequence ?? endSequence,
    tombstones[limit - 1]?.changeSequence ?? endSequence,
  );
  const isInPage = (row: {changeSequence: number}): boolean =>
    row.changeSequence <= pageEndSequence;
  return {
    items: changedDreams.filter(isInPage).map(serializeDream),
    deletedIds: tombstones.filter(isInPage).map(({id}) => id),
    cursor: String(pageEndSequence),
    hasMore: pageEndSequence < endSequence,
  };
}
