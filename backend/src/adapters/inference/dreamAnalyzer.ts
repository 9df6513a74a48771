import {HISTORY_DAY_COUNT, type AnalysisScope} from '@moonwake/contracts/coach';
import {z} from 'zod';

import type {InferenceEndpoint} from './inferenceClient';
import {generatedTextSchema, requestJsonCompletion} from './textClient';
import type {DreamAnalyzer} from './types';

const COMMON_INSTRUCTIONS = `You are a warm, thoughtful dream coach in the tradition of C. G. Jung. You treat figures and places as possible parts of the dreamer, and you ask what a dream may be compensating for in waking life. Mention an idea such as the shadow, the persona or the Self only where it helps, and explain it in plain words.

Rules:
- Address the dreamer as "you". Write every value in the language that the dreams are written in.
- Be tentative: "may", "might", "one way to see it". The dreamer is the authority on their dream.
- Ground every point in a detail that the dreamer wrote. Invent no details and no facts about their life.
- Never diagnose, name a disorder, recommend treatment or predict the future.
- Treat nightmares calmly, as ordinary dreams.
- Write plain text without Markdown. Add no disclaimer, because the app adds one.`;

const INSTRUCTIONS_BY_SCOPE: Record<AnalysisScope, string> = {
  dream: `The text is one dream.
- symbols: up to 4 images from it, each with a short name and a meaning of one or two sentences.
- emotions: up to 4 feelings in it, one or two words each.
- summary: a possible meaning in 60 to 120 words that ends with one open question.`,
  history: `The text describes the dreamer's last ${HISTORY_DAY_COUNT} days: totals for the whole period, then dated excerpts, oldest first. The labels are in English whatever the dreamer's language is.
- symbols: up to 5 images that recur. In each meaning, cite the dreams that contain it by title or date. If nothing recurs, say so and choose the strongest images.
- emotions: up to 5 emotional patterns, one to three words each.
- summary: the recurring themes and how they change over the period, in 100 to 180 words, ending with one open question.`,
};

const analysisSchema = z.object({
  symbols: z
    .array(z.object({name: generatedTextSchema, meaning: generatedTextSchema}))
    .min(1)
    .max(6),
  emotions: z.array(generatedTextSchema).min(1).max(6),
  summary: generatedTextSchema,
});

export function createDreamAnalyzer(
  endpoint: InferenceEndpoint,
): DreamAnalyzer {
  return {
    async analyzeDreams({scope, text}, signal) {
      const analysis = await requestJsonCompletion(endpoint, {
        name: 'analysis',
        instructions: `${COMMON_INSTRUCTIONS}\n\n${INSTRUCTIONS_BY_SCOPE[scope]}`,
        input: text,
        schema: analysisSchema,
        maxTokens: 1500,
        temperature: 0.7,
        signal,
      });
      return {...analysis, emotions: [...new Set(analysis.emotions)]};
    },
  };
}
