import {expect, it} from 'vitest';

import {createFeedItems} from '@/utils/feedItems';
import {formatPostAge} from '@/utils/formatPost';

const POSTS = Array.from({length: 25}, (_, index) => ({id: String(index + 1)}));

it('inserts the ads in rotation after every 6th post', () => {
  const items = createFeedItems(POSTS, [{id: 'a'}, {id: 'b'}]);

  const placements = items.flatMap((item, index) =>
    item.type === 'ad' ? items[index - 1].post.id + item.ad.id : [],
  );
  expect(placements).toEqual(['6a', '12b', '18a', '24b']);
});

it('inserts nothing without ads', () => {
  expect(createFeedItems(POSTS, [])).toHaveLength(POSTS.length);
});

it.each([
  [-5, 'now'],
  [59, '59 min'],
  [60, '1 h'],
  [1440, '1 d'],
  [10_080, 'Tue 7 Jul'],
])('formats an age of %i minutes as %s', (minuteCount, expectedText) => {
  const now = new Date(2026, 6, 14, 12);
  const publishedAt = new Date(now.getTime() - minuteCount * 60_000);

  expect(formatPostAge(publishedAt.toISOString(), now)).toBe(expectedText);
});
