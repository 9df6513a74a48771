import {expect, it} from 'vitest';

import {runTransaction} from '../src/db/transaction';
import {server, setUpTestServer} from './support/testServer';

setUpTestServer({hasWorker: false});

it('releases a connection that drops before BEGIN', async () => {
  const {database} = server.dependencies;
  const pool = database.$client;
  pool.once('acquire', client => client.connection.stream.destroy());

  await expect(runTransaction(database, async () => {})).rejects.toThrow(
    'begin',
  );

  expect(pool.totalCount).toBe(pool.idleCount);
});
