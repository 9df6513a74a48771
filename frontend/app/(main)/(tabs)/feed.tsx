import type {FeedScope} from '@moonwake/contracts/posts';
import {useState, type ReactElement} from 'react';

import IndexTabs, {type IndexTab} from '@/components/common/IndexTabs';
import Screen from '@/components/common/Screen';
import TabHeader from '@/components/common/TabHeader';
import FeedList from '@/components/feed/FeedList';
import FriendsButton from '@/components/friends/FriendsButton';

const TABS: IndexTab<FeedScope>[] = [
  {value: 'world', label: 'World', pageColor: 'surfaceVariant'},
  {value: 'friends', label: 'Friends', pageColor: 'surfaceVariant'},
];

export default function FeedRoute(): ReactElement {
  const [scope, setScope] = useState<FeedScope>('world');
  return (
    <Screen>
      <TabHeader title="Feed">
        <FriendsButton />
      </TabHeader>
      <IndexTabs tabs={TABS} selectedValue={scope} onSelect={setScope} />
      <FeedList key={scope} scope={scope} />
    </Screen>
  );
}
