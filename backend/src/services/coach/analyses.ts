import type {CoachAnalysis} from '@moonwake/contracts/coach';
import {and, desc, eq, isNull} from 'drizzle-orm';

import {ApiError} from '../../apiError';
import type {QueryExecutor} from '../../db/database';
import {analyses, type AnalysisRow} from '../../db/tables/generation';
import type {Dependencies} from '../../dependencies';
import {getOwnDream} from '../dreams/dreamLookup';
import {expireJobs} from '../generation/expireJobs';

const MAX_LISTED_ANALYSIS_COUNT = 100;

export function createAnalysisNotFoundError(analysisId: string): ApiError {
  return new ApiError('not_found', `Analysis id=${analysisId} was not found`);
}

export function serializeAnalysis({
  prompt,
  createdAt,
  ...analysis
}: AnalysisRow): CoachAnalysis {
  return {...analysis, createdAt: createdAt.toISOString()};
}

export async function findOwnAnalysis(
  executor: QueryExecutor,
  userId: string,
  analysisId: string,
): Promise<AnalysisRow | undefined> {
  const [analysis] = await executor
    .select()
    .from(analyses)
    .where(and(eq(analyses.id, analysisId), eq(analyses.userId, userId)));
  return analysis;
}

export async function getAnalysis(
  dependencies: Dependencies,
  userId: string,
  analysisId: string,
): Promise<CoachAnalysis> {
  await expireJobs(dependencies, {userId});
  const analysis = await findOwnAnalysis(
    dependencies.database,
    userId,
    analysisId,
  );
  if (!analysis) {
    throw createAnalysisNotFoundError(analysisId);
  }
  return serializeAnalysis(analysis);
}

/** A null `dreamId` lists the history analyses. */
export async function listAnalyses(
  dependencies: Dependencies,
  userId: string,
  dreamId: string | null,
): Promise<{items: CoachAnalysis[]}> {
  const {database} = dependencies;
  if (dreamId) {
    await getOwnDream(database, userId, dreamId);
  }
  await expireJobs(dependencies, {userId});
  const rows = await database
    .select()
    .from(analyses)
    .where(
      and(
        eq(analyses.userId, userId),
        dreamId ? eq(analyses.dreamId, dreamId) : isNull(analyses.dreamId),
      ),
    )
    .orderBy(desc(analyses.createdAt), analyses.id)
    .limit(MAX_LISTED_ANALYSIS_COUNT);
  return {items: rows.map(serializeAnalysis)};
}
