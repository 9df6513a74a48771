import {randomInt} from 'node:crypto';
import type {CodeVerification, Session} from '@moonwake/contracts/auth';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@moonwake/contracts/limits';
import {addMinutes} from 'date-fns/addMinutes';
import {and, eq, gt, lt, sql} from 'drizzle-orm';

import type {MailMessage} from '../../adapters/mailer/types';
import {ApiError} from '../../apiError';
import {signInCodes} from '../../db/tables/auth';
import type {Dependencies} from '../../dependencies';
import {consumeRateLimit} from '../rateLimits/rateLimits';
import {findOrCreateUser} from '../users/users';
import {hashWithSecret} from './hashing';
import {createSession} from './sessions';

const MAX_ATTEMPT_COUNT = 5;

function createCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Moonwake sign-in code',
    text: [
      `Your Moonwake code is ${code}`,
      `It works once, for the next ${SIGN_IN_CODE_TTL_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this message.',
    ].join('\n\n'),
  };
}

/** Mails a new code to `email`, which replaces any earlier one. */
export async function sendSignInCode(
  dependencies: Dependencies,
  email: string,
): Promise<void> {
  const {config, database, logger, mailer, getCurrentTime} = dependencies;
  await consumeRateLimit(dependencies, 'RATE_LIMIT_CODES_PER_EMAIL', email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  const row = {
    emailHash: hashWithSecret(config, email),
    codeHash: hashWithSecret(config, `${email}:${code}`),
    attemptCount: 0,
    expiresAt: addMinutes(getCurrentTime(), SIGN_IN_CODE_TTL_MINUTES),
  };
  await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({target: signInCodes.emailHash, set: row});

  try {
    await mailer.sendMail(createCodeMessage(email, code));
  } catch (error) {
    logger.error({err: error}, 'Sending a sign-in code failed');
    throw new ApiError('capability_unavailable', 'Mail delivery failed');
  }
}

async function consumeSignInCode(
  {config, database, getCurrentTime}: Dependencies,
  {email, code}: CodeVerification,
): Promise<boolean> {
  const hasEmailHash = eq(signInCodes.emailHash, hashWithSecret(config, email));
  // Counting before comparing limits concurrent attempts too.
  const attempt = await database
    .update(signInCodes)
    .set({attemptCount: sql`${signInCodes.attemptCount} + 1`})
    .where(
      and(
        hasEmailHash,
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, getCurrentTime()),
      ),
    );
  if (attempt.rowCount === 0) {
    return false;
  }
  // Only one of several concurrent requests can delete the row.
  const deletion = await database
    .delete(signInCodes)
    .where(
      and(
        hasEmailHash,
        eq(signInCodes.codeHash, hashWithSecret(config, `${email}:${code}`)),
      ),
    );
  return deletion.rowCount === 1;
}

export async function signInWithCode(
  dependencies: Dependencies,
  verification: CodeVerification,
): Promise<Session> {
  if (!(await consumeSignInCode(dependencies, verification))) {
    throw new ApiError('code_invalid', 'code is invalid or expired');
  }
  const user = await findOrCreateUser(dependencies, verification.email);
  return createSession(dependencies, user);
}

export async function purgeExpiredSignInCodes({
  database,
  getCurrentTime,
}: Dependencies): Promise<void> {
  await database
    .delete(signInCodes)
    .where(lt(signInCodes.expiresAt, getCurrentTime()));
}
