import type {Dream} from '@moonwake/contracts/dream';
import {createDreamRequestSchema} from '@moonwake/contracts/dreamRequests';
import {
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_BODY_LENGTH,
} from '@moonwake/contracts/limits';
import {normalizeTags} from '@moonwake/contracts/tags';
import {
  countCharacters,
  removeUnstorableCharacters,
} from '@moonwake/contracts/text';

export type DraftErrors = {body?: string; title?: string; tags?: string};

/** Accepts `flying, sea` and `#flying #sea`. */
export function parseTags(text: string): string[] {
  return normalizeTags(
    removeUnstorableCharacters(text).split(/[,，、\n]|\s[#＃]/),
  );
}

/**
 * Returns what prevents a save. A long body does not: it is saved whole and then
 * split. A short body does not if a recording can still provide the text.
 */
export function findDraftErrors(
  {title, body, tags}: Pick<Dream, 'title' | 'body' | 'tags'>,
  hasRecordings: boolean,
): DraftErrors {
  const {shape} = createDreamRequestSchema;
  const errors: DraftErrors = {};
  if (!hasRecordings && countCharacters(body) < MIN_BODY_LENGTH) {
    errors.body = `Add a few more words: at least ${MIN_BODY_LENGTH} characters.`;
  }
  if (countCharacters(title ?? '') > MAX_TITLE_LENGTH) {
    errors.title = `Keep the title to ${MAX_TITLE_LENGTH} characters.`;
  }
  if (!shape.tags.safeParse(tags).success) {
    errors.tags = `Use up to ${MAX_TAG_COUNT} tags of up to ${MAX_TAG_LENGTH} characters.`;
  }
  return errors;
}
