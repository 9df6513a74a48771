import {useEffect} from 'react';

import {useAccount} from '../useAccount';
import {USAGE_QUERY_KEY} from '../useUsage';

/** Reloads the usage whenever `activeJobs` loses a job, which may have been refunded. */
export function useUsageRefresh(activeJobs: {id: string}[]): void {
  const {queryClient} = useAccount();
  const activeIds = activeJobs.map(({id}) => id).join();
  useEffect(() => {
    if (activeIds !== '') {
      return () =>
        void queryClient.invalidateQueries({queryKey: USAGE_QUERY_KEY});
    }
  }, [activeIds, queryClient]);
}
