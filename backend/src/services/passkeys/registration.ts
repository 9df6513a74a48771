import type {
  Passkey,
  Registration,
  RegistrationOptions,
} from '@moonwake/contracts/passkeys';
import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import {eq} from 'drizzle-orm';

import {passkeys} from '../../db/tables/passkeys';
import type {UserRow} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {
  CHALLENGE_TIMEOUT_MS,
  consumeChallenge,
  requireRelyingParty,
  storeChallenge,
  throwPasskeyError,
} from './challenges';
import {serializePasskey} from './passkeys';

/** The COSE ids of ES256 and RS256. */
const ALGORITHM_IDS = [-7, -257];

export async function createRegistrationOptions(
  dependencies: Dependencies,
  user: UserRow,
): Promise<RegistrationOptions> {
  const options = await generateRegistrationOptions({
    rpID: requireRelyingParty(dependencies).id,
    rpName: 'Moonwake',
    userID: Uint8Array.from(Buffer.from(user.id)),
    userName: user.email,
    userDisplayName: user.displayName ?? user.email,
    timeout: CHALLENGE_TIMEOUT_MS,
    supportedAlgorithmIDs: ALGORITHM_IDS,
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
  });
  await storeChallenge(dependencies, options.challenge, user.id);
  const credentials = await dependencies.database
    .select({id: passkeys.credentialId})
    .from(passkeys)
    .where(eq(passkeys.userId, user.id));
  return {
    ...options,
    excludeCredentials: credentials.map(({id}) => ({id, type: 'public-key'})),
  };
}

export async function registerPasskey(
  dependencies: Dependencies,
  userId: string,
  registration: Registration,
): Promise<Passkey> {
  const {database, getCurrentTime} = dependencies;
  const expectations = await consumeChallenge(
    dependencies,
    registration.response.clientDataJSON,
    userId,
  );
  const result = await verifyRegistrationResponse({
    ...expectations,
    response: {...registration, clientExtensionResults: {}},
    supportedAlgorithmIDs: ALGORITHM_IDS,
    requireUserVerification: true,
  }).catch(() => null);
  if (
    !result?.verified ||
    result.registrationInfo.credential.id !== registration.id
  ) {
    throwPasskeyError('Registration failed verification');
  }

  const {id, publicKey, counter} = result.registrationInfo.credential;
  const [passkey] = await database
    .insert(passkeys)
    .values({
      userId,
      credentialId: id,
      publicKey: Buffer.from(publicKey).toString('base64url'),
      signatureCount: counter,
      createdAt: getCurrentTime(),
    })
    .onConflictDoNothing()
    .returning();
  if (!passkey) {
    throwPasskeyError('Credential id is already registered');
  }
  return serializePasskey(passkey);
}
