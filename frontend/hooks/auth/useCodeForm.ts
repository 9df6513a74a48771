import {normalizeSignInCode} from '@moonwake/contracts/auth';
import {SIGN_IN_CODE_LENGTH} from '@moonwake/contracts/limits';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {requestSignInCode, verifySignInCode} from '@/services/sessionApi';
import {getErrorMessage} from '@/utils/errorMessages';
import {hasErrorCode} from '@/utils/requestError';

import {useRuntime} from '../useRuntime';

type CodeForm = {
  code: string;
  codeError?: string;
  requestError: Error | null;
  canSubmit: boolean;
  isSubmitting: boolean;
  isResending: boolean;
  hasResent: boolean;
  changeCode: (text: string) => void;
  submitCode: () => void;
  resendCode: () => void;
  retryRequest: () => void;
};

export function useCodeForm(email: string): CodeForm {
  const {publicClient, sessionStore} = useRuntime();
  const [code, setCode] = useState('');
  const resend = useMutation({
    mutationFn: () => requestSignInCode(publicClient, email),
  });
  const verification = useMutation({
    mutationFn: (value: string) =>
      verifySignInCode(publicClient, {email, code: value}).then(
        sessionStore.getState().signIn,
      ),
  });
  const isCodeInvalid = hasErrorCode(verification.error, 'code_invalid');

  function verifyCode(value: string): void {
    if (value.length === SIGN_IN_CODE_LENGTH && !verification.isPending) {
      resend.reset();
      verification.mutate(value);
    }
  }

  function resendCode(): void {
    setCode('');
    verification.reset();
    resend.mutate();
  }

  return {
    code,
    codeError: isCodeInvalid ? getErrorMessage(verification.error) : undefined,
    requestError: resend.error ?? (isCodeInvalid ? null : verification.error),
    canSubmit: code.length === SIGN_IN_CODE_LENGTH,
    isSubmitting: verification.isPending,
    isResending: resend.isPending,
    hasResent: resend.isSuccess,
    changeCode(text) {
      const value = normalizeSignInCode(text).slice(0, SIGN_IN_CODE_LENGTH);
      setCode(value);
      // A seventh digit leaves the code unchanged and must not use an attempt.
      if (value !== code) {
        verifyCode(value);
      }
    },
    submitCode: () => verifyCode(code),
    resendCode,
    retryRequest: resend.error ? resendCode : () => verifyCode(code),
  };
}
