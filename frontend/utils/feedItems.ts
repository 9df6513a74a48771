import type {Ad} from '@moonwake/contracts/ads';
import type {Post} from '@moonwake/contracts/posts';

const POSTS_PER_AD = 6;

export type FeedItem =
  {type: 'post'; key: string; post: Post} | {type: 'ad'; key: string; ad: Ad};

/** Inserts an ad after every 6th post, cycling through `ads`. */
export function createFeedItems(posts: Post[], ads: Ad[] = []): FeedItem[] {
  return posts.flatMap((post, index): FeedItem[] => {
    const postItem = {type: 'post', key: post.id, post} as const;
    const slotIndex = Math.floor(index / POSTS_PER_AD);
    const ad = ads[slotIndex % ads.length];
    return ad && (index + 1) % POSTS_PER_AD === 0
      ? [postItem, {type: 'ad', key: `ad-after-${post.id}`, ad}]
      : [postItem];
  });
}
