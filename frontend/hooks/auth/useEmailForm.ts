import {emailSchema} from '@moonwake/contracts/auth';
import {useMutation} from '@tanstack/react-query';
import {router} from 'expo-router';
import {useState} from 'react';
import {useStore} from 'zustand';

import {requestSignInCode} from '@/services/sessionApi';

import {useRuntime} from '../useRuntime';

type EmailForm = {
  email: string;
  emailError?: string;
  requestError: Error | null;
  isSubmitting: boolean;
  hasSessionExpired: boolean;
  changeEmail: (email: string) => void;
  submitEmail: () => void;
};

export function useEmailForm(): EmailForm {
  const {publicClient, sessionStore} = useRuntime();
  const hasSessionExpired = useStore(
    sessionStore,
    state => state.hasSessionExpired,
  );
  const [email, setEmail] = useState('');
  const [emailError, setEmailError] = useState<string>();
  const codeRequest = useMutation({
    mutationFn: (address: string) => requestSignInCode(publicClient, address),
    onSuccess: (_result, address) =>
      router.navigate({pathname: '/code', params: {email: address}}),
  });

  return {
    email,
    emailError,
    requestError: codeRequest.error,
    isSubmitting: codeRequest.isPending,
    hasSessionExpired,
    changeEmail(value) {
      setEmail(value);
      setEmailError(undefined);
    },
    submitEmail() {
      const result = emailSchema.safeParse(email);
      if (!result.success) {
        setEmailError('Enter an address like you@example.com.');
      } else if (!codeRequest.isPending) {
        codeRequest.mutate(result.data);
      }
    },
  };
}
