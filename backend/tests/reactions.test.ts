import {beforeEach, expect, it} from 'vitest';

import {createTestUser} from './support/factories';
import {createTestPost, getPost} from './support/social';
import {queryRows, sendRequest, setUpTestServer} from './support/testServer';

setUpTestServer({hasWorker: false});

let author, viewer, post;

beforeEach(async () => {
  author = await createTestUser();
  viewer = await createTestUser();
  post = await createTestPost(author);
});

function sendReaction(user, method: string) {
  return sendRequest(user, method, `/posts/${post.id}/reaction`);
}

it('counts concurrent reactions of one user once', async () => {
  await Promise.all([1, 2, 3].map(() => sendReaction(viewer, 'PUT')));

  expect((await getPost(viewer, post)).body).toMatchObject({
    reactionCount: 1,
    hasReacted: true,
  });
});

it("removes only the caller's reaction", async () => {
  await sendReaction(author, 'PUT');
  await sendReaction(viewer, 'PUT');

  expect((await sendReaction(viewer, 'DELETE')).body).toEqual({
    reactionCount: 1,
    hasReacted: false,
  });
});

it('stops counting the reaction of a purged account', async () => {
  await sendReaction(viewer, 'PUT');

  await queryRows('delete from users where id = $1', [viewer.id]);

  expect((await getPost(author, post)).body.reactionCount).toBe(0);
});
