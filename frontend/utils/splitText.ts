import {MAX_BODY_LENGTH} from '@moonwake/contracts/limits';
import {countCharacters} from '@moonwake/contracts/text';

const SENTENCE_END = /[.!?…]["'”’)]*\s|[。！？\n]/g;
const WORD_END = /\s/g;
const CODE_POINT = /./gsu;

function listMatchEnds(text: string, pattern: RegExp): number[] {
  return Array.from(
    text.matchAll(pattern),
    match => match.index + match[0].length,
  );
}

/**
 * Splits `text`, which exceeds the body limit, at the boundary closest to its
 * middle. The first part always fits, and the second fits if that is possible.
 */
export function splitText(text: string): [string, string] {
  const characters = Array.from(text);
  const maxOffset = characters.slice(0, MAX_BODY_LENGTH).join('').length;
  const canBothFit = countCharacters(text) <= 2 * MAX_BODY_LENGTH;
  const minOffset = canBothFit
    ? characters.slice(0, -MAX_BODY_LENGTH).join('').length
    : 0;
  const targetOffset = Math.min(text.length / 2, maxOffset);
  const getDistance = (offset: number): number =>
    Math.abs(offset - targetOffset);

  const [splitOffset = maxOffset] = [
    SENTENCE_END,
    WORD_END,
    CODE_POINT,
  ].flatMap(pattern =>
    listMatchEnds(text, pattern)
      .filter(offset => offset >= minOffset && offset <= maxOffset)
      // A boundary close to either end would leave one part too short.
      .filter(offset => getDistance(offset) < targetOffset * 0.8)
      .sort((first, second) => getDistance(first) - getDistance(second)),
  );
  return [text.slice(0, splitOffset).trim(), text.slice(splitOffset).trim()];
}
