import type {Post} from '@moonwake/contracts/posts';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Avatar from '@/components/common/Avatar';
import Text from '@/components/common/Text';
import {formatDisplayName, formatPostAge} from '@/utils/formatPost';

type Props = {post: Post};

export default function PostByline({post}: Props): ReactElement {
  const name = formatDisplayName(post.author);
  return (
    <View className="shrink flex-row items-center gap-2">
      <Avatar name={name} />
      <Text
        variant="small"
        weight="semibold"
        numberOfLines={1}
        className="shrink"
      >
        {name}
      </Text>
      <Text variant="small" color="onSurfaceVariant" className="shrink-0">
        · {formatPostAge(post.publishedAt)}
      </Text>
    </View>
  );
}
