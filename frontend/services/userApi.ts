import {usageSchema, type Usage} from '@moonwake/contracts/quotas';
import {
  userSchema,
  type UpdateUserRequest,
  type User,
} from '@moonwake/contracts/user';

import type {ApiClient} from './apiClient';

export function fetchUser(client: ApiClient): Promise<User> {
  return client.sendRequest({url: '/me'}, userSchema);
}

export function fetchUsage(client: ApiClient): Promise<Usage> {
  return client.sendRequest({url: '/me/usage'}, usageSchema);
}

export function updateUser(
  client: ApiClient,
  data: UpdateUserRequest,
): Promise<User> {
  return client.sendRequest({method: 'PATCH', url: '/me', data}, userSchema);
}
