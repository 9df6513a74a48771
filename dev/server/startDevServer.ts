import cors from '@fastify/cors';
import {createApp} from '@moonwake/backend/app';
import type {Config} from '@moonwake/backend/config';
import {migrateDatabase} from '@moonwake/backend/db/migrations';
import type {Dependencies} from '@moonwake/backend/dependencies';
import {startWorker} from '@moonwake/backend/jobs/startWorker';
import type {App} from '@moonwake/backend/routes/types';

import {createDatabaseIfAbsent} from './databaseAdmin';
import {createDevDependencies} from './devDependencies';
import {registerDevRoutes} from './devRoutes';
import type {Fakes} from './fakes/createFakes';

/** The browser preview is served from another port of this machine. */
const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export type DevServer = {
  app: App;
  url: string;
  dependencies: Dependencies;
  fakes: Fakes;
  stop: () => Promise<void>;
};

export async function startDevServer(
  config: Config,
  fakes: Fakes,
  {hasWorker = true} = {},
): Promise<DevServer> {
  await createDatabaseIfAbsent(config.DATABASE_URL);
  const dependencies = createDevDependencies(config, fakes);
  await migrateDatabase(dependencies.database, dependencies.logger);

  const app = await createApp(dependencies, async rootScope => {
    await rootScope.register(cors, {
      origin: PREVIEW_ORIGIN,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 3600,
    });
    registerDevRoutes(rootScope, dependencies, fakes);
  });
  const address = await app.listen({host: config.HOST, port: config.PORT});
  const worker = hasWorker ? startWorker(dependencies) : null;

  return {
    app,
    url: `http://127.0.0.1:${new URL(address).port}`,
    dependencies,
    fakes,
    async stop() {
      await app.close();
      await worker?.stop();
      await dependencies.database.$client.end();
    },
  };
}
