import {createPrivateKey} from 'node:crypto';
import axios, {type AxiosInstance} from 'axios';
import {SignJWT} from 'jose';
import {z} from 'zod';

import {createTokenCache} from '../tokenCache';

/** Google's access tokens are valid for an hour. */
const TOKEN_LIFETIME_MS = 45 * 60_000;
const REQUEST_OPTIONS = {
  timeout: 10_000,
  maxRedirects: 0,
  proxy: false,
} as const;

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().transform(pem => createPrivateKey(pem)),
  token_uri: z.url(),
});

export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

/** `json` is a key file as Google Cloud issues it. */
export function parseServiceAccount(json: string): ServiceAccount {
  return serviceAccountSchema.parse(JSON.parse(json));
}

async function fetchAccessToken(
  serviceAccount: ServiceAccount,
  scope: string,
): Promise<string> {
  const assertion = await new SignJWT({scope})
    .setProtectedHeader({alg: 'RS256', typ: 'JWT'})
    .setIssuer(serviceAccount.client_email)
    .setAudience(serviceAccount.token_uri)
    .setIssuedAt()
    .setExpirationTime('30m')
    .sign(serviceAccount.private_key);
  const response = await axios.post<unknown>(
    serviceAccount.token_uri,
    new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    REQUEST_OPTIONS,
  );
  return z.object({access_token: z.string()}).parse(response.data).access_token;
}

/** The client authenticates as `serviceAccount` and resolves for every HTTP status. */
export function createGoogleClient(
  baseUrl: string,
  serviceAccount: ServiceAccount,
  scope: string,
): AxiosInstance {
  const getAccessToken = createTokenCache(TOKEN_LIFETIME_MS, () =>
    fetchAccessToken(serviceAccount, scope),
  );
  const client = axios.create({
    ...REQUEST_OPTIONS,
    baseURL: baseUrl,
    validateStatus: null,
  });
  client.interceptors.request.use(async request => {
    request.headers.setAuthorization(`Bearer ${await getAccessToken()}`);
    return request;
  });
  return client;
}
