import {splitText} from '@/utils/splitText';

import {applyEdit} from './changes';
import {createEmptyRecord, getSavedFields} from './record';
import type {DreamRecord} from './types';

/** Returns the text that stays in `record` and a new dream with the remainder. */
export function splitRecord(
  record: DreamRecord,
  createId: () => string,
): {firstBody: string; secondRecord: DreamRecord} {
  const fields = getSavedFields(record);
  const [firstBody, secondBody] = splitText(fields.body);
  // Journal lists the newest first, so this sorts the second part below the first.
  const createdAt = new Date(Date.parse(record.createdAt) - 1).toISOString();
  const secondRecord = applyEdit(
    {...createEmptyRecord(createId()), createdAt},
    {conflictCopyId: createId(), fields: {...fields, body: secondBody}},
  );
  return {firstBody, secondRecord};
}
