import {useMutation, useQuery} from '@tanstack/react-query';

import type {PushPermission} from '@/adapters/push/types';

import {useRuntime} from '../useRuntime';
import {useSnackbar} from '../useSnackbar';

/** The permission is read again on foreground, because Settings can change it. */
export function usePushPermission(): {
  permission?: PushPermission;
  requestPermission: () => void;
} {
  const {push} = useRuntime().adapters;
  const {showSnackbar} = useSnackbar();
  const {data: permission, refetch} = useQuery({
    queryKey: ['push-permission'],
    queryFn: push.getPermission,
  });
  const request = useMutation({
    mutationFn: () => push.setEnabled(true),
    onSuccess: () => refetch(),
    onError: () => showSnackbar('Couldn’t turn on notifications.'),
  });
  return {permission, requestPermission: () => request.mutate()};
}
