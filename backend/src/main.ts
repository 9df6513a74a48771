import {createApp} from './app';
import {parseConfig} from './config';
import {createProductionDependencies} from './productionDependencies';
import {waitForShutdownSignal} from './shutdown';

const config = parseConfig(process.env);
const dependencies = createProductionDependencies(config);
const app = await createApp(dependencies);
await app.listen({host: config.HOST, port: config.PORT});

await waitForShutdownSignal();
await app.close();
await dependencies.database.$client.end();
dependencies.logger.info('API stopped');
