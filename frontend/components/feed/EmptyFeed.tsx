import type {FeedScope} from '@moonwake/contracts/posts';
import {router} from 'expo-router';
import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';

type Props = {scope: FeedScope};

export default function EmptyFeed({scope}: Props): ReactElement {
  return scope === 'friends' ? (
    <EmptyState
      title="Add friends to see their dreams."
      message="Whatever your friends share appears here."
    >
      <Button
        label="Find friends"
        onPress={() => router.navigate('/friends')}
      />
    </EmptyState>
  ) : (
    <EmptyState
      title="The world is still asleep"
      message="Nobody has shared a dream yet. Open one of yours and make it public."
    >
      <Button label="Open Journal" onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}
