import type {Friendship, PublicUser} from '@moonwake/contracts/friends';
import {and, eq, or, sql, type SQL} from 'drizzle-orm';

import {ApiError, createValidationError} from '../../apiError';
import type {QueryExecutor} from '../../db/database';
import {getOnlyRow} from '../../db/queries';
import {friendships, type FriendshipRow} from '../../db/tables/social';
import {users} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {enqueuePush} from '../push/pushDelivery';
import {getPublicUser, PUBLIC_USER_COLUMNS} from './publicUsers';
import {
  isFriendshipBetween,
  isUserVisible,
  withUserPairLock,
} from './relationships';

function serializeFriendship(
  row: FriendshipRow,
  otherUser: PublicUser,
): Friendship {
  return {...row, createdAt: row.createdAt.toISOString(), otherUser};
}

function createFriendshipNotFoundError(friendshipId: string): ApiError {
  return new ApiError(
    'not_found',
    `Friendship id=${friendshipId} was not found`,
  );
}

function hasParticipant(userId: string): SQL | undefined {
  return or(
    eq(friendships.requesterId, userId),
    eq(friendships.addresseeId, userId),
  );
}

export async function listFriendships(
  {database}: Dependencies,
  userId: string,
): Promise<Friendship[]> {
  const otherUserId = sql`case when ${friendships.requesterId} = ${userId}
    then ${friendships.addresseeId} else ${friendships.requesterId} end`;
  const rows = await database
    .select({friendship: friendships, otherUser: PUBLIC_USER_COLUMNS})
    .from(friendships)
    .innerJoin(users, eq(users.id, otherUserId))
    .where(and(hasParticipant(userId), isUserVisible(userId)))
    .orderBy(users.searchName, users.id);
  return rows.map(row => serializeFriendship(row.friendship, row.otherUser));
}

export async function acceptFriendship(
  executor: QueryExecutor,
  addresseeId: string,
  friendshipId: string,
): Promise<Friendship> {
  const [row] = await executor
    .update(friendships)
    .set({status: 'accepted'})
    .from(users)
    .where(
      and(
        eq(friendships.id, friendshipId),
        eq(friendships.addresseeId, addresseeId),
        eq(users.id, friendships.requesterId),
        isUserVisible(addresseeId),
      ),
    )
    .returning({friendship: friendships, otherUser: PUBLIC_USER_COLUMNS});
  if (!row) {
    throw createFriendshipNotFoundError(friendshipId);
  }
  return serializeFriendship(row.friendship, row.otherUser);
}

/** Idempotent. A request that crosses one from the addressee accepts that one. */
export async function requestFriendship(
  {database, getCurrentTime}: Dependencies,
  requesterId: string,
  addresseeId: string,
): Promise<{friendship: Friendship; isCreated: boolean}> {
  if (addresseeId === requesterId) {
    throw createValidationError('addresseeId', 'must be another user');
  }
  return withUserPairLock(
    database,
    [requesterId, addresseeId],
    async transaction => {
      const addressee = await getPublicUser(
        transaction,
        addresseeId,
        isUserVisible(requesterId),
      );
      const [existingRow] = await transaction
        .select()
        .from(friendships)
        .where(isFriendshipBetween(requesterId, addresseeId));
      if (existingRow) {
        const friendship =
          existingRow.requesterId === requesterId
            ? serializeFriendship(existingRow, addressee)
            : await acceptFriendship(transaction, requesterId, existingRow.id);
        return {friendship, isCreated: false};
      }

      const row = await transaction
        .insert(friendships)
        .values({
          requesterId,
          addresseeId,
          status: 'pending',
          createdAt: getCurrentTime(),
        })
        .returning()
        .then(getOnlyRow);
      await enqueuePush(transaction, addresseeId, {type: 'friend_request'});
      return {friendship: serializeFriendship(row, addressee), isCreated: true};
    },
  );
}

/** Declines or cancels a request, or removes a friend. */
export async function deleteFriendship(
  {database}: Dependencies,
  userId: string,
  friendshipId: string,
): Promise<void> {
  const {rowCount} = await database
    .delete(friendships)
    .where(and(eq(friendships.id, friendshipId), hasParticipant(userId)));
  if (rowCount === 0) {
    throw createFriendshipNotFoundError(friendshipId);
  }
}
