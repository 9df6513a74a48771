import {randomUUID} from 'node:crypto';
import {
  HISTORY_DAY_COUNT,
  MIN_HISTORY_DREAM_COUNT,
  type CoachAnalysis,
} from '@moonwake/contracts/coach';
import {subHours} from 'date-fns/subHours';
import {and, eq, gte} from 'drizzle-orm';

import {ApiError, requireCapability} from '../../apiError';
import {enqueueJob} from '../../db/jobQueue';
import {dreams, type DreamRow} from '../../db/tables/dreams';
import {analyses} from '../../db/tables/generation';
import type {UserRow} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {getOwnDream} from '../dreams/dreamLookup';
import {admitJob} from '../generation/admitJob';
import {
  createAnalysisNotFoundError,
  findOwnAnalysis,
  serializeAnalysis,
} from './analyses';
import {buildDreamPrompt, buildHistoryPrompt} from './coachPrompts';

async function getHistoryDreams(
  {database, getCurrentTime}: Dependencies,
  userId: string,
): Promise<DreamRow[]> {
  const startDate = subHours(getCurrentTime(), HISTORY_DAY_COUNT * 24)
    .toISOString()
    .slice(0, 10);
  const rows = await database
    .select()
    .from(dreams)
    .where(and(eq(dreams.userId, userId), gte(dreams.dreamDate, startDate)))
    .orderBy(dreams.dreamDate, dreams.createdAt);
  if (rows.length < MIN_HISTORY_DREAM_COUNT) {
    throw new ApiError(
      'insufficient_dream_count',
      `dreamCount=${rows.length} since ${startDate} is below MIN_HISTORY_DREAM_COUNT=${MIN_HISTORY_DREAM_COUNT}`,
    );
  }
  return rows;
}

/** A null `dreamId` requests a history analysis. Idempotent by `id`. */
export async function requestAnalysis(
  dependencies: Dependencies,
  user: UserRow,
  dreamId: string | null,
  id: string = randomUUID(),
): Promise<CoachAnalysis> {
  const prompt = dreamId
    ? buildDreamPrompt(
        await getOwnDream(dependencies.database, user.id, dreamId),
      )
    : buildHistoryPrompt(await getHistoryDreams(dependencies, user.id));

  const row = await admitJob(dependencies, user, {
    quotaNames: ['coach'],
    prompt,
    findExistingRow: transaction => findOwnAnalysis(transaction, user.id, id),

    async assertPreconditions(transaction) {
      if (dreamId) {
        await getOwnDream(transaction, user.id, dreamId);
      }
      requireCapability(dependencies.dreamAnalyzer, 'coach');
    },

    async insertRow(transaction, createdAt) {
      const [analysis] = await transaction
        .insert(analyses)
        .values({
          id,
          userId: user.id,
          dreamId,
          scope: dreamId ? 'dream' : 'history',
          status: 'queued',
          prompt,
          createdAt,
        })
        .onConflictDoNothing()
        .returning();
      if (!analysis) {
        // The id belongs to another user's analysis.
        throw createAnalysisNotFoundError(id);
      }
      await enqueueJob(transaction, 'analyze-dreams', {analysisId: id});
      return analysis;
    },
  });
  return serializeAnalysis(row);
}
