import {RATING_NAMES} from '@moonwake/contracts/dream';
import {MAX_RATING} from '@moonwake/contracts/limits';

import type {DreamRow} from '../../db/tables/dreams';
import {condenseText} from '../dreams/condenseText';
import {joinDreamText} from '../dreams/dreamText';
import {sampleEvenly} from '../dreams/sampleEvenly';

const MAX_EXCERPT_COUNT = 24;
const MAX_TOTAL_EXCERPT_LENGTH = 5000;
const MAX_LISTED_THEME_COUNT = 12;

function describeDream(dream: DreamRow, text: string): string {
  const ratings = RATING_NAMES.filter(name => dream[name] !== null).map(
    name => `${name} ${dream[name]}/${MAX_RATING}`,
  );
  return `(${[dream.dreamDate, ...ratings].join(', ')}) ${text}`;
}

function describeThemeCounts(dreams: DreamRow[]): string {
  const counts = new Map<string, number>();
  for (const theme of dreams.flatMap(({themes}) => themes)) {
    counts.set(theme, (counts.get(theme) ?? 0) + 1);
  }
  return [...counts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_LISTED_THEME_COUNT)
    .map(([theme, count]) => `${theme} ${count}`)
    .join(', ');
}

export function buildDreamPrompt(dream: DreamRow): string {
  return describeDream(dream, joinDreamText(dream));
}

/** `dreams` is oldest first. The result is under 7,500 characters for any count. */
export function buildHistoryPrompt(dreams: DreamRow[]): string {
  const sampledDreams = sampleEvenly(dreams, MAX_EXCERPT_COUNT);
  const excerptLength = Math.floor(
    MAX_TOTAL_EXCERPT_LENGTH / sampledDreams.length,
  );
  return [
    `Dreams in the period: ${dreams.length}`,
    `Dreams per theme: ${describeThemeCounts(dreams) || 'unknown'}`,
    ...sampledDreams.map(dream =>
      describeDream(dream, condenseText(joinDreamText(dream), excerptLength)),
    ),
  ].join('\n');
}
