import {useEffect, useMemo} from 'react';

import {
  buildSearchIndex,
  searchLabels,
  searchRecords,
} from '@/store/journalSearch';
import type {DreamRecord} from '@/sync/record/types';
import {parseSearchTerms} from '@/utils/textSearch';

export function useJournalSearch(
  records: DreamRecord[],
  query: string,
): {terms: string[]; results: DreamRecord[]} {
  useEffect(() => buildSearchIndex(records), [records]);
  // Not deferred: FlashList corrupts its layout when a render is interrupted.
  return useMemo(() => {
    const terms = parseSearchTerms(query);
    const labelledRecords = searchLabels(records, query);
    return {
      terms,
      results:
        labelledRecords.length > 0
          ? labelledRecords
          : searchRecords(records, terms),
    };
  }, [records, query]);
}
