import type {Friendship, PublicUser} from '@moonwake/contracts/friends';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useIsFocused} from 'expo-router';

import {fetchBlockedUsers} from '@/services/blockApi';
import {fetchFriendships} from '@/services/friendApi';

import {useAccount} from '../useAccount';

export const RELATIONSHIPS_QUERY_KEY = ['relationships'];

export function isReceivedRequest({
  status,
  requesterId,
  otherUser,
}: Friendship): boolean {
  return status === 'pending' && requesterId === otherUser.id;
}

/** Reloads whenever the calling screen regains focus. */
export function useFriendships(): UseQueryResult<Friendship[]> {
  const {client} = useAccount();
  return useQuery({
    queryKey: [...RELATIONSHIPS_QUERY_KEY, 'friendships'],
    queryFn: () => fetchFriendships(client),
    enabled: useIsFocused(),
  });
}

export function useReceivedRequestCount(): number {
  return useFriendships().data?.filter(isReceivedRequest).length ?? 0;
}

export function useBlockedUsers(): UseQueryResult<PublicUser[]> {
  const {client} = useAccount();
  return useQuery({
    queryKey: [...RELATIONSHIPS_QUERY_KEY, 'blocks'],
    queryFn: () => fetchBlockedUsers(client),
  });
}
