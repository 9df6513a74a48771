import {dreamSchema, type Dream} from '@moonwake/contracts/dream';
import {
  feedPageSchema,
  postDetailSchema,
  reactionStateSchema,
  type FeedPage,
  type FeedQuery,
  type PostDetail,
  type ReactionState,
  type VisibilityRequest,
} from '@moonwake/contracts/posts';

import type {ApiClient} from './apiClient';

export function updateVisibility(
  client: ApiClient,
  dreamId: string,
  data: VisibilityRequest,
): Promise<Dream> {
  return client.sendRequest(
    {method: 'PUT', url: `/dreams/${dreamId}/visibility`, data},
    dreamSchema,
  );
}

export function fetchFeedPage(
  client: ApiClient,
  params: FeedQuery,
): Promise<FeedPage> {
  return client.sendRequest({url: '/feed', params}, feedPageSchema);
}

/** `postId` can come from a link, so it is encoded. */
export function fetchPost(
  client: ApiClient,
  postId: string,
): Promise<PostDetail> {
  return client.sendRequest(
    {url: `/posts/${encodeURIComponent(postId)}`},
    postDetailSchema,
  );
}

export function updateReaction(
  client: ApiClient,
  postId: string,
  hasReacted: boolean,
): Promise<ReactionState> {
  return client.sendRequest(
    {method: hasReacted ? 'PUT' : 'DELETE', url: `/posts/${postId}/reaction`},
    reactionStateSchema,
  );
}
