import {MAX_EXCERPT_LENGTH, type Post} from '@moonwake/contracts/posts';
import {collapseWhitespace} from '@moonwake/contracts/text';
import {router} from 'expo-router';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import Card from '@/components/common/Card';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';

import HeartButton from './HeartButton';
import PostByline from './PostByline';
import PostMedia from './PostMedia';
import ThemeChips from './ThemeChips';

type Props = {post: Post; isPlaying: boolean};

function PostCard({post, isPlaying}: Props): ReactElement {
  const [mediaItem] = post.media;
  const isTruncated = Array.from(post.excerpt).length === MAX_EXCERPT_LENGTH;
  return (
    <Card testID="post-card" className="mb-2.5">
      <Touchable
        accessibilityHint="Opens the whole dream"
        onPress={() => router.navigate(`/post/${post.id}`)}
      >
        {mediaItem && (
          <View className="pointer-events-none overflow-hidden rounded-t-card">
            <PostMedia
              item={mediaItem}
              size="thumbnail"
              isPlaying={isPlaying}
            />
          </View>
        )}
        <View className="gap-2 px-4 pt-3.5">
          {post.title !== null && (
            <Text variant="heading">{collapseWhitespace(post.title)}</Text>
          )}
          {/* Without media, the text is set as a quotation. */}
          <View
            className={mediaItem ? '' : 'border-l-[3px] border-primary pl-3'}
          >
            <Text
              variant={mediaItem ? 'small' : 'body'}
              color={mediaItem ? 'onSurfaceVariant' : 'onSurface'}
            >
              {collapseWhitespace(post.excerpt)}
              {isTruncated && '…'}
            </Text>
          </View>
          <ThemeChips themes={post.themes} />
        </View>
      </Touchable>
      <View className="flex-row items-center justify-between px-4 py-1">
        <PostByline post={post} />
        <HeartButton post={post} />
      </View>
    </Card>
  );
}

export default memo(PostCard);
