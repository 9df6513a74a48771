import {expect, it} from 'vitest';

import {createTestUser} from './support/factories';
import {
  createErrorMatcher,
  sendRequest,
  setUpTestServer,
} from './support/testServer';

setUpTestServer({hasWorker: false});

async function updateProfile(fields: object) {
  return sendRequest(await createTestUser(), 'PATCH', '/me', fields);
}

it('stores the normalized display name and country', async () => {
  const response = await updateProfile({
    displayName: '  night   owl ',
    country: 'de',
  });

  expect(response.body).toMatchObject({
    displayName: 'night owl',
    country: 'DE',
  });
});

it.each([
  ['displayName', 'a'],
  ['displayName', 'a'.repeat(31)],
  ['country', 'ZZ'],
])('refuses %s=%j', async (field, value) => {
  expect(await updateProfile({[field]: value})).toMatchObject(
    createErrorMatcher(400, 'validation_failed', {field}),
  );
});

it('ignores fields that only the server sets', async () => {
  const response = await updateProfile({tier: 'ultra', isModerator: true});

  expect(response.body).toMatchObject({tier: 'free', isModerator: false});
});
