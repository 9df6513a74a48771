import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';

import {createTestUser} from './support/factories';
import {
  blockUser,
  createFriendship,
  createNamedUser,
  listItemIds,
  listItems,
  markUserDeleted,
  requestFriendship,
} from './support/social';
import {queryRows, sendRequest, setUpTestServer} from './support/testServer';

setUpTestServer({hasWorker: false});

let user, otherUser;

beforeEach(async () => {
  await queryRows('delete from users');
  user = await createNamedUser('nightowl');
  otherUser = await createNamedUser('José García', 'MX');
});

function searchUsers(viewer, query: string) {
  return listItems(viewer, `/users?query=${encodeURIComponent(query)}`);
}

describe('search', () => {
  it.each(['jo', 'JOSE', 'josé  g', 'garcia'])(
    'returns only the public fields for query=%s',
    async query => {
      expect(await searchUsers(user, query)).toEqual([
        {id: otherUser.id, displayName: 'José García', country: 'MX'},
      ]);
    },
  );

  it.each(['%', '_', 'j_s', '％', '\\', '\u0301', 'gar%'])(
    'does not treat query=%s as a pattern',
    async query => {
      expect(await searchUsers(user, query)).toEqual([]);
    },
  );

  it('matches % and _ as text', async () => {
    const {id} = await createNamedUser('100%_asleep');

    expect(await searchUsers(user, '100%_')).toMatchObject([{id}]);
  });

  it('lists a prefix match before a substring match', async () => {
    const {id} = await createNamedUser('Garcia');

    expect(await searchUsers(user, 'garcia')).toMatchObject([
      {id},
      {id: otherUser.id},
    ]);
  });

  it('omits the caller', async () => {
    expect(await searchUsers(user, 'nightowl')).toEqual([]);
  });

  it('finds a user who changed only their country', async () => {
    await sendRequest(otherUser, 'PATCH', '/me', {country: 'ES'});

    expect(await searchUsers(user, 'jose')).toMatchObject([{country: 'ES'}]);
  });

  it.each(['', '%00', 'a'.repeat(31)])(
    'returns 400 for query=%s',
    async query => {
      expect(
        (await sendRequest(user, 'GET', `/users?query=${query}`)).status,
      ).toBe(400);
    },
  );
});

describe('a friend request', () => {
  it('is listed once for its addressee when repeated', async () => {
    await requestFriendship(user, otherUser);
    await requestFriendship(user, otherUser);

    expect(await listItems(otherUser, '/friendships')).toMatchObject([
      {status: 'pending', otherUser: {id: user.id}},
    ]);
  });

  it('becomes one friendship with a crossing request', async () => {
    await Promise.all([
      requestFriendship(user, otherUser),
      requestFriendship(otherUser, user),
    ]);

    expect(await listItems(user, '/friendships')).toMatchObject([
      {status: 'accepted'},
    ]);
  });

  it('cannot be accepted by its requester', async () => {
    const {body} = await requestFriendship(user, otherUser);

    expect(
      (await sendRequest(user, 'POST', `/friendships/${body.id}/accept`))
        .status,
    ).toBe(404);
  });

  it('can be declined by its addressee', async () => {
    const {body} = await requestFriendship(user, otherUser);

    await sendRequest(otherUser, 'DELETE', `/friendships/${body.id}`);

    expect(await listItems(user, '/friendships')).toEqual([]);
  });

  it('cannot be deleted by a third user', async () => {
    const {body} = await requestFriendship(user, otherUser);

    expect(
      (
        await sendRequest(
          await createTestUser(),
          'DELETE',
          `/friendships/${body.id}`,
        )
      ).status,
    ).toBe(404);
  });
});

describe.each([
  ['requestFriendship', requestFriendship],
  ['blockUser', blockUser],
])('%s', (_name, sendAction) => {
  it('returns 400 for the caller', async () => {
    expect((await sendAction(user, user)).status).toBe(400);
  });

  it('returns 404 for an unknown user', async () => {
    expect((await sendAction(user, {id: randomUUID()})).status).toBe(404);
  });

  it('returns 404 for a deleted account', async () => {
    await markUserDeleted(otherUser);

    expect((await sendAction(user, otherUser)).status).toBe(404);
  });
});

describe('a block', () => {
  beforeEach(async () => {
    await createFriendship(user, otherUser);
    await blockUser(user, otherUser);
  });

  it("hides each user from the other's search", async () => {
    expect(await searchUsers(user, 'jose')).toEqual([]);
    expect(await searchUsers(otherUser, 'night')).toEqual([]);
  });

  it('refuses a request from the blocked user', async () => {
    expect((await requestFriendship(otherUser, user)).status).toBe(404);
  });

  it('is listed for the blocker only', async () => {
    expect(await listItemIds(user, '/blocks')).toEqual([otherUser.id]);
    expect(await listItemIds(otherUser, '/blocks')).toEqual([]);
  });

  it('cannot be removed by the blocked user', async () => {
    await sendRequest(otherUser, 'DELETE', `/blocks/${user.id}`);

    expect(await listItemIds(user, '/blocks')).toEqual([otherUser.id]);
  });

  it('needs a new request after its removal', async () => {
    await sendRequest(user, 'DELETE', `/blocks/${otherUser.id}`);

    expect((await requestFriendship(otherUser, user)).body.status).toBe(
      'pending',
    );
  });
});

it.each([
  ['/friendships', createFriendship],
  ['/users?query=jose', createFriendship],
  ['/blocks', blockUser],
])('omits a deleted account from %s', async (url, createRelationship) => {
  await createRelationship(user, otherUser);

  await markUserDeleted(otherUser);

  expect(await listItems(user, url)).toEqual([]);
});
