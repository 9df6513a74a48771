import {COACH_NOTICE, type AnalysisContent} from '@moonwake/contracts/coach';
import {eq} from 'drizzle-orm';

import {requireCapability} from '../../apiError';
import {analyses, type AnalysisRow} from '../../db/tables/generation';
import type {Dependencies} from '../../dependencies';
import {matchActiveJobs} from '../generation/activeJobs';
import {assertTextAllowed} from '../generation/safety';
import {superviseJob} from '../generation/superviseJob';

async function generateAnalysis(
  dependencies: Dependencies,
  {id, scope, prompt}: AnalysisRow,
  signal: AbortSignal,
): Promise<AnalysisContent> {
  if (prompt === null) {
    throw new Error(`Analysis id=${id} has no prompt`);
  }
  const analyzer = requireCapability(dependencies.dreamAnalyzer, 'coach');
  const {symbols, emotions, summary} = await analyzer.analyzeDreams(
    {scope, text: prompt},
    signal,
  );
  const symbolLines = symbols.map(({name, meaning}) => `${name}: ${meaning}`);
  await assertTextAllowed(
    dependencies,
    [...symbolLines, ...emotions, summary].join('\n'),
  );
  return {symbols, emotions, summary: `${summary}\n\n${COACH_NOTICE}`};
}

/** Idempotent: if the job runs twice, the first stored result is final. */
export async function runAnalysisJob(
  dependencies: Dependencies,
  {analysisId}: {analysisId: string},
): Promise<void> {
  const {database} = dependencies;
  const isActive = matchActiveJobs(analyses, eq(analyses.id, analysisId));
  const [analysis] = await database
    .update(analyses)
    .set({status: 'running'})
    .where(isActive)
    .returning();
  if (!analysis) {
    return;
  }
  await superviseJob(dependencies, analyses, analysis, {
    generateResult: signal => generateAnalysis(dependencies, analysis, signal),
    async storeResult(content) {
      await database
        .update(analyses)
        .set({...content, status: 'ready', prompt: null})
        .where(isActive);
    },
  });
}
