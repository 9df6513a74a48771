import {z} from 'zod';

import type {InferenceEndpoint} from './inferenceClient';
import {generatedTextSchema, requestJsonCompletion} from './textClient';
import type {RecapScriptGenerator} from './types';

const INSTRUCTIONS = `You narrate a short film of one person's month of dreams. The text lists the dreams in order, one on each numbered line.

Write one caption for each dream, in the same order. Read together, the captions are one continuous story: each continues from where the previous one ended, and the last one closes it.

Rules:
- Address the dreamer as "you", in the past tense, in the language that the dreams are written in.
- A caption is one sentence of at most 18 words that names a concrete image from its dream.
- Invent only the transitions. Do not interpret the dreams.
- Write plain text without numbers, emoji or Markdown.`;

export function createRecapScriptGenerator(
  endpoint: InferenceEndpoint,
): RecapScriptGenerator {
  return {
    async generateCaptions(dreamTexts) {
      const {captions} = await requestJsonCompletion(endpoint, {
        name: 'recap',
        instructions: INSTRUCTIONS,
        input: dreamTexts
          .map((text, index) => `${index + 1}. ${text}`)
          .join('\n'),
        schema: z.object({
          captions: z.array(generatedTextSchema).length(dreamTexts.length),
        }),
        maxTokens: 1200,
        temperature: 0.8,
      });
      return captions;
    },
  };
}
