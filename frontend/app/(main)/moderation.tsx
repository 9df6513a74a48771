import {Redirect} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import NavigationBar from '@/components/common/NavigationBar';
import PageTitle from '@/components/common/PageTitle';
import Screen from '@/components/common/Screen';
import ReportedPostList from '@/components/moderation/ReportedPostList';
import {useUser} from '@/hooks/useAccount';

export default function ModerationRoute(): ReactElement {
  if (!useUser().isModerator) {
    return <Redirect href="/" />;
  }
  return (
    <Screen>
      <NavigationBar />
      <View className="px-5 pb-1">
        <PageTitle title="Moderation" />
      </View>
      <ReportedPostList />
    </Screen>
  );
}
