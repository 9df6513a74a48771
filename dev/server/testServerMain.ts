// Runs a test server for a parent process whose test runner cannot load the
// backend. It sends its URL to the parent and stops when the parent disconnects.
import {once} from 'node:events';

import {seedDatabase} from './seed/seedDatabase';
import {startTestServer} from './startTestServer';

const environment = JSON.parse(process.argv[2] ?? '{}') as Record<
  string,
  string
>;
const server = await startTestServer({environment});
if (environment.SEED_DATA === 'true') {
  await seedDatabase(server.dependencies);
}
process.send?.(server.url);

await once(process, 'disconnect');
await server.stop();
