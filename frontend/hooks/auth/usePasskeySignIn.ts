import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {createPasskeySession} from '@/services/passkeyApi';

import {useRuntime} from '../useRuntime';

export function usePasskeySignIn(): UseMutationResult<void, Error, void> {
  const {adapters, publicClient, sessionStore} = useRuntime();
  return useMutation({
    async mutationFn() {
      const session = await createPasskeySession(
        publicClient,
        adapters.passkeys,
      );
      if (session) {
        await sessionStore.getState().signIn(session);
      }
    },
  });
}
