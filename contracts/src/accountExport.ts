import {z} from 'zod';

import {userSchema} from './user';

export const accountExportSchema = z
  .looseObject({
    formatVersion: z.number(),
    exportedAt: z.string(),
    user: userSchema,
  })
  .describe('Every other property is the list of one kind of entity.');

export type AccountExport = z.infer<typeof accountExportSchema>;
