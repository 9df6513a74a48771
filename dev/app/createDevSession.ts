import type {Session} from '@moonwake/contracts/auth';
import {z} from 'zod';

import {createApiClient} from '@/services/apiClient';
import {requestSignInCode, verifySignInCode} from '@/services/sessionApi';

/** Runs the real sign-in flow and reads the code from the fake mailer. */
export async function createDevSession(
  baseUrl: string,
  email: string,
): Promise<Session> {
  const client = createApiClient({baseUrl});
  await requestSignInCode(client, email);
  const {code} = await client.sendRequest(
    {url: '/dev/mail', params: {email}},
    z.object({code: z.string()}),
  );
  return verifySignInCode(client, {email, code});
}
