import {QueryClientProvider} from '@tanstack/react-query';
import {useState, type ReactElement, type ReactNode} from 'react';

import type {Adapters} from '@/adapters/types';
import {useAppStartup} from '@/hooks/useAppStartup';
import {RuntimeContext} from '@/hooks/useRuntime';
import {createAppRuntime} from '@/store/appRuntime';
import {createQueryClient} from '@/store/queryClient';

type Props = {adapters: Adapters; children: ReactNode};

export default function RuntimeProvider({
  adapters,
  children,
}: Props): ReactElement {
  const [runtime] = useState(() => createAppRuntime(adapters));
  // Serves the sign-in screens. Each account has its own client.
  const [queryClient] = useState(createQueryClient);
  const isReady = useAppStartup(runtime);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        {isReady && children}
      </QueryClientProvider>
    </RuntimeContext>
  );
}
