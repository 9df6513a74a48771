import {
  quotaRefusalSchema,
  type QuotaRefusal,
} from '@moonwake/contracts/quotas';
import {useState} from 'react';

import {
  explainRequestError,
  type Explanation,
  type JobType,
} from '@/utils/generationMessages';
import {RequestError} from '@/utils/requestError';

/** Why the last request started no job. */
export type RefusalState = {
  refusal: QuotaRefusal | Explanation | null;
  setRefusal: (refusal: QuotaRefusal | Explanation | null) => void;
  showRequestError: (error: unknown, jobType: JobType) => void;
};

export function useRefusal(): RefusalState {
  const [refusal, setRefusal] = useState<RefusalState['refusal']>(null);
  return {
    refusal,
    setRefusal,
    showRequestError(error, jobType) {
      const details = error instanceof RequestError ? error.details : null;
      setRefusal(
        quotaRefusalSchema.safeParse(details).data ??
          explainRequestError(error, jobType),
      );
    },
  };
}
