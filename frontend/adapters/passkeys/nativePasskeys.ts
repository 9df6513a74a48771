import {create, get} from 'react-native-passkeys';

import type {Passkeys} from './types';

// The library has no error codes. These are the texts of iOS, Android and WebAuthn.
const CANCELLATION_PATTERN = /User cancelled|UserCancelled|NotAllowedError/;

function ignoreCancellation(error: unknown): null {
  if (CANCELLATION_PATTERN.test(String(error))) {
    return null;
  }
  throw error;
}

export const nativePasskeys: Passkeys = {
  createCredential: options => create(options).catch(ignoreCancellation),
  getAssertion: options => get(options).catch(ignoreCancellation),
};
