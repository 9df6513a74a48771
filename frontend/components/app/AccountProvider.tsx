import {QueryClientProvider} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {Portal} from 'react-native-paper';

import {AccountContext} from '@/hooks/useAccount';
import {useAccountLifecycle} from '@/hooks/useAccountLifecycle';
import type {Account} from '@/store/account';

type Props = {account: Account; children: ReactNode};

export default function AccountProvider({
  account,
  children,
}: Props): ReactElement {
  useAccountLifecycle(account);
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        {/* Dialogs and sheets render here, inside the account's contexts. */}
        <Portal.Host>{children}</Portal.Host>
      </QueryClientProvider>
    </AccountContext>
  );
}
