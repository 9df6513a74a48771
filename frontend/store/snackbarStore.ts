import {createStore, type StoreApi} from 'zustand/vanilla';

type SnackbarState = {
  message: string | null;
  showSnackbar: (message: string) => void;
  hideSnackbar: () => void;
};

export type SnackbarStore = StoreApi<SnackbarState>;

export function createSnackbarStore(): SnackbarStore {
  return createStore<SnackbarState>(set => ({
    message: null,
    showSnackbar: message => set({message}),
    hideSnackbar: () => set({message: null}),
  }));
}
