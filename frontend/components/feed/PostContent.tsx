import type {PostDetail} from '@moonwake/contracts/posts';
import {collapseWhitespace} from '@moonwake/contracts/text';
import type {ReactElement} from 'react';

import Text from '@/components/common/Text';

import PostByline from './PostByline';
import ThemeChips from './ThemeChips';

type Props = {post: PostDetail; titleVariant: 'subtitle' | 'heading'};

export default function PostContent({post, titleVariant}: Props): ReactElement {
  return (
    <>
      {post.title !== null && (
        <Text role="heading" variant={titleVariant}>
          {collapseWhitespace(post.title)}
        </Text>
      )}
      <PostByline post={post} />
      <Text variant="dream">{post.body}</Text>
      <ThemeChips themes={post.themes} />
    </>
  );
}
