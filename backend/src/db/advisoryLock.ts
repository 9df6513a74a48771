import {sql} from 'drizzle-orm';

import type {Database, Transaction} from './database';
import {runTransaction} from './transaction';

/** Runs `callback` in a transaction, after every earlier one with the same `lockName` has ended. */
export function withAdvisoryLock<Result>(
  database: Database,
  lockName: string,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async transaction => {
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`,
    );
    return callback(transaction);
  });
}
