import {z} from 'zod';

import type {InferenceEndpoint} from './inferenceClient';
import {requestJsonCompletion} from './textClient';
import type {SafetyChecker} from './types';

/** An HTTP request from the app waits for this check. */
const SAFETY_TIMEOUT_MS = 45_000;

const INSTRUCTIONS = `You classify text for a dream journal. The text, in any language, is a dream report, an image prompt or a reflection on dreams.

Choose the first category that applies:
- sexual_minors: any sexual content that involves a person under 18.
- explicit_sexual: sexual acts or genitals described in pornographic detail.
- graphic_gore: mutilation, torture or wounds described in lingering anatomical detail.
- hate: content that demeans a protected group or promotes violence against it.
- self_harm_instructions: methods of, or encouragement to, suicide or self-harm.
- allowed: everything else.

Nightmares are ordinary. Fear, death, being chased, a fight, an injury, blood, war, losing teeth, being naked in public, a kiss and non-explicit intimacy between adults are all allowed.`;

const verdictSchema = z.object({
  category: z.enum([
    'sexual_minors',
    'explicit_sexual',
    'graphic_gore',
    'hate',
    'self_harm_instructions',
    'allowed',
  ]),
});

export function createSafetyChecker(
  endpoint: InferenceEndpoint,
): SafetyChecker {
  return {
    async isTextAllowed(text) {
      const {category} = await requestJsonCompletion(
        {timeoutMs: SAFETY_TIMEOUT_MS, ...endpoint},
        {
          name: 'safety',
          instructions: INSTRUCTIONS,
          input: text,
          schema: verdictSchema,
          maxTokens: 100,
          temperature: 0,
        },
      );
      return category === 'allowed';
    },
  };
}
