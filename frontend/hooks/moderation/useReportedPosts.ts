import type {ReportedPost} from '@moonwake/contracts/moderation';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {fetchReportedPosts} from '@/services/moderationApi';

import {useAccount} from '../useAccount';

export const REPORTED_POSTS_QUERY_KEY = ['reported-posts'];

export function useReportedPosts(): UseQueryResult<ReportedPost[]> {
  const {client} = useAccount();
  return useQuery({
    queryKey: REPORTED_POSTS_QUERY_KEY,
    queryFn: () => fetchReportedPosts(client),
    gcTime: 0,
  });
}
