import type {Session} from '@moonwake/contracts/auth';
import type {User} from '@moonwake/contracts/user';
import type {QueryClient} from '@tanstack/react-query';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Billing} from '@/adapters/billing/types';
import type {Adapters} from '@/adapters/types';
import {createApiClient, type ApiClient} from '@/services/apiClient';
import {fetchEntitlement, verifyReceipt} from '@/services/billingApi';
import {revokeSession} from '@/services/sessionApi';
import {fetchUser} from '@/services/userApi';
import {createJournal, type Journal} from '@/sync/journal';
import {ignoreError} from '@/utils/ignoreError';

import {createMeterStore, type MeterStore} from './meterStore';
import {createPlaybackStore, type PlaybackStore} from './playbackStore';
import {createQueryClient} from './queryClient';
import {createRecorderStore, type RecorderStore} from './recorderStore';
import {writeStoredSession} from './storedSession';

/** Everything that belongs to one signed-in user. Nothing in it outlives sign-out. */
export type Account = {
  id: string;
  client: ApiClient;
  queryClient: QueryClient;
  journal: Journal;
  billing: Billing;
  userStore: StoreApi<User>;
  connectionStore: StoreApi<{isReachable: boolean}>;
  recorderStore: RecorderStore;
  meterStore: MeterStore;
  playbackStore: PlaybackStore;
  /** Stores a User that the server has returned. */
  setUser: (user: User) => void;
  /** Syncs the journal and reloads the user. Never rejects. */
  refreshAccount: () => Promise<void>;
  /** Keeps a recording in progress, then aborts every request. */
  closeAccount: () => Promise<void>;
  revokeToken: () => Promise<void>;
};

type Options = {
  adapters: Adapters;
  session: Session;
  getTranscriptionLanguage: () => string | null;
  onUnauthenticated: () => void;
};

export function createAccount({
  adapters,
  session,
  getTranscriptionLanguage,
  onUnauthenticated,
}: Options): Account {
  const {token} = session;
  const abortController = new AbortController();
  const userStore = createStore(() => session.user);
  const connectionStore = createStore(() => ({isReachable: true}));
  const client = createApiClient({
    baseUrl: adapters.apiBaseUrl,
    token,
    signal: abortController.signal,
    onUnauthenticated,
    onRequestSettled: isReachable => connectionStore.setState({isReachable}),
  });
  const queryClient = createQueryClient();
  const journal = createJournal({
    accountId: session.user.id,
    client,
    keyValueStorage: adapters.keyValueStorage,
    recordingFiles: adapters.recordingFiles,
    createId: adapters.createId,
    getCurrentTime: () => new Date(),
    getTranscriptionLanguage,
  });
  const meterStore = createMeterStore();
  const recorderStore = createRecorderStore({...adapters, journal, meterStore});
  const playbackStore = createPlaybackStore({...adapters, client});

  // A player and the recorder cannot share the audio session.
  recorderStore.subscribe(({phase}) => {
    if (phase === 'starting') {
      playbackStore.getState().stopPlayback();
    }
  });

  function setUser(user: User): void {
    if (!abortController.signal.aborted) {
      userStore.setState(user, true);
      writeStoredSession(adapters.secureStorage, {token, user}).catch(
        ignoreError,
      );
    }
  }

  async function refreshUser(): Promise<void> {
    const previousUser = userStore.getState();
    const user = await fetchUser(client);
    // An update that finished during the request is newer than this response.
    if (userStore.getState() === previousUser) {
      setUser(user);
    }
  }

  return {
    id: session.user.id,
    client,
    queryClient,
    journal,
    billing: adapters.createBilling({
      id: session.user.id,
      verifyReceipt: request => verifyReceipt(client, request).then(setUser),
      fetchEntitlement: () => fetchEntitlement(client),
    }),
    userStore,
    connectionStore,
    recorderStore,
    meterStore,
    playbackStore,
    setUser,

    async refreshAccount() {
      await Promise.all([
        journal.syncAllRecords(),
        refreshUser().catch(ignoreError),
      ]);
    },

    async closeAccount() {
      abortController.abort();
      playbackStore.getState().stopPlayback();
      await recorderStore.getState().stopRecording();
      await journal.closeJournal();
      queryClient.clear();
    },

    // This client has no abort signal, so the request outlives `closeAccount`.
    revokeToken: () =>
      revokeSession(createApiClient({baseUrl: adapters.apiBaseUrl, token})),
  };
}
