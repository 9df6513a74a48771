import {useStore} from 'zustand';

import type {Preferences} from '@/store/preferencesStore';

import {useRuntime} from './useRuntime';
import {useSnackbar} from './useSnackbar';

export function usePreferences(): Preferences & {
  updatePreferences: (values: Partial<Preferences>) => void;
} {
  const {preferences, updatePreferences} = useStore(
    useRuntime().preferencesStore,
  );
  const {showStorageError} = useSnackbar();
  return {
    ...preferences,
    updatePreferences: values =>
      void updatePreferences(values).catch(showStorageError),
  };
}
