import {useQuery} from '@tanstack/react-query';

import {registerPushToken} from '@/services/pushApi';

import {useAccount} from '../useAccount';
import {useRuntime} from '../useRuntime';
import {usePushPermission} from './usePushPermission';

/** Sends the device token once permitted, and on each foreground, since it can change. */
export function usePushRegistration(): void {
  const {push} = useRuntime().adapters;
  const {client} = useAccount();
  const {permission} = usePushPermission();

  useQuery({
    queryKey: ['push-token'],
    enabled: permission === 'granted',
    async queryFn() {
      const deviceToken = await push.register();
      if (deviceToken) {
        await registerPushToken(client, deviceToken);
      }
      return deviceToken;
    },
  });
}
