import {createApp} from './app';
import {parseConfig} from './config';
import {createProductionDependencies} from './productionDependencies';
import {waitForShutdownSignal} from './shutdown';

const IDLE_CHECK_INTERVAL_MS = 250;

const config = parseConfig(process.env);
const dependencies = createProductionDependencies(config);
const app = await createApp(dependencies);
await app.listen({host: config.HOST, port: config.PORT});

await waitForShutdownSignal();
// Otherwise a connection that is busy now would delay the exit by its keep-alive timeout.
setInterval(
  () => app.server.closeIdleConnections(),
  IDLE_CHECK_INTERVAL_MS,
).unref();
await app.close();
await dependencies.database.$client.end();
dependencies.logger.info('API stopped');
