import {sessionSchema, type Session} from '@moonwake/contracts/auth';
import {
  assertionOptionsSchema,
  passkeyListSchema,
  passkeySchema,
  registrationOptionsSchema,
  type Passkey,
} from '@moonwake/contracts/passkeys';

import type {Passkeys} from '@/adapters/passkeys/types';

import {emptyBodySchema, type ApiClient} from './apiClient';

/** Resolves to null if the user cancels. */
export async function registerPasskey(
  client: ApiClient,
  passkeys: Passkeys,
): Promise<Passkey | null> {
  const options = await client.sendRequest(
    {method: 'POST', url: '/auth/passkey/register/options'},
    registrationOptionsSchema,
  );
  const data = await passkeys.createCredential(options);
  return (
    data &&
    client.sendRequest(
      {method: 'POST', url: '/auth/passkey/register/verify', data},
      passkeySchema,
    )
  );
}

/** Resolves to null if the user cancels. */
export async function createPasskeySession(
  client: ApiClient,
  passkeys: Passkeys,
): Promise<Session | null> {
  const options = await client.sendRequest(
    {method: 'POST', url: '/auth/passkey/assert/options'},
    assertionOptionsSchema,
  );
  const data = await passkeys.getAssertion(options);
  return (
    data &&
    client.sendRequest(
      {method: 'POST', url: '/auth/passkey/assert/verify', data},
      sessionSchema,
    )
  );
}

export async function fetchPasskeys(client: ApiClient): Promise<Passkey[]> {
  const {items} = await client.sendRequest(
    {url: '/me/passkeys'},
    passkeyListSchema,
  );
  return items;
}

export async function deletePasskey(
  client: ApiClient,
  passkeyId: string,
): Promise<void> {
  await client.sendRequest(
    {method: 'DELETE', url: `/me/passkeys/${passkeyId}`},
    emptyBodySchema,
  );
}
