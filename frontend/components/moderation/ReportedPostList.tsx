import type {ReactElement} from 'react';

import EmptyState from '@/components/common/EmptyState';
import RemoteList from '@/components/common/RemoteList';
import {useReportedPosts} from '@/hooks/moderation/useReportedPosts';

import ReportedPostCard from './ReportedPostCard';

export default function ReportedPostList(): ReactElement {
  const {data: posts, error, refetch} = useReportedPosts();
  return (
    <RemoteList
      items={posts}
      error={error}
      emptyContent={
        <EmptyState
          icon="shield-checkmark-outline"
          title="Nothing to review"
          message="Reported dreams appear here."
        />
      }
      keyExtractor={({id}) => id}
      onRefresh={refetch}
      // The key closes an open dialog when the list recycles the card for another post.
      renderItem={({item}) => <ReportedPostCard key={item.id} post={item} />}
    />
  );
}
