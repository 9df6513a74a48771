import {randomBytes} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {parseConfig, type Environment} from '@moonwake/backend/config';

import {dropDatabase, replaceDatabaseName} from './databaseAdmin';
import {DEV_ENVIRONMENT, readDevConfig} from './devConfig';
import {createFakes} from './fakes/createFakes';
import {startDevServer, type DevServer} from './startDevServer';

export type TestServer = DevServer & {
  /** Lets a child process use the same database and storage directory. */
  environment: Environment;
};

export type TestServerOptions = {
  environment?: Environment;
  hasWorker?: boolean;
};

/** Starts the dev server on a temporary database, which `stop` drops. */
export async function startTestServer(
  options: TestServerOptions = {},
): Promise<TestServer> {
  const name = `moonwake_test_${randomBytes(6).toString('hex')}`;
  const environment = {
    ...DEV_ENVIRONMENT,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: process.env.TEST_LOG_LEVEL ?? 'silent',
    ...options.environment,
    DATABASE_URL: replaceDatabaseName(readDevConfig().DATABASE_URL, name),
    STORAGE_DIRECTORY: path.join(tmpdir(), name),
  };
  const server = await startDevServer(
    parseConfig(environment),
    createFakes({delayMs: 0}),
    options,
  );
  return {
    ...server,
    environment,
    async stop() {
      server.app.server.closeAllConnections();
      await server.stop();
      await dropDatabase(environment.DATABASE_URL);
      await rm(environment.STORAGE_DIRECTORY, {recursive: true, force: true});
    },
  };
}
