import {
  userSearchQuerySchema,
  type PublicUser,
} from '@moonwake/contracts/friends';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {searchUsers} from '@/services/friendApi';

import {useAccount} from '../useAccount';
import {RELATIONSHIPS_QUERY_KEY} from './useRelationships';

const DEBOUNCE_MS = 250;

export function useUserSearch(text: string): UseQueryResult<PublicUser[]> {
  const {client} = useAccount();
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  // Text that the server would refuse cannot be part of a name.
  const query = userSearchQuerySchema.safeParse({query: debouncedText}).data
    ?.query;
  return useQuery({
    queryKey: [...RELATIONSHIPS_QUERY_KEY, 'search', query],
    queryFn: () => (query ? searchUsers(client, query) : []),
    placeholderData: keepPreviousData,
  });
}
