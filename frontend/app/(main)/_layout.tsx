import type {ReactElement} from 'react';
import {useStore} from 'zustand';

import AccountProvider from '@/components/app/AccountProvider';
import MainStack from '@/components/app/MainStack';
import {useRuntime} from '@/hooks/useRuntime';

export const unstable_settings = {anchor: '(tabs)'};

export default function MainLayout(): ReactElement | null {
  const account = useStore(useRuntime().sessionStore, state => state.account);
  return (
    account && (
      <AccountProvider key={account.id} account={account}>
        <MainStack />
      </AccountProvider>
    )
  );
}
