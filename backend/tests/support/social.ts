import {expect} from 'vitest';

import {configureTestUser, createTestDream, createTestUser} from './factories';
import {queryRows, sendRequest} from './testServer';

export async function createNamedUser(displayName: string, country = 'DE') {
  const user = await createTestUser();
  const {body} = await sendRequest(user, 'PATCH', '/me', {
    displayName,
    country,
  });
  return {...user, ...body};
}

export async function createModerator() {
  return configureTestUser(await createTestUser(), {isModerator: true});
}

export function setVisibility(
  user,
  dream,
  visibility: string,
  baseRevision?: number,
) {
  return sendRequest(user, 'PUT', `/dreams/${dream.id}/visibility`, {
    visibility,
    baseRevision,
  });
}

/** Returns the shared Dream. */
export async function createTestPost(user, visibility = 'public', fields = {}) {
  const response = await setVisibility(
    user,
    await createTestDream(user, fields),
    visibility,
  );
  expect(response.status).toBe(200);
  return response.body;
}

export function createTestPosts(user, postCount: number) {
  return Promise.all(
    Array.from({length: postCount}, () => createTestPost(user)),
  );
}

export function getPost(user, post) {
  return sendRequest(user, 'GET', `/posts/${post.id}`);
}

export async function listItems(user, url: string) {
  const response = await sendRequest(user, 'GET', url);
  expect(response.status).toBe(200);
  return response.body.items;
}

export async function listItemIds(user, url: string) {
  return (await listItems(user, url)).map(({id}) => id);
}

export function requestFriendship(requester, addressee) {
  return sendRequest(requester, 'POST', '/friendships', {
    addresseeId: addressee.id,
  });
}

export async function createFriendship(requester, addressee) {
  const {body} = await requestFriendship(requester, addressee);
  const response = await sendRequest(
    addressee,
    'POST',
    `/friendships/${body.id}/accept`,
  );
  expect(response.status).toBe(200);
  return response.body;
}

export function blockUser(blocker, blockedUser) {
  return sendRequest(blocker, 'PUT', `/blocks/${blockedUser.id}`);
}

export function reportPost(user, post, reason = 'Spam') {
  return sendRequest(user, 'POST', `/posts/${post.id}/reports`, {reason});
}

/** Reports `post` concurrently as new users, and returns them. */
export async function createReports(post, reportCount: number) {
  const reporters = await Promise.all(
    Array.from({length: reportCount}, () => createTestUser()),
  );
  await Promise.all(reporters.map(reporter => reportPost(reporter, post)));
  return reporters;
}

export function resolveReports(moderator, post, decision: string) {
  return sendRequest(moderator, 'PUT', `/moderation/posts/${post.id}`, {
    decision,
  });
}

/** Produces the state between the deletion of an account and its purge. */
export function markUserDeleted(user) {
  return queryRows('update users set deleted_at = now() where id = $1', [
    user.id,
  ]);
}
