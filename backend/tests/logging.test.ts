import {beforeEach, expect, it} from 'vitest';

import {createApp} from '../src/app';
import {createLogger} from '../src/logger';
import {createDreamRequest, createTestUser} from './support/factories';
import {queryRows, server, setUpTestServer} from './support/testServer';

setUpTestServer({hasWorker: false});

let app;
let log: string;
let headers;

beforeEach(async () => {
  log = '';
  app = await createApp({
    ...server.dependencies,
    logger: createLogger('debug', {write: line => (log += line)}),
  });
  headers = {authorization: `Bearer ${(await createTestUser()).token}`};
});

it('logs the route without its query or token', async () => {
  await app.inject({url: '/me?query=lighthouse', headers});

  expect(log).toContain('"route":"/me"');
  expect(log).not.toContain('lighthouse');
  expect(log).not.toContain(headers.authorization.slice(-20));
});

it('logs a failed query without the dream text', async () => {
  await queryRows(
    `alter table dreams add constraint always_fails check (false) not valid`,
  );

  await app.inject({
    method: 'POST',
    url: '/dreams',
    headers,
    payload: createDreamRequest({body: 'A secret lighthouse'}),
  });

  expect(log).toContain('always_fails');
  expect(log).not.toContain('lighthouse');
});
