import {useStore} from 'zustand';

import {STORAGE_ERROR_MESSAGE} from '@/utils/errorMessages';

import {useRuntime} from './useRuntime';

type SnackbarActions = {
  showSnackbar: (message: string) => void;
  showStorageError: () => void;
};

export function useSnackbar(): SnackbarActions {
  const showSnackbar = useStore(
    useRuntime().snackbarStore,
    state => state.showSnackbar,
  );
  return {
    showSnackbar,
    showStorageError: () => showSnackbar(STORAGE_ERROR_MESSAGE),
  };
}
