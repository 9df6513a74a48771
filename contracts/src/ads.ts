import {z} from 'zod';

const adSchema = z.object({
  id: z.string(),
  sponsor: z.string(),
  title: z.string(),
  body: z.string(),
});

export const adListSchema = z.object({items: z.array(adSchema)});

export type Ad = z.infer<typeof adSchema>;
