import {router} from 'expo-router';
import type {ReactElement} from 'react';

import ListRow from '@/components/common/ListRow';
import {useNotificationSettings} from '@/hooks/push/useNotificationSettings';
import {usePushPermission} from '@/hooks/push/usePushPermission';

export default function NotificationsRow(): ReactElement {
  const {permission} = usePushPermission();
  const {settings} = useNotificationSettings();
  const isOn =
    permission === 'granted' && Object.values(settings ?? {}).includes(true);

  return (
    <ListRow
      label="Notifications"
      value={settings && (isOn ? 'On' : 'Off')}
      onPress={() => router.navigate('/settings/notifications')}
    />
  );
}
