import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {KeyValueStorage} from '@/adapters/storage/types';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  /** `device`, `detect` or a two-letter language code. */
  dreamLanguage: z.string().catch('device'),
});

export type Preferences = z.infer<typeof preferencesSchema>;

type PreferencesState = {
  preferences: Preferences;
  loadPreferences: () => Promise<void>;
  updatePreferences: (values: Partial<Preferences>) => Promise<void>;
};

export type PreferencesStore = StoreApi<PreferencesState>;

/** Preferences belong to the device, so they also apply before sign-in. */
export function createPreferencesStore(
  storage: KeyValueStorage,
): PreferencesStore {
  return createStore<PreferencesState>((set, get) => ({
    preferences: {appearance: 'system', dreamLanguage: 'device'},

    async loadPreferences() {
      const json = await storage.getItem(STORAGE_KEY);
      if (json) {
        set({preferences: preferencesSchema.parse(JSON.parse(json))});
      }
    },

    async updatePreferences(values) {
      const preferences = {...get().preferences, ...values};
      set({preferences});
      await storage.setItem(STORAGE_KEY, JSON.stringify(preferences));
    },
  }));
}
