import {z} from 'zod';

export const idSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({id: idSchema});

export const storageKeySchema = z
  .string()
  .regex(/^[\w-]{1,100}$/, 'must be a storage key');
