import {generateKeyPairSync} from 'node:crypto';
import {jwtVerify} from 'jose';

import {parseServiceAccount} from '../../src/adapters/google/googleClient';
import {startLoopbackServer} from './loopbackServer';

const CLIENT_EMAIL = 'server@moonwake.test';
const {publicKey, privateKey} = generateKeyPairSync('rsa', {
  modulusLength: 2048,
});

/** Serves `handleRequest` on loopback to a service account that has requested `scopeName`. */
export async function startGoogleServer(scopeName: string, handleRequest) {
  const tokenServer = await startLoopbackServer(async request => {
    const assertion = (await request.formData()).get('assertion');
    const {payload} = await jwtVerify(assertion, publicKey, {
      issuer: CLIENT_EMAIL,
      audience: tokenServer.url,
    });
    return Response.json({access_token: payload.scope.split('/').at(-1)});
  });
  const apiServer = await startLoopbackServer(request =>
    request.headers.get('authorization') === `Bearer ${scopeName}`
      ? handleRequest(request)
      : new Response(null, {status: 401}),
  );
  const serviceAccount = parseServiceAccount(
    JSON.stringify({
      project_id: 'moonwake',
      client_email: CLIENT_EMAIL,
      private_key: privateKey.export({type: 'pkcs8', format: 'pem'}),
      token_uri: tokenServer.url,
    }),
  );
  return {...apiServer, serviceAccount, tokenRequests: tokenServer.requests};
}
