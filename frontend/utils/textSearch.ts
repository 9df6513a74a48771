import {collapseWhitespace, foldText} from '@moonwake/contracts/text';

const EXCERPT_LENGTH = 200;
const EXCERPT_LEAD_LENGTH = 24;

export type TextSegment = {text: string; isMatch: boolean};

export function parseSearchTerms(query: string): string[] {
  return foldText(query)
    .split(/\s+/)
    .map(term => term.replace(/^#/, ''))
    .filter(term => term !== '');
}

/** Converts an offset in `foldText(text)` to a count of `characters`. */
function findCharacterIndex(
  characters: string[],
  foldedOffset: number,
): number {
  // Binary search for the longest prefix whose folded form ends by the offset.
  let low = 0;
  let high = characters.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldText(characters.slice(0, middle).join('')).length <= foldedOffset) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** Returns one line of `body` that starts shortly before the first match. */
export function createExcerpt(body: string, terms: string[] = []): string {
  // A line break would end the last visible line without an ellipsis.
  const text = collapseWhitespace(body);
  const characters = Array.from(text);
  const offsets = terms
    .map(term => foldText(text).indexOf(term))
    .filter(offset => offset >= 0);
  const matchIndex =
    offsets.length > 0
      ? findCharacterIndex(characters, Math.min(...offsets))
      : 0;
  if (matchIndex <= 2 * EXCERPT_LEAD_LENGTH) {
    return characters.slice(0, EXCERPT_LENGTH).join('');
  }
  const leadIndex = matchIndex - EXCERPT_LEAD_LENGTH;
  const startIndex =
    leadIndex + characters.slice(leadIndex, matchIndex).indexOf(' ') + 1;
  return `…${characters.slice(startIndex, startIndex + EXCERPT_LENGTH).join('')}`;
}

/** Splits a short `text` into the runs that match one of `terms` and the rest. */
export function splitByMatches(text: string, terms: string[]): TextSegment[] {
  if (terms.length === 0) {
    return [{text, isMatch: false}];
  }
  const foldedText = foldText(text);
  const isMatchAtOffset = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    let offset = foldedText.indexOf(term);
    while (offset >= 0) {
      isMatchAtOffset.fill(true, offset, offset + term.length);
      offset = foldedText.indexOf(term, offset + term.length);
    }
  }

  const segments: TextSegment[] = [];
  let foldedOffset = 0;
  for (const character of text) {
    const foldedLength = foldText(character).length;
    const isMatch = isMatchAtOffset[foldedOffset] ?? false;
    const lastSegment = segments.at(-1);
    // A combining accent folds to nothing and stays with its base letter.
    if (
      lastSegment &&
      (lastSegment.isMatch === isMatch || foldedLength === 0)
    ) {
      lastSegment.text += character;
    } else {
      segments.push({text: character, isMatch});
    }
    foldedOffset += foldedLength;
  }
  return segments;
}
