import {collapseWhitespace} from '@moonwake/contracts/text';

const SEPARATOR = ' … ';
const LEADING_WORD_PART = /^\S{0,15} /u;
const TRAILING_WORD_PART = / \S{0,15}$/u;

/**
 * Returns one line of at most `maxLength` code points. Longer text keeps its
 * opening, middle and ending, cut between words where the script has spaces.
 */
export function condenseText(text: string, maxLength: number): string {
  const characters = Array.from(collapseWhitespace(text));
  if (characters.length <= maxLength) {
    return characters.join('');
  }
  const quarterLength = Math.floor((maxLength - 2 * SEPARATOR.length) / 4);
  const middleIndex = Math.floor(characters.length / 2);
  const sliceText = (start: number, end?: number): string =>
    characters.slice(start, end).join('');
  return [
    sliceText(0, 2 * quarterLength).replace(TRAILING_WORD_PART, ''),
    sliceText(middleIndex, middleIndex + quarterLength)
      .replace(LEADING_WORD_PART, '')
      .replace(TRAILING_WORD_PART, ''),
    sliceText(-quarterLength).replace(LEADING_WORD_PART, ''),
  ].join(SEPARATOR);
}
