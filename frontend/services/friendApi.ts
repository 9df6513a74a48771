import {
  friendshipListSchema,
  friendshipSchema,
  publicUserListSchema,
  type Friendship,
  type PublicUser,
} from '@moonwake/contracts/friends';

import {emptyBodySchema, type ApiClient} from './apiClient';

export async function searchUsers(
  client: ApiClient,
  query: string,
): Promise<PublicUser[]> {
  const {items} = await client.sendRequest(
    {url: '/users', params: {query}},
    publicUserListSchema,
  );
  return items;
}

export async function fetchFriendships(
  client: ApiClient,
): Promise<Friendship[]> {
  const {items} = await client.sendRequest(
    {url: '/friendships'},
    friendshipListSchema,
  );
  return items;
}

export function requestFriendship(
  client: ApiClient,
  addresseeId: string,
): Promise<Friendship> {
  return client.sendRequest(
    {method: 'POST', url: '/friendships', data: {addresseeId}},
    friendshipSchema,
  );
}

export function acceptFriendship(
  client: ApiClient,
  friendshipId: string,
): Promise<Friendship> {
  return client.sendRequest(
    {method: 'POST', url: `/friendships/${friendshipId}/accept`},
    friendshipSchema,
  );
}

export async function deleteFriendship(
  client: ApiClient,
  friendshipId: string,
): Promise<void> {
  await client.sendRequest(
    {method: 'DELETE', url: `/friendships/${friendshipId}`},
    emptyBodySchema,
  );
}
