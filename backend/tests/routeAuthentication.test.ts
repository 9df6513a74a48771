import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';

import {createApp} from '../src/app';
import {server, setUpTestServer} from './support/testServer';

const PUBLIC_URL_PATTERNS = [
  /^\/health$/,
  /^\/auth\/code\/(request|verify)$/,
  /^\/auth\/passkey\/assert\/(options|verify)$/,
  /^\/\.well-known\//,
  /^\/legal\//,
  /^\/billing\/apple\/notifications$/,
];

setUpTestServer({hasWorker: false});

it('returns 401 without a token on every route outside the public list', async () => {
  const routes = [];
  const app = await createApp(server.dependencies, async instance => {
    instance.addHook('onRoute', ({method, url}) => {
      routes.push(...[method].flat().map(name => ({method: name, url})));
    });
  });
  const protectedRoutes = routes.filter(
    ({url}) => !PUBLIC_URL_PATTERNS.some(pattern => pattern.test(url)),
  );

  const results = await Promise.all(
    protectedRoutes.map(async ({method, url}) => {
      const {statusCode} = await app.inject({
        method,
        url: url.replace(/:\w+/g, randomUUID()),
      });
      return {method, url, statusCode};
    }),
  );

  expect(results).toContainEqual({
    method: 'GET',
    url: '/feed',
    statusCode: 401,
  });
  expect(results.filter(({statusCode}) => statusCode !== 401)).toEqual([]);
});
