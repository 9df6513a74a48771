import {hash, randomBytes} from 'node:crypto';
import type {Session} from '@moonwake/contracts/auth';
import {subDays} from 'date-fns/subDays';
import {and, eq, isNull, lt, sql} from 'drizzle-orm';

import {ApiError} from '../../apiError';
import {definePreparedQuery} from '../../db/queries';
import {sessions} from '../../db/tables/auth';
import {users, type UserRow} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {serializeUser} from '../users/users';

const SESSION_IDLE_TIMEOUT_DAYS = 180;

const getSessionQuery = definePreparedQuery(database =>
  database
    .select({user: users, lastUsedAt: sessions.lastUsedAt})
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        isNull(users.deletedAt),
      ),
    )
    .prepare('select_session'),
);

export function hashSessionToken(token: string): string {
  return hash('sha256', token);
}

export async function createSession(
  {database, getCurrentTime}: Dependencies,
  user: UserRow,
): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  const now = getCurrentTime();
  await database.insert(sessions).values({
    tokenHash: hashSessionToken(token),
    userId: user.id,
    lastUsedAt: now,
  });
  return {token, user: serializeUser(user, now)};
}

export async function authenticateSession(
  {database, getCurrentTime}: Dependencies,
  tokenHash: string,
): Promise<UserRow> {
  const now = getCurrentTime();
  const [session] = await getSessionQuery(database).execute({tokenHash});
  if (
    !session ||
    session.lastUsedAt < subDays(now, SESSION_IDLE_TIMEOUT_DAYS)
  ) {
    throw new ApiError('unauthenticated', 'Bearer token is unknown or expired');
  }
  // Updating at most once a day keeps most requests free of writes.
  if (session.lastUsedAt < subDays(now, 1)) {
    await database
      .update(sessions)
      .set({lastUsedAt: now})
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return session.user;
}

export async function revokeSession(
  {database}: Dependencies,
  tokenHash: string,
): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function purgeExpiredSessions({
  database,
  getCurrentTime,
}: Dependencies): Promise<void> {
  await database
    .delete(sessions)
    .where(
      lt(
        sessions.lastUsedAt,
        subDays(getCurrentTime(), SESSION_IDLE_TIMEOUT_DAYS),
      ),
    );
}
