import {sessionSchema, type Session} from '@moonwake/contracts/auth';

import type {SecureStorage} from '@/adapters/storage/types';

const STORAGE_KEY = 'session';

export async function readStoredSession(
  secureStorage: SecureStorage,
): Promise<Session | null> {
  try {
    const json = await secureStorage.getItem(STORAGE_KEY);
    return json ? sessionSchema.parse(JSON.parse(json)) : null;
  } catch {
    // After a backup restore, Android has the value but not its decryption key.
    return null;
  }
}

export function writeStoredSession(
  secureStorage: SecureStorage,
  session: Session,
): Promise<void> {
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}

export function removeStoredSession(
  secureStorage: SecureStorage,
): Promise<void> {
  return secureStorage.removeItem(STORAGE_KEY);
}
