import {z} from 'zod';

import {mediaItemSchema} from './media';

export const MIN_RECAP_DREAM_COUNT = 3;

export const recapListSchema = z.object({
  items: z.array(
    mediaItemSchema.extend({
      month: z.string().describe('`YYYY-MM`'),
      captions: z.array(z.string()),
    }),
  ),
});

export type RecapList = z.infer<typeof recapListSchema>;
export type Recap = RecapList['items'][number];
