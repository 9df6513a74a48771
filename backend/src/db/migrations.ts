import {fileURLToPath} from 'node:url';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {runMigrations} from 'graphile-worker';
import type {Logger} from 'pino';

import {createJobQueueLogger} from './jobQueueLogger';
import type {Database} from './database';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

export async function migrateDatabase(
  database: Database,
  logger: Logger,
): Promise<void> {
  await runMigrations({
    pgPool: database.$client,
    logger: createJobQueueLogger(logger),
  });
  await migrate(drizzle({client: database.$client}), {
    migrationsFolder: MIGRATIONS_DIRECTORY,
  });
}
