import {
  publicUserListSchema,
  type PublicUser,
} from '@moonwake/contracts/friends';

import {emptyBodySchema, type ApiClient} from './apiClient';

export async function fetchBlockedUsers(
  client: ApiClient,
): Promise<PublicUser[]> {
  const {items} = await client.sendRequest(
    {url: '/blocks'},
    publicUserListSchema,
  );
  return items;
}

export async function blockUser(
  client: ApiClient,
  userId: string,
): Promise<void> {
  await client.sendRequest(
    {method: 'PUT', url: `/blocks/${userId}`},
    emptyBodySchema,
  );
}

export async function unblockUser(
  client: ApiClient,
  userId: string,
): Promise<void> {
  await client.sendRequest(
    {method: 'DELETE', url: `/blocks/${userId}`},
    emptyBodySchema,
  );
}
