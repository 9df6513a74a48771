import {DREAM_THEMES, MAX_THEME_COUNT} from '@moonwake/contracts/themes';
import {z} from 'zod';

import type {InferenceEndpoint} from './inferenceClient';
import {requestJsonCompletion} from './textClient';
import type {ThemeExtractor} from './types';

const THEME_TIMEOUT_MS = 60_000;

const INSTRUCTIONS = `You label a dream report, written in any language, with its themes. Choose 1 to ${MAX_THEME_COUNT} different themes from the schema's list, the most central first. Choose a theme only if the dream clearly contains it: a few exact themes are better than many loose ones.`;

const themesSchema = z.object({
  themes: z.array(z.enum(DREAM_THEMES)).min(1).max(MAX_THEME_COUNT),
});

export function createThemeExtractor(
  endpoint: InferenceEndpoint,
): ThemeExtractor {
  return {
    async extractThemes(text) {
      const {themes} = await requestJsonCompletion(
        {timeoutMs: THEME_TIMEOUT_MS, ...endpoint},
        {
          name: 'themes',
          instructions: INSTRUCTIONS,
          input: text,
          schema: themesSchema,
          maxTokens: 150,
          temperature: 0,
        },
      );
      // llama.cpp ignores `uniqueItems`, and vLLM rejects it.
      return [...new Set(themes)];
    },
  };
}
