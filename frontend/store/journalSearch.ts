import {normalizeTag} from '@moonwake/contracts/tags';
import {foldText} from '@moonwake/contracts/text';

import {getLatestFields} from '@/sync/record/record';
import type {DreamRecord} from '@/sync/record/types';

const INDEX_BATCH_SIZE = 200;

// Records are immutable, so an edit creates a new key and nothing goes stale.
const foldedTextByRecord = new WeakMap<DreamRecord, string>();

function getFoldedText(record: DreamRecord): string {
  let foldedText = foldedTextByRecord.get(record);
  if (foldedText === undefined) {
    const {title, body, tags} = getLatestFields(record);
    foldedText = foldText(
      [title, body, ...tags, ...(record.snapshot?.themes ?? [])].join('\n'),
    );
    foldedTextByRecord.set(record, foldedText);
  }
  return foldedText;
}

/** Returns the records whose title, text, tags and themes contain every term. */
export function searchRecords(
  records: DreamRecord[],
  terms: string[],
): DreamRecord[] {
  return records.filter(record =>
    terms.every(term => getFoldedText(record).includes(term)),
  );
}

/** For a query such as `#car`, returns the records with exactly that tag or theme. */
export function searchLabels(
  records: DreamRecord[],
  query: string,
): DreamRecord[] {
  const label = normalizeTag(query);
  return query.startsWith('#')
    ? records.filter(
        record =>
          record.snapshot?.themes.includes(label) ||
          getLatestFields(record).tags.includes(label),
      )
    : [];
}

/**
 * Folds the records in short batches, ahead of the first keystroke.
 * Returns a function that cancels the remaining batches.
 */
export function buildSearchIndex(records: DreamRecord[]): () => void {
  let timer = setTimeout(() => indexBatch(0));

  function indexBatch(startIndex: number): void {
    const endIndex = startIndex + INDEX_BATCH_SIZE;
    records.slice(startIndex, endIndex).forEach(getFoldedText);
    if (endIndex < records.length) {
      timer = setTimeout(() => indexBatch(endIndex));
    }
  }

  return () => clearTimeout(timer);
}
