import type {Post} from '@moonwake/contracts/posts';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import ChipButton from '@/components/common/ChipButton';
import BlockDialog from '@/components/friends/BlockDialog';
import {useAccount} from '@/hooks/useAccount';
import {navigateBack, openDream} from '@/utils/navigation';

import HeartButton from './HeartButton';
import ReportSheet from './ReportSheet';

type Props = {post: Post};

export default function PostActions({post}: Props): ReactElement {
  const isOwnPost = useAccount().id === post.author.id;
  const [overlay, setOverlay] = useState<'report' | 'block' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  return (
    <View className="flex-row items-center">
      <View className="flex-1 flex-row flex-wrap gap-x-2">
        {isOwnPost ? (
          <ChipButton
            label="Open in Journal"
            icon="book-outline"
            onPress={() => openDream(post.id)}
          />
        ) : (
          <>
            <ChipButton
              label="Report"
              icon="flag-outline"
              onPress={() => setOverlay('report')}
            />
            <ChipButton
              label="Block"
              icon="ban-outline"
              onPress={() => setOverlay('block')}
            />
          </>
        )}
      </View>
      <HeartButton post={post} />
      {overlay === 'report' && (
        <ReportSheet
          postId={post.id}
          onReported={navigateBack}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'block' && (
        <BlockDialog
          user={post.author}
          onBlocked={navigateBack}
          onDismiss={closeOverlay}
        />
      )}
    </View>
  );
}
