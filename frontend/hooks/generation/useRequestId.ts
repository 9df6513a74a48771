import {useRef} from 'react';

import {useRuntime} from '../useRuntime';

type SendWithId = <Result>(
  requestKey: string,
  sendRequest: (id: string) => Promise<Result>,
) => Promise<Result>;

/**
 * Gives a request its client id. An id is reused for the same `requestKey` until
 * a request succeeds, so a retry after a lost response is not charged again.
 */
export function useRequestId(): SendWithId {
  const {createId} = useRuntime().adapters;
  const idsByRequestKey = useRef(new Map<string, string>());
  return async (requestKey, sendRequest) => {
    const id = idsByRequestKey.current.get(requestKey) ?? createId();
    idsByRequestKey.current.set(requestKey, id);
    const result = await sendRequest(id);
    idsByRequestKey.current.delete(requestKey);
    return result;
  };
}
