import {router, useLocalSearchParams} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import NavigationBar from '@/components/common/NavigationBar';
import PageTitle from '@/components/common/PageTitle';
import RemoteList from '@/components/common/RemoteList';
import Screen from '@/components/common/Screen';
import MediaViewer from '@/components/media/MediaViewer';
import PushPermissionPrompt from '@/components/push/PushPermissionPrompt';
import EmptyRecaps from '@/components/recaps/EmptyRecaps';
import RecapCard from '@/components/recaps/RecapCard';
import {useRecaps} from '@/hooks/recaps/useRecaps';
import {useUser} from '@/hooks/useAccount';
import {formatMonth} from '@/utils/dates';
import {isReadyItem} from '@/utils/mediaItems';

export default function RecapsRoute(): ReactElement {
  // The playing recap is a parameter, so that a notification can open it.
  const {id: playingId} = useLocalSearchParams<{id?: string}>();
  const {tier} = useUser();
  const {data: recaps, error, refetch} = useRecaps();
  const pushPrompt =
    tier === 'ultra' ? (
      <PushPermissionPrompt message="We can tell you when a new recap is ready." />
    ) : null;
  const playingRecap = recaps?.find(
    recap => recap.id === playingId && isReadyItem(recap),
  );

  return (
    <Screen>
      <NavigationBar />
      <View className="px-5">
        <PageTitle title="Recaps" />
      </View>
      <RemoteList
        items={recaps}
        error={error}
        emptyContent={
          <>
            <EmptyRecaps />
            {pushPrompt}
          </>
        }
        ListFooterComponent={pushPrompt}
        keyExtractor={({id}) => id}
        onRefresh={refetch}
        renderItem={({item}) => (
          <RecapCard
            recap={item}
            onPlay={() => router.setParams({id: item.id})}
          />
        )}
      />
      {playingRecap && (
        <MediaViewer
          key={playingRecap.id}
          media={[playingRecap]}
          title={formatMonth(playingRecap.month)}
          canShare
          onDismiss={() => router.setParams({id: undefined})}
        />
      )}
    </Screen>
  );
}
