import {drizzle} from 'drizzle-orm/node-postgres';
import type {PgTransactionConfig} from 'drizzle-orm/pg-core';

import {COLUMN_CASING, type Database, type Transaction} from './database';

/**
 * Replaces `database.transaction`, which never releases its connection if BEGIN
 * fails. Each dropped connection could then shrink the pool permanently.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle({client, casing: COLUMN_CASING}).transaction(
      callback,
      config,
    );
  } finally {
    client.release();
  }
}
