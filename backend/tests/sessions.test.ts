import {addDays} from 'date-fns/addDays';
import {expect, it} from 'vitest';

import {createTestUser} from './support/factories';
import {
  createErrorMatcher,
  queryRows,
  sendRequest,
  setServerTime,
  setUpTestServer,
} from './support/testServer';

const UNAUTHENTICATED = createErrorMatcher(401, 'unauthenticated');

setUpTestServer({hasWorker: false});

it.each([null, {token: 'unknown'}])(
  'returns 401 for the credentials %j',
  async user => {
    expect(await sendRequest(user, 'GET', '/me')).toMatchObject(
      UNAUTHENTICATED,
    );
  },
);

it('does not store the token', async () => {
  const user = await createTestUser();

  expect(
    JSON.stringify(await queryRows('select * from sessions')),
  ).not.toContain(user.token);
});

it('refuses a revoked token', async () => {
  const user = await createTestUser();

  await sendRequest(user, 'DELETE', '/auth/session');

  expect(await sendRequest(user, 'GET', '/me')).toMatchObject(UNAUTHENTICATED);
});

it('keeps other sessions when one is revoked', async () => {
  const firstSession = await createTestUser();
  const secondSession = await createTestUser(firstSession.email);

  await sendRequest(firstSession, 'DELETE', '/auth/session');

  expect((await sendRequest(secondSession, 'GET', '/me')).status).toBe(200);
});

it('refuses a token that was unused for more than 180 days', async () => {
  const user = await createTestUser();
  setServerTime(addDays(new Date(), 181));

  expect(await sendRequest(user, 'GET', '/me')).toMatchObject(UNAUTHENTICATED);
});

it('extends a session when it is used', async () => {
  const user = await createTestUser();
  setServerTime(addDays(new Date(), 100));
  await sendRequest(user, 'GET', '/me');
  setServerTime(addDays(new Date(), 200));

  expect((await sendRequest(user, 'GET', '/me')).status).toBe(200);
});
