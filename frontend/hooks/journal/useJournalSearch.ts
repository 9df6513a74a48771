import {useDeferredValue, useEffect, useMemo} from 'react';

import {buildSearchIndex, searchRecords} from '@/store/journalSearch';
import type {DreamRecord} from '@/sync/record/types';
import {parseSearchTerms} from '@/utils/textSearch';

export function useJournalSearch(
  records: DreamRecord[],
  query: string,
): {terms: string[]; results: DreamRecord[]} {
  const deferredQuery = useDeferredValue(query);
  useEffect(() => buildSearchIndex(records), [records]);
  return useMemo(() => {
    const terms = parseSearchTerms(deferredQuery);
    return {terms, results: searchRecords(records, terms)};
  }, [records, deferredQuery]);
}
