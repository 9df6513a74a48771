import {expect, it} from 'vitest';

import {createTestDream, createTestUser} from './support/factories';
import {
  createErrorMatcher,
  sendRequest,
  server,
  setUpTestServer,
} from './support/testServer';

const RATE_LIMITED = createErrorMatcher(429, 'rate_limited');

setUpTestServer({
  hasWorker: false,
  environment: {
    RATE_LIMIT_FRIEND_REQUESTS_PER_USER: '1',
    RATE_LIMIT_GENERATIONS_PER_USER: '1',
  },
});

it('limits friend requests', async () => {
  const user = await createTestUser();
  const requestFriendship = async () =>
    sendRequest(user, 'POST', '/friendships', {
      addresseeId: (await createTestUser()).id,
    });
  await requestFriendship();

  expect(await requestFriendship()).toMatchObject(RATE_LIMITED);
});

it('limits generation requests that the safety check refuses', async () => {
  const user = await createTestUser();
  const {id} = await createTestDream(user);
  const requestImage = () =>
    sendRequest(user, 'POST', `/dreams/${id}/media`, {kind: 'image'});
  server.fakes.safety.setMode('refuse');
  await requestImage();

  expect(await requestImage()).toMatchObject(RATE_LIMITED);
});
