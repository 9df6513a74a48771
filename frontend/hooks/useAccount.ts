import type {User} from '@moonwake/contracts/user';
import {createContext, use} from 'react';
import {useStore} from 'zustand';

import type {Account} from '@/store/account';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) {
    throw new Error('useAccount was called outside AccountProvider');
  }
  return account;
}

export function useUser(): User {
  return useStore(useAccount().userStore);
}

/** True if the last request did not reach the server. */
export function useIsOffline(): boolean {
  return useStore(useAccount().connectionStore, state => !state.isReachable);
}
