import {
  sessionSchema,
  type CodeVerification,
  type Session,
} from '@moonwake/contracts/auth';

import {emptyBodySchema, type ApiClient} from './apiClient';

export async function requestSignInCode(
  client: ApiClient,
  email: string,
): Promise<void> {
  await client.sendRequest(
    {method: 'POST', url: '/auth/code/request', data: {email}},
    emptyBodySchema,
  );
}

export function verifySignInCode(
  client: ApiClient,
  data: CodeVerification,
): Promise<Session> {
  return client.sendRequest(
    {method: 'POST', url: '/auth/code/verify', data},
    sessionSchema,
  );
}

export async function revokeSession(client: ApiClient): Promise<void> {
  await client.sendRequest(
    {method: 'DELETE', url: '/auth/session'},
    emptyBodySchema,
  );
}
