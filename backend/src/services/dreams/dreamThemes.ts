import {eq} from 'drizzle-orm';

import type {Transaction} from '../../db/database';
import {enqueueJob} from '../../db/jobQueue';
import {dreams} from '../../db/tables/dreams';
import type {Dependencies} from '../../dependencies';
import {withUserLock} from '../users/userLock';
import {applyDreamChange} from './dreamChanges';
import {findOwnDream} from './dreamLookup';
import {joinDreamText} from './dreamText';

/** A higher number runs later, so a backlog of themes never delays the coach. */
const THEME_JOB_PRIORITY = 1;

export function enqueueThemeExtraction(
  transaction: Transaction,
  dreamId: string,
): Promise<void> {
  return enqueueJob(
    transaction,
    'extract-themes',
    {dreamId},
    {priority: THEME_JOB_PRIORITY},
  );
}

/** If the extractor fails or is not configured, the dream has no themes. */
export async function runThemeExtraction(
  {database, logger, themeExtractor}: Dependencies,
  {dreamId}: {dreamId: string},
): Promise<void> {
  const [dream] = await database
    .select()
    .from(dreams)
    .where(eq(dreams.id, dreamId));
  if (!dream || dream.themes.length > 0 || !themeExtractor) {
    return;
  }
  const text = joinDreamText(dream);
  const themes = await themeExtractor
    .extractThemes(text)
    .catch((error: unknown) => {
      logger.warn({err: error, dreamId}, 'Theme extraction failed');
      return null;
    });
  if (!themes) {
    return;
  }
  await withUserLock(database, dream.userId, async transaction => {
    const currentDream = await findOwnDream(transaction, dream.userId, dreamId);
    // If the text has changed, the job that the edit enqueued sets the themes.
    if (
      currentDream?.themes.length === 0 &&
      joinDreamText(currentDream) === text
    ) {
      await applyDreamChange(transaction, dream, {themes});
    }
  });
}
