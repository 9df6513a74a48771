import {z} from 'zod';

import {DREAM_THEMES} from './themes';

export const MIN_COUNTRY_DREAM_COUNT = 5;
export const MAP_WINDOW_DAYS = 7;

export const mapStatsQuerySchema = z.object({
  theme: z.enum([...DREAM_THEMES, '']).optional(),
});

export const mapStatsSchema = z.array(
  z.object({
    country: z.string(),
    theme: z
      .string()
      .nullable()
      .describe("Null if none of the country's dreams has a theme."),
    count: z.number(),
    dreamCount: z.number().describe("The country's total."),
    windowEnd: z.string(),
  }),
);

export type MapStat = z.infer<typeof mapStatsSchema>[number];
