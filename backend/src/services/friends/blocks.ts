import type {PublicUser} from '@moonwake/contracts/friends';
import {and, desc, eq, isNull} from 'drizzle-orm';

import {createValidationError} from '../../apiError';
import {blocks, friendships} from '../../db/tables/social';
import {users} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {getPublicUser, PUBLIC_USER_COLUMNS} from './publicUsers';
import {isFriendshipBetween, withUserPairLock} from './relationships';

/** Also deletes the pair's friendship or request, which unblocking does not restore. */
export async function blockUser(
  {database, getCurrentTime}: Dependencies,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockedId === blockerId) {
    throw createValidationError('userId', 'must be another user');
  }
  await withUserPairLock(
    database,
    [blockerId, blockedId],
    async transaction => {
      await getPublicUser(transaction, blockedId, isNull(users.deletedAt));
      await transaction
        .insert(blocks)
        .values({blockerId, blockedId, createdAt: getCurrentTime()})
        .onConflictDoNothing();
      await transaction
        .delete(friendships)
        .where(isFriendshipBetween(blockerId, blockedId));
    },
  );
}

export async function unblockUser(
  {database}: Dependencies,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database
    .delete(blocks)
    .where(
      and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)),
    );
}

export function listBlockedUsers(
  {database}: Dependencies,
  blockerId: string,
): Promise<PublicUser[]> {
  return database
    .select(PUBLIC_USER_COLUMNS)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, blockerId), isNull(users.deletedAt)))
    .orderBy(desc(blocks.createdAt));
}
