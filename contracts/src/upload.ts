import {z} from 'zod';

import {idSchema, storageKeySchema} from './identifiers';

export const UPLOAD_PURPOSES = ['audio', 'face'] as const;

export const uploadFieldsSchema = z.object({
  id: idSchema,
  purpose: z.enum(UPLOAD_PURPOSES),
});

export const uploadResponseSchema = z.object({storageKey: storageKeySchema});

export type UploadFields = z.infer<typeof uploadFieldsSchema>;
