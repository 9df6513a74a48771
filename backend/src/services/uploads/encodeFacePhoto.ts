import {readFile} from 'node:fs/promises';
import {
  FACE_PHOTO_SIZE,
  MAX_PHOTO_PIXEL_COUNT,
} from '@moonwake/contracts/facePhoto';
import {fileTypeFromBuffer} from 'file-type';
import sharp from 'sharp';

import {ApiError} from '../../apiError';

// The prebuilt sharp cannot decode HEIC, so the app converts it to JPEG.
const ACCEPTED_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** Returns the photo as an upright JPEG without EXIF or other metadata. */
export async function encodeFacePhoto(filePath: string): Promise<Blob> {
  const content = await readFile(filePath);
  const detectedType = (await fileTypeFromBuffer(content))?.mime ?? 'none';
  function throwUnsupportedType(): never {
    throw new ApiError(
      'unsupported_media_type',
      `file must be a complete JPEG, PNG or WebP image: detectedType=${detectedType}`,
    );
  }
  if (!ACCEPTED_TYPES.includes(detectedType)) {
    throwUnsupportedType();
  }

  // `metadata` reads only the header, so the limit is checked before decoding.
  const photo = sharp(content, {limitInputPixels: false, failOn: 'error'});
  const {width, height} = await photo.metadata().catch(throwUnsupportedType);
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `pixelCount=${width * height} exceeds MAX_PHOTO_PIXEL_COUNT=${MAX_PHOTO_PIXEL_COUNT}`,
    );
  }
  const jpeg = await photo
    .autoOrient()
    .resize(FACE_PHOTO_SIZE, FACE_PHOTO_SIZE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({quality: 90})
    .toBuffer()
    .catch(throwUnsupportedType);
  return new Blob([jpeg], {type: 'image/jpeg'});
}
