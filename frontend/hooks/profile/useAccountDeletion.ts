import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {useAccount} from '../useAccount';
import {useRuntime} from '../useRuntime';
import {useSnackbar} from '../useSnackbar';

export function useAccountDeletion(): UseMutationResult<void, Error, void> {
  const {sessionStore} = useRuntime();
  const {refreshAccount} = useAccount();
  const {showSnackbar} = useSnackbar();

  return useMutation({
    mutationFn: () => sessionStore.getState().deleteAccount(),
    onSuccess: () => showSnackbar('Your account has been deleted.'),
    // `deleteAccount` does not sign out on a 401. This request does.
    onError: () => void refreshAccount(),
  });
}
