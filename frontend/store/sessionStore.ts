import type {Session} from '@moonwake/contracts/auth';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Adapters} from '@/adapters/types';
import {requestAccountDeletion} from '@/services/accountApi';
import {ignoreError} from '@/utils/ignoreError';
import {hasErrorCode} from '@/utils/requestError';

import {createAccount, type Account} from './account';
import {eraseAccountData} from './eraseAccountData';
import {
  readStoredSession,
  removeStoredSession,
  writeStoredSession,
} from './storedSession';

type SessionState = {
  account: Account | null;
  /** True if the server, not the user, ended the last session. */
  hasSessionExpired: boolean;
  /** Signs in from secure storage without using the network. */
  restoreSession: () => Promise<void>;
  signIn: (session: Session) => Promise<void>;
  signOut: () => Promise<void>;
  /** Deletes the account on the server, then all of its data on this device. */
  deleteAccount: () => Promise<void>;
};

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(
  adapters: Adapters,
  getTranscriptionLanguage: () => string | null,
): SessionStore {
  const {secureStorage} = adapters;
  let isEndingSession = false;
  // A 401 after a deletion request without a response means that it succeeded.
  let hasUnansweredDeletion = false;

  function openAccount(session: Session): void {
    const account = createAccount({
      adapters,
      session,
      getTranscriptionLanguage,
      onUnauthenticated: () =>
        void endSession(hasUnansweredDeletion ? 'deleted' : 'expired'),
    });
    // A user from the server proves that the account still exists.
    account.userStore.subscribe(() => {
      hasUnansweredDeletion = false;
    });
    store.setState({account, hasSessionExpired: false});
    void account.refreshAccount();
  }

  /** Unsynced dreams stay in storage until the same account signs in again. */
  async function endSession(
    reason: 'signed_out' | 'expired' | 'deleted',
  ): Promise<void> {
    const {account} = store.getState();
    if (!account || isEndingSession) {
      return;
    }
    isEndingSession = true;
    await account.closeAccount();
    // Stops notifications even if the server cannot be told of the sign-out.
    adapters.push.setEnabled(false).catch(ignoreError);
    await removeStoredSession(secureStorage).catch(ignoreError);
    await account.journal.clearSyncedData().catch(ignoreError);
    await adapters.clearFileCaches().catch(ignoreError);
    if (reason === 'deleted') {
      await eraseAccountData(adapters, account).catch(ignoreError);
    }
    isEndingSession = false;
    hasUnansweredDeletion = false;
    store.setState({account: null, hasSessionExpired: reason === 'expired'});
  }

  const store = createStore<SessionState>((_set, get) => ({
    account: null,
    hasSessionExpired: false,

    async restoreSession() {
      const session = await readStoredSession(secureStorage);
      if (session) {
        openAccount(session);
      }
    },

    async signIn(session) {
      await writeStoredSession(secureStorage, session);
      openAccount(session);
    },

    signOut() {
      // Not awaited, so that signing out works offline.
      get().account?.revokeToken().catch(ignoreError);
      return endSession('signed_out');
    },

    async deleteAccount() {
      const {account} = get();
      if (!account) {
        return;
      }
      // A concurrent request can get a 401 first, which must not abort this one.
      isEndingSession = true;
      try {
        await requestAccountDeletion(account.client);
      } catch (error) {
        hasUnansweredDeletion ||= hasErrorCode(error, 'unreachable');
        throw error;
      } finally {
        isEndingSession = false;
      }
      await endSession('deleted');
    },
  }));
  return store;
}
