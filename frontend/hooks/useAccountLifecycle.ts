import {focusManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import type {Account} from '@/store/account';

import {useRuntime} from './useRuntime';

/** Passes foreground, background and network events to the account. */
export function useAccountLifecycle(account: Account): void {
  const {subscribeToNetwork} = useRuntime().adapters;

  useEffect(
    () =>
      subscribeToNetwork(() => {
        void account.refreshAccount();
        void account.queryClient.refetchQueries({
          type: 'active',
          predicate: query => query.state.status === 'error',
        });
      }),
    [account, subscribeToNetwork],
  );

  useEffect(() => {
    const {handleBackground, handleForeground} =
      account.recorderStore.getState();
    const subscription = AppState.addEventListener('change', appState => {
      focusManager.setFocused(appState !== 'background');
      if (appState === 'active') {
        void handleForeground();
        void account.refreshAccount();
      } else if (appState === 'background') {
        void handleBackground();
        account.playbackStore.getState().stopPlayback();
      }
    });
    return () => subscription.remove();
  }, [account]);
}
