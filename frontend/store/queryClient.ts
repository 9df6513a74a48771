import {QueryClient} from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // An offline request fails at once, so the screen can show an error with a retry.
  const options = {networkMode: 'always', retry: false} as const;
  return new QueryClient({
    defaultOptions: {queries: options, mutations: {...options, gcTime: 0}},
  });
}
