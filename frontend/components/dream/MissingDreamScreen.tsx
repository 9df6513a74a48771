import {router} from 'expo-router';
import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import NavigationBar from '@/components/common/NavigationBar';
import Screen from '@/components/common/Screen';
import ScrollPage from '@/components/common/ScrollPage';
import SkeletonCards from '@/components/common/SkeletonCards';
import {useLoadState} from '@/hooks/journal/useRecords';

/** Shown for a dream that is still loading or is not in the journal. */
export default function MissingDreamScreen(): ReactElement {
  const isLoading = useLoadState().status === 'loading';
  return (
    <Screen>
      <NavigationBar />
      <ScrollPage>
        {isLoading ? (
          <SkeletonCards cardCount={2} />
        ) : (
          <EmptyState
            icon="moon-outline"
            title="This dream isn’t here"
            message="It may have been deleted on another device."
          >
            <Button
              label="Back to Journal"
              onPress={() => router.dismissTo('/')}
            />
          </EmptyState>
        )}
      </ScrollPage>
    </Screen>
  );
}
