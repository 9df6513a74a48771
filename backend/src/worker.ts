import {parseConfig} from './config';
import {startWorker} from './jobs/startWorker';
import {createProductionDependencies} from './productionDependencies';
import {waitForShutdownSignal} from './shutdown';

const dependencies = createProductionDependencies(parseConfig(process.env));
const worker = startWorker(dependencies);
dependencies.logger.info('Worker started');

await waitForShutdownSignal();
await worker.stop();
await dependencies.database.$client.end();
dependencies.logger.info('Worker stopped');
