import type {
  ModerationDecision,
  ReportedPost,
} from '@moonwake/contracts/moderation';
import {collapseWhitespace} from '@moonwake/contracts/text';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Dialog from '@/components/common/Dialog';
import Notice from '@/components/common/Notice';
import PostContent from '@/components/feed/PostContent';
import PostGallery from '@/components/feed/PostGallery';
import {REPORTED_POSTS_QUERY_KEY} from '@/hooks/moderation/useReportedPosts';
import {useAccessChange} from '@/hooks/sharing/useAccessChange';
import {resolveReports} from '@/services/moderationApi';
import {formatCount} from '@/utils/formatCount';

const CONFIRMATIONS = {
  upheld: {
    title: 'Hide this dream?',
    message: 'Only its author will see it. This can’t be undone.',
    confirmLabel: 'Hide dream',
    isDestructive: true,
  },
  dismissed: {
    title: 'Dismiss the reports?',
    message: 'The dream will be shown, except to the people who reported it.',
    confirmLabel: 'Dismiss reports',
  },
};

type Props = {post: ReportedPost};

export default function ReportedPostCard({post}: Props): ReactElement {
  const [decision, setDecision] = useState<ModerationDecision | null>(null);
  const {isPending, mutate} = useAccessChange(REPORTED_POSTS_QUERY_KEY);
  const closeDialog = (): void => setDecision(null);
  return (
    <Card testID={`reported-post-${post.id}`} className="mb-2.5 gap-3 p-4">
      <Notice
        tone={post.hidden ? 'warning' : 'info'}
        title={`${formatCount(post.reasons.length, 'report')} · ${post.hidden ? 'hidden for now' : 'still visible'}`}
        message={[...new Set(post.reasons)]
          .map(reason => `• ${collapseWhitespace(reason)}`)
          .join('\n')}
      />
      <PostGallery media={post.media} />
      <PostContent post={post} titleVariant="heading" />
      <View className="flex-row gap-2.5">
        <View className="flex-1">
          <Button
            label="Dismiss"
            variant="outline"
            onPress={() => setDecision('dismissed')}
          />
        </View>
        <View className="flex-1">
          <Button label="Hide" onPress={() => setDecision('upheld')} />
        </View>
      </View>
      {decision && (
        <Dialog
          {...CONFIRMATIONS[decision]}
          isBusy={isPending}
          onConfirm={() =>
            mutate(client => resolveReports(client, post.id, decision), {
              onSettled: closeDialog,
            })
          }
          onDismiss={closeDialog}
        />
      )}
    </Card>
  );
}
