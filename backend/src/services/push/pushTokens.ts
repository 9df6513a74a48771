import type {DeviceToken} from '@moonwake/contracts/push';
import {and, eq, ne} from 'drizzle-orm';

import type {QueryExecutor} from '../../db/database';
import {sessions} from '../../db/tables/auth';
import {pushTokens} from '../../db/tables/push';
import type {Dependencies} from '../../dependencies';

/** Replaces the session's token, and takes it from any other session that has it. */
export async function registerPushToken(
  {database}: Dependencies,
  sessionTokenHash: string,
  {platform, token}: DeviceToken,
): Promise<void> {
  await database
    .delete(pushTokens)
    .where(
      and(
        eq(pushTokens.sessionTokenHash, sessionTokenHash),
        ne(pushTokens.token, token),
      ),
    );
  const row = {sessionTokenHash, platform, token};
  await database
    .insert(pushTokens)
    .values(row)
    .onConflictDoUpdate({target: pushTokens.token, set: row});
}

export function listPushTokens(
  executor: QueryExecutor,
  userId: string,
): Promise<(DeviceToken & {id: string})[]> {
  return executor
    .select({
      id: pushTokens.id,
      platform: pushTokens.platform,
      token: pushTokens.token,
    })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.tokenHash, pushTokens.sessionTokenHash))
    .where(eq(sessions.userId, userId));
}
