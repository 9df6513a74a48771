import {readFileSync} from 'node:fs';
import path from 'node:path';

/** LibriVox readings, installed by Debian's pocketsphinx-testdata. */
const CLIP_DIRECTORY = '/usr/share/pocketsphinx/test/data/librivox';

export function readSpeechClips() {
  const transcriptions = readFileSync(
    path.join(CLIP_DIRECTORY, 'transcription'),
    'utf8',
  );
  return Array.from(
    transcriptions.matchAll(/<s>(.+)<\/s> \((.+)\)/g),
    ([, text, name]) => ({
      text: text.trim(),
      wavPath: path.join(CLIP_DIRECTORY, `${name}.wav`),
    }),
  );
}

function splitWords(text: string) {
  return text.toLowerCase().match(/[a-z']+/g) ?? [];
}

function computeEditDistance(expectedWords: string[], actualWords: string[]) {
  let previousRow = Array.from(
    {length: actualWords.length + 1},
    (_, index) => index,
  );
  for (const expectedWord of expectedWords) {
    const row = [previousRow[0] + 1];
    actualWords.forEach((actualWord, index) => {
      const substitutionCost = expectedWord === actualWord ? 0 : 1;
      row.push(
        Math.min(
          previousRow[index] + substitutionCost,
          previousRow[index + 1] + 1,
          row[index] + 1,
        ),
      );
    });
    previousRow = row;
  }
  return previousRow.at(-1);
}

export function computeWordErrorRate(expectedText: string, actualText: string) {
  const expectedWords = splitWords(expectedText);
  return (
    computeEditDistance(expectedWords, splitWords(actualText)) /
    expectedWords.length
  );
}
