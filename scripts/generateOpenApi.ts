import {writeFile} from 'node:fs/promises';

import {createApp} from '../backend/src/app';
import {parseConfig} from '../backend/src/config';
import {createProductionDependencies} from '../backend/src/productionDependencies';
import {DEV_ENVIRONMENT} from '../dev/server/devConfig';

// Building the routes opens no connection, so the settings need only be valid.
const app = await createApp(
  createProductionDependencies(parseConfig(DEV_ENVIRONMENT)),
);
await app.ready();
await writeFile(
  new URL('../docs/openapi.generated.json', import.meta.url),
  `${JSON.stringify(app.swagger(), null, 2)}\n`,
);
