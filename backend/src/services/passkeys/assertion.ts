import type {Session} from '@moonwake/contracts/auth';
import type {Assertion, AssertionOptions} from '@moonwake/contracts/passkeys';
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import {eq} from 'drizzle-orm';

import {passkeys} from '../../db/tables/passkeys';
import type {Dependencies} from '../../dependencies';
import {createSession} from '../auth/sessions';
import {getUser} from '../users/users';
import {
  CHALLENGE_TIMEOUT_MS,
  consumeChallenge,
  requireRelyingParty,
  storeChallenge,
  throwPasskeyError,
} from './challenges';

/** The options name no credential: the phone offers the passkeys that it has. */
export async function createAssertionOptions(
  dependencies: Dependencies,
): Promise<AssertionOptions> {
  const options = await generateAuthenticationOptions({
    rpID: requireRelyingParty(dependencies).id,
    timeout: CHALLENGE_TIMEOUT_MS,
    userVerification: 'required',
  });
  await storeChallenge(dependencies, options.challenge, null);
  return options;
}

export async function signInWithPasskey(
  dependencies: Dependencies,
  assertion: Assertion,
): Promise<Session> {
  const {database, getCurrentTime} = dependencies;
  const expectations = await consumeChallenge(
    dependencies,
    assertion.response.clientDataJSON,
    null,
  );
  const [passkey] = await database
    .select()
    .from(passkeys)
    .where(eq(passkeys.credentialId, assertion.id));
  if (!passkey) {
    throwPasskeyError('Credential id is not registered');
  }

  const result = await verifyAuthenticationResponse({
    ...expectations,
    response: {...assertion, clientExtensionResults: {}},
    credential: {
      id: passkey.credentialId,
      publicKey: Uint8Array.from(Buffer.from(passkey.publicKey, 'base64url')),
      counter: passkey.signatureCount,
    },
    requireUserVerification: true,
  }).catch(() => null);
  if (!result?.verified) {
    throwPasskeyError('Assertion failed verification');
  }

  await database
    .update(passkeys)
    .set({
      signatureCount: result.authenticationInfo.newCounter,
      lastUsedAt: getCurrentTime(),
    })
    .where(eq(passkeys.id, passkey.id));
  return createSession(
    dependencies,
    await getUser(dependencies, passkey.userId),
  );
}
