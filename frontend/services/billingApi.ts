import {
  entitlementResponseSchema,
  type Entitlement,
  type ReceiptRequest,
} from '@moonwake/contracts/billing';
import {userSchema, type User} from '@moonwake/contracts/user';

import type {ApiClient} from './apiClient';

export function verifyReceipt(
  client: ApiClient,
  data: ReceiptRequest,
): Promise<User> {
  return client.sendRequest(
    {method: 'POST', url: '/billing/verify', data},
    userSchema,
  );
}

export async function fetchEntitlement(
  client: ApiClient,
): Promise<Entitlement | null> {
  const {entitlement} = await client.sendRequest(
    {url: '/billing/entitlement'},
    entitlementResponseSchema,
  );
  return entitlement;
}
