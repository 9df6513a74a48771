import type {Post} from '@moonwake/contracts/posts';
import type {ReactElement} from 'react';

import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import {useReaction} from '@/hooks/feed/useReaction';
import {formatCount} from '@/utils/formatCount';

type Props = {post: Post};

export default function HeartButton({post}: Props): ReactElement {
  const {hasReacted, reactionCount, toggleReaction} = useReaction(post);
  return (
    <Touchable
      aria-label={`${hasReacted ? 'Remove your heart' : 'Add a heart'}, ${formatCount(reactionCount, 'heart')}`}
      className="min-h-11 min-w-11 flex-row items-center justify-end gap-1.5 pl-3"
      onPress={toggleReaction}
    >
      <Icon
        name={hasReacted ? 'heart' : 'heart-outline'}
        color={hasReacted ? 'error' : 'onSurfaceVariant'}
      />
      <Text variant="small" weight="bold">
        {reactionCount}
      </Text>
    </Touchable>
  );
}
