import type {Adapters} from '@/adapters/types';
import {createApiClient, type ApiClient} from '@/services/apiClient';
import {resolveTranscriptionLanguage} from '@/utils/dreamLanguage';

import {
  createPreferencesStore,
  type PreferencesStore,
} from './preferencesStore';
import {createSessionStore, type SessionStore} from './sessionStore';
import {createSnackbarStore, type SnackbarStore} from './snackbarStore';

/** The state that exists whether or not a user is signed in. */
export type AppRuntime = {
  adapters: Adapters;
  /** Sends no token. */
  publicClient: ApiClient;
  preferencesStore: PreferencesStore;
  sessionStore: SessionStore;
  snackbarStore: SnackbarStore;
};

export function createAppRuntime(adapters: Adapters): AppRuntime {
  const preferencesStore = createPreferencesStore(adapters.keyValueStorage);
  return {
    adapters,
    publicClient: createApiClient({baseUrl: adapters.apiBaseUrl}),
    preferencesStore,
    sessionStore: createSessionStore(adapters, () =>
      resolveTranscriptionLanguage(
        preferencesStore.getState().preferences.dreamLanguage,
      ),
    ),
    snackbarStore: createSnackbarStore(),
  };
}
