import {randomUUID} from 'node:crypto';

/** Tests share a backend and its World feed, so names and titles must not repeat. */
function createUniqueName(prefix: string) {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

export function createNamedUser(api, profile = {}) {
  return api.createUser({displayName: createUniqueName('User'), ...profile});
}

export function setVisibility(api, session, dream, visibility: string) {
  return api.sendRequest(session, 'PUT', `/dreams/${dream.id}/visibility`, {
    visibility,
  });
}

export async function createPost(api, session, fields = {}) {
  const dream = await api.createDream(session, {
    title: createUniqueName('Dream'),
    ...fields,
  });
  return setVisibility(api, session, dream, 'public');
}

/** Returns the posts in feed order. */
export async function createPosts(api, session, postCount: number) {
  const posts = [];
  for (let index = 0; index < postCount; index += 1) {
    posts.unshift(await createPost(api, session));
  }
  return posts;
}

export function requestFriendship(api, session, addresseeSession) {
  return api.sendRequest(session, 'POST', '/friendships', {
    addresseeId: addresseeSession.user.id,
  });
}

/** Returns the session of a new friend. */
export async function createFriend(api, session, profile = {}) {
  const friendSession = await createNamedUser(api, profile);
  await requestFriendship(api, session, friendSession);
  await requestFriendship(api, friendSession, session);
  return friendSession;
}

export async function createReport(api, post, reason = 'Spam') {
  return api.sendRequest(
    await api.createUser(),
    'POST',
    `/posts/${post.id}/reports`,
    {reason},
  );
}

/** Applies the dev controls' `settings`, and returns the updated session. */
export async function configureUser(api, session, settings: object) {
  await api.sendRequest(
    null,
    'PATCH',
    `/dev/users/${session.user.id}`,
    settings,
  );
  return {...session, user: await api.sendRequest(session, 'GET', '/me')};
}

export function rebuildMapStats(api) {
  return api.sendRequest(null, 'POST', '/dev/jobs/rebuild-map-stats');
}
