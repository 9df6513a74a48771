import {expect, it} from 'vitest';

import {createApp} from '../src/app';
import {createDreamRequest, createTestUser} from './support/factories';
import {
  createErrorMatcher,
  sendRequest,
  server,
  setUpTestServer,
} from './support/testServer';

setUpTestServer({
  hasWorker: false,
  environment: {OPERATOR_NAME: 'Moon & <b>Tide</b>'},
});

it('reports health without a token', async () => {
  expect((await sendRequest(null, 'GET', '/health')).status).toBe(200);
});

it.each(['/legal/terms', '/legal/privacy'])(
  'serves %s with the operator name as text',
  async path => {
    const response = await sendRequest(null, 'GET', path);

    expect(response.body.toString()).toContain(
      'Moon &amp; &lt;b&gt;Tide&lt;/b&gt;',
    );
  },
);

it('returns 404 for an unknown route', async () => {
  expect(await sendRequest(null, 'GET', '/unknown')).toMatchObject(
    createErrorMatcher(404, 'not_found'),
  );
});

it('returns 400 for malformed JSON', async () => {
  const response = await sendRequest(
    await createTestUser(),
    'POST',
    '/dreams',
    '{"id":',
    {'content-type': 'application/json'},
  );

  expect(response).toMatchObject(createErrorMatcher(400, 'validation_failed'));
});

it('returns 413 for a JSON body over 100 KB', async () => {
  const request = createDreamRequest({body: 'a'.repeat(110_000)});

  const response = await sendRequest(
    await createTestUser(),
    'POST',
    '/dreams',
    request,
  );

  expect(response).toMatchObject(createErrorMatcher(413, 'payload_too_large'));
});

it('has no dev controls in the production app', async () => {
  const productionApp = await createApp(server.dependencies);

  expect(productionApp.printRoutes({commonPrefix: false})).not.toContain(
    '/dev/',
  );
});
