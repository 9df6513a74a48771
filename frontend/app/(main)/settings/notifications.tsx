import type {ReactElement} from 'react';
import {View} from 'react-native';

import NavigationBar from '@/components/common/NavigationBar';
import Notice from '@/components/common/Notice';
import PageTitle from '@/components/common/PageTitle';
import RequestErrorNotice from '@/components/common/RequestErrorNotice';
import Screen from '@/components/common/Screen';
import ScrollPage from '@/components/common/ScrollPage';
import SkeletonCards from '@/components/common/SkeletonCards';
import NotificationSwitch from '@/components/push/NotificationSwitch';
import PushPermissionPrompt from '@/components/push/PushPermissionPrompt';
import {useNotificationSettings} from '@/hooks/push/useNotificationSettings';
import {usePushPermission} from '@/hooks/push/usePushPermission';
import {useRuntime} from '@/hooks/useRuntime';

export default function NotificationsRoute(): ReactElement {
  const {openSettings} = useRuntime().adapters;
  const {permission} = usePushPermission();
  const {settings, loadError, reloadSettings, updateSettings} =
    useNotificationSettings();

  return (
    <Screen>
      <NavigationBar />
      <ScrollPage>
        <PageTitle
          title="Notifications"
          description="They make no sound and never show your dreams."
        />
        <PushPermissionPrompt message="Allow notifications on this phone to get the ones you choose below." />
        {permission === 'denied' && (
          <Notice
            title="Notifications are off on this phone"
            message="Allow them in Settings to get the ones you choose below."
            actions={[
              {label: 'Open Settings', onPress: () => void openSettings()},
            ]}
          />
        )}
        <RequestErrorNotice error={loadError} onRetry={reloadSettings} />
        {!settings && !loadError && <SkeletonCards cardCount={1} />}
        {settings && (
          <View>
            <NotificationSwitch
              label="Recap ready"
              description="When your monthly film is finished, on Ultra"
              isOn={settings.isRecapReadyEnabled}
              onChange={isOn => updateSettings({isRecapReadyEnabled: isOn})}
            />
            <NotificationSwitch
              label="Friend requests"
              description="When someone asks to be your friend"
              isOn={settings.isFriendRequestEnabled}
              onChange={isOn => updateSettings({isFriendRequestEnabled: isOn})}
            />
          </View>
        )}
      </ScrollPage>
    </Screen>
  );
}
