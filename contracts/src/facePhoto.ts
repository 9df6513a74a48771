import {z} from 'zod';

import {storageKeySchema} from './identifiers';

export const MAX_PHOTO_PIXEL_COUNT = 50_000_000;
/** The longer side of the stored photo, in pixels. */
export const FACE_PHOTO_SIZE = 1536;

export const facePhotoRequestSchema = z.object({
  storageKey: storageKeySchema,
  hasConsent: z.literal(true),
});

export type FacePhotoRequest = z.infer<typeof facePhotoRequestSchema>;
