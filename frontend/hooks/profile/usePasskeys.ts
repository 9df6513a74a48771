import type {Passkey} from '@moonwake/contracts/passkeys';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  deletePasskey,
  fetchPasskeys,
  registerPasskey,
} from '@/services/passkeyApi';
import {getErrorMessage} from '@/utils/errorMessages';

import {useAccount} from '../useAccount';
import {useRuntime} from '../useRuntime';
import {useSnackbar} from '../useSnackbar';

const QUERY_KEY = ['passkeys'];

export function usePasskeyList(): UseQueryResult<Passkey[]> {
  const {client} = useAccount();
  return useQuery({queryKey: QUERY_KEY, queryFn: () => fetchPasskeys(client)});
}

export function usePasskeyRegistration(): UseMutationResult<
  Passkey | null,
  Error,
  void
> {
  const {passkeys} = useRuntime().adapters;
  const {client, queryClient} = useAccount();
  return useMutation({
    mutationFn: () => registerPasskey(client, passkeys),
    onSuccess: () => queryClient.invalidateQueries({queryKey: QUERY_KEY}),
  });
}

export function usePasskeyRemoval(
  passkeyId: string,
): UseMutationResult<void, Error, void> {
  const {client, queryClient} = useAccount();
  const {showSnackbar} = useSnackbar();
  return useMutation({
    mutationFn: () => deletePasskey(client, passkeyId),
    onSuccess: () => queryClient.invalidateQueries({queryKey: QUERY_KEY}),
    onError: error => showSnackbar(getErrorMessage(error)),
  });
}
