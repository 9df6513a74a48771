import {generateKeyPairSync, hash, randomBytes, sign} from 'node:crypto';
import {isoCBOR} from '@simplewebauthn/server/helpers';

import {sendRequest} from './testServer';

const FLAGS = {userPresent: 0x01, userVerified: 0x04, hasCredential: 0x40};

function encodeCoseKey(publicKey) {
  const {x, y} = publicKey.export({format: 'jwk'});
  // The labels are kty=EC2, alg=ES256, crv=P-256, x and y.
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  );
}

function encodeAuthenticatorData(rpId: string, flags: number) {
  const signatureCount = Buffer.alloc(4);
  return Buffer.concat([
    hash('sha256', rpId, 'buffer'),
    Buffer.of(FLAGS.userPresent | flags),
    signatureCount,
  ]);
}

/** A software passkey. A test can change its `origin` and `isUserVerified`. */
export function createAuthenticator(origin = 'http://localhost:8081') {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const credentialId = randomBytes(16);
  const id = credentialId.toString('base64url');

  function encodeClientData(type: string, challenge: string) {
    return Buffer.from(
      JSON.stringify({type, challenge, origin: authenticator.origin}),
    );
  }

  function encodeCredential(fields) {
    const entries = Object.entries(fields).map(([name, bytes]) => [
      name,
      Buffer.from(bytes).toString('base64url'),
    ]);
    return {
      id,
      rawId: id,
      type: 'public-key',
      response: Object.fromEntries(entries),
    };
  }

  const authenticator = {
    id,
    origin,
    isUserVerified: true,

    createRegistration({challenge, rp}) {
      const aaguid = Buffer.alloc(16);
      const authData = Buffer.concat([
        encodeAuthenticatorData(
          rp.id,
          FLAGS.userVerified | FLAGS.hasCredential,
        ),
        aaguid,
        Buffer.of(0, credentialId.length),
        credentialId,
        encodeCoseKey(publicKey),
      ]);
      return encodeCredential({
        clientDataJSON: encodeClientData('webauthn.create', challenge),
        attestationObject: isoCBOR.encode(
          new Map(Object.entries({fmt: 'none', attStmt: new Map(), authData})),
        ),
      });
    },

    createAssertion({challenge, rpId}) {
      const clientDataJSON = encodeClientData('webauthn.get', challenge);
      const authenticatorData = encodeAuthenticatorData(
        rpId,
        authenticator.isUserVerified ? FLAGS.userVerified : 0,
      );
      const signedData = Buffer.concat([
        authenticatorData,
        hash('sha256', clientDataJSON, 'buffer'),
      ]);
      return encodeCredential({
        clientDataJSON,
        authenticatorData,
        signature: sign('sha256', signedData, privateKey),
      });
    },
  };
  return authenticator;
}

export async function createRegistration(user, authenticator) {
  const {body} = await sendRequest(
    user,
    'POST',
    '/auth/passkey/register/options',
  );
  return authenticator.createRegistration(body);
}

export function submitRegistration(user, registration) {
  return sendRequest(
    user,
    'POST',
    '/auth/passkey/register/verify',
    registration,
  );
}

export async function registerPasskey(user, authenticator) {
  return submitRegistration(
    user,
    await createRegistration(user, authenticator),
  );
}

export async function createAssertion(authenticator) {
  const {body} = await sendRequest(
    null,
    'POST',
    '/auth/passkey/assert/options',
  );
  return authenticator.createAssertion(body);
}

export function submitAssertion(assertion) {
  return sendRequest(null, 'POST', '/auth/passkey/assert/verify', assertion);
}

export async function signInWithPasskey(authenticator) {
  return submitAssertion(await createAssertion(authenticator));
}
