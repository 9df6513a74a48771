import type {NotificationSettings} from '@moonwake/contracts/push';
import {useMutation, useQuery} from '@tanstack/react-query';

import {
  fetchNotificationSettings,
  updateNotificationSettings,
} from '@/services/pushApi';
import {getErrorMessage} from '@/utils/errorMessages';

import {useAccount} from '../useAccount';
import {useSnackbar} from '../useSnackbar';

const QUERY_KEY = ['notification-settings'];

type SettingsControls = {
  /** Includes a change that is being saved. A failed change is reverted. */
  settings?: NotificationSettings;
  loadError: Error | null;
  reloadSettings: () => void;
  updateSettings: (changes: Partial<NotificationSettings>) => void;
};

export function useNotificationSettings(): SettingsControls {
  const {client, queryClient} = useAccount();
  const {showSnackbar} = useSnackbar();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchNotificationSettings(client),
  });
  const update = useMutation({
    // Mutations in one scope run in order.
    scope: {id: 'notification-settings'},
    mutationFn: (changes: Partial<NotificationSettings>) =>
      updateNotificationSettings(client, changes),
    onMutate: () => queryClient.cancelQueries({queryKey: QUERY_KEY}),
    onSuccess: settings => queryClient.setQueryData(QUERY_KEY, settings),
    onError: error => showSnackbar(getErrorMessage(error)),
  });
  const pendingChanges = update.isPending ? update.variables : {};

  return {
    settings: query.data && {...query.data, ...pendingChanges},
    loadError: query.error,
    reloadSettings: () => void query.refetch(),
    updateSettings: changes => update.mutate({...pendingChanges, ...changes}),
  };
}
