import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import {Pool} from 'pg';
import type {Logger} from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

export const COLUMN_CASING = 'snake_case';

/** `transaction` is omitted in favour of `runTransaction`. */
export type Database = Omit<NodePgDatabase, 'transaction'> & {$client: Pool};
export type Transaction = Parameters<
  Parameters<NodePgDatabase['transaction']>[0]
>[0];
export type QueryExecutor = Database | Transaction;

export function createDatabase(
  options: {url: string; poolSize: number},
  logger: Logger,
): Database {
  const pool = new Pool({
    connectionString: options.url,
    max: options.poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners, a dropped connection terminates the process.
  const logConnectionError = (error: Error): void => {
    logger.warn({err: error}, 'Database connection failed');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return drizzle({client: pool, casing: COLUMN_CASING});
}
