import {parseConfig} from './config';
import {migrateDatabase} from './db/migrations';
import {createProductionDependencies} from './productionDependencies';

const {database, logger} = createProductionDependencies(
  parseConfig(process.env),
);
await migrateDatabase(database, logger);
await database.$client.end();
logger.info('Database is up to date');
