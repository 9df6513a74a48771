import {
  reportedPostListSchema,
  type ModerationDecision,
  type ReportedPost,
} from '@moonwake/contracts/moderation';

import {emptyBodySchema, type ApiClient} from './apiClient';

export async function reportPost(
  client: ApiClient,
  postId: string,
  reason: string,
): Promise<void> {
  await client.sendRequest(
    {method: 'POST', url: `/posts/${postId}/reports`, data: {reason}},
    emptyBodySchema,
  );
}

export async function fetchReportedPosts(
  client: ApiClient,
): Promise<ReportedPost[]> {
  const {items} = await client.sendRequest(
    {url: '/moderation/reports'},
    reportedPostListSchema,
  );
  return items;
}

export async function resolveReports(
  client: ApiClient,
  postId: string,
  decision: ModerationDecision,
): Promise<void> {
  await client.sendRequest(
    {method: 'PUT', url: `/moderation/posts/${postId}`, data: {decision}},
    emptyBodySchema,
  );
}
