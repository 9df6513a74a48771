import {hash} from 'node:crypto';
import {decodeClientDataJSON} from '@simplewebauthn/server/helpers';
import {addMilliseconds} from 'date-fns/addMilliseconds';
import {eq, lt} from 'drizzle-orm';
import {z} from 'zod';

import type {RelyingParty} from '../../adapters/relyingParty/types';
import {ApiError, requireCapability} from '../../apiError';
import {passkeyChallenges} from '../../db/tables/passkeys';
import type {Dependencies} from '../../dependencies';

export const CHALLENGE_TIMEOUT_MS = 5 * 60_000;

const clientDataSchema = z.object({challenge: z.string(), origin: z.string()});

type Expectations = {
  expectedChallenge: string;
  expectedOrigin: string;
  expectedRPID: string;
};

export function throwPasskeyError(reason: string): never {
  throw new ApiError('passkey_invalid', reason);
}

export function requireRelyingParty({
  relyingParty,
}: Dependencies): RelyingParty {
  return requireCapability(relyingParty, 'passkeys');
}

/** `userId` is null for a sign-in. */
export async function storeChallenge(
  {database, getCurrentTime}: Dependencies,
  challenge: string,
  userId: string | null,
): Promise<void> {
  await database.insert(passkeyChallenges).values({
    challengeHash: hash('sha256', challenge),
    userId,
    expiresAt: addMilliseconds(getCurrentTime(), CHALLENGE_TIMEOUT_MS),
  });
}

function parseClientData(
  clientDataJson: string,
): z.infer<typeof clientDataSchema> {
  try {
    return clientDataSchema.parse(decodeClientDataJSON(clientDataJson));
  } catch {
    throwPasskeyError('clientDataJSON is malformed');
  }
}

/** Deletes the challenge in `clientDataJson`, and returns what the response must match. */
export async function consumeChallenge(
  dependencies: Dependencies,
  clientDataJson: string,
  userId: string | null,
): Promise<Expectations> {
  const {database, getCurrentTime} = dependencies;
  const relyingParty = requireRelyingParty(dependencies);
  const {challenge, origin} = parseClientData(clientDataJson);
  const [row] = await database
    .delete(passkeyChallenges)
    .where(eq(passkeyChallenges.challengeHash, hash('sha256', challenge)))
    .returning();
  if (!row || row.userId !== userId || row.expiresAt <= getCurrentTime()) {
    throwPasskeyError('challenge is unknown, used or expired');
  }
  if (!relyingParty.isOriginAllowed(origin)) {
    throwPasskeyError('origin is not allowed');
  }
  return {
    expectedChallenge: challenge,
    expectedOrigin: origin,
    expectedRPID: relyingParty.id,
  };
}

export async function purgeExpiredChallenges({
  database,
  getCurrentTime,
}: Dependencies): Promise<void> {
  await database
    .delete(passkeyChallenges)
    .where(lt(passkeyChallenges.expiresAt, getCurrentTime()));
}
