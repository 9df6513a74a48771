import {useLocalSearchParams} from 'expo-router';
import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import NavigationBar from '@/components/common/NavigationBar';
import RequestErrorNotice from '@/components/common/RequestErrorNotice';
import Screen from '@/components/common/Screen';
import ScrollPage from '@/components/common/ScrollPage';
import SkeletonCards from '@/components/common/SkeletonCards';
import PostActions from '@/components/feed/PostActions';
import PostContent from '@/components/feed/PostContent';
import PostGallery from '@/components/feed/PostGallery';
import {usePost} from '@/hooks/feed/usePost';
import {navigateBack} from '@/utils/navigation';

export default function PostDetailRoute(): ReactElement {
  const {id} = useLocalSearchParams<{id: string}>();
  const {data: post, error, isPending, refetch} = usePost(id);
  return (
    <Screen>
      <NavigationBar />
      <ScrollPage footer={post ? <PostActions post={post} /> : undefined}>
        <RequestErrorNotice error={error} onRetry={() => void refetch()} />
        {isPending && <SkeletonCards cardCount={2} />}
        {post === null && (
          <EmptyState
            icon="eye-off-outline"
            title="This dream isn’t available"
            message="It may have been made private or removed."
          >
            <Button label="Go back" onPress={navigateBack} />
          </EmptyState>
        )}
        {post && (
          <>
            <PostGallery media={post.media} />
            <PostContent post={post} titleVariant="subtitle" />
          </>
        )}
      </ScrollPage>
    </Screen>
  );
}
