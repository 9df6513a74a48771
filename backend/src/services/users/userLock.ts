import {eq} from 'drizzle-orm';

import type {Database, Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import {users} from '../../db/tables/users';

/**
 * Runs `callback` in a transaction that holds the user's row lock. Every write
 * to a user's dreams takes this lock first, so those writes commit in
 * `changeSequence` order and cannot deadlock with each other.
 */
export function withUserLock<Result>(
  database: Database,
  userId: string,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async transaction => {
    await transaction
      .select({id: users.id})
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    return callback(transaction);
  });
}
