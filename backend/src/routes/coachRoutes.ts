import {
  coachAnalysisListSchema,
  coachAnalysisSchema,
  coachRequestSchema,
} from '@moonwake/contracts/coach';
import {idParamsSchema} from '@moonwake/contracts/identifiers';

import type {Dependencies} from '../dependencies';
import {getAnalysis, listAnalyses} from '../services/coach/analyses';
import {requestAnalysis} from '../services/coach/requestAnalysis';
import type {App} from './types';

export function registerCoachRoutes(
  app: App,
  dependencies: Dependencies,
): void {
  app.post(
    '/dreams/:id/coach',
    {
      schema: {
        summary: 'Start an analysis of an own dream',
        params: idParamsSchema,
        body: coachRequestSchema,
        response: {202: coachAnalysisSchema},
      },
    },
    async ({user, params, body}, reply) =>
      reply
        .status(202)
        .send(await requestAnalysis(dependencies, user, params.id, body?.id)),
  );

  app.get(
    '/dreams/:id/coach',
    {
      schema: {
        summary: 'List the analyses of an own dream',
        params: idParamsSchema,
        response: {200: coachAnalysisListSchema},
      },
    },
    ({user, params}) => listAnalyses(dependencies, user.id, params.id),
  );

  app.post(
    '/coach/history',
    {
      schema: {
        summary: 'Start an analysis of the last 90 days',
        body: coachRequestSchema,
        response: {202: coachAnalysisSchema},
      },
    },
    async ({user, body}, reply) =>
      reply
        .status(202)
        .send(await requestAnalysis(dependencies, user, null, body?.id)),
  );

  app.get(
    '/coach/history',
    {
      schema: {
        summary: 'List the history analyses',
        response: {200: coachAnalysisListSchema},
      },
    },
    ({user}) => listAnalyses(dependencies, user.id, null),
  );

  app.get(
    '/analyses/:id',
    {
      schema: {
        summary: 'Get an own analysis',
        params: idParamsSchema,
        response: {200: coachAnalysisSchema},
      },
    },
    ({user, params}) => getAnalysis(dependencies, user.id, params.id),
  );
}
