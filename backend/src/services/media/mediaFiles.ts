import {randomUUID} from 'node:crypto';
import sharp from 'sharp';

import type {FileStorage} from '../../adapters/fileStorage/types';
import type {GeneratedVideo} from '../../adapters/inference/types';

const THUMBNAIL_SIZE = 640;
const MAX_THUMBNAIL_BYTES = 60_000;

export type MediaFileColumns = {
  storageKey: string;
  contentType: string;
  byteCount: number;
  thumbnailKey: string;
  thumbnailByteCount: number;
};

/** A highly detailed image is scaled down until it fits `MAX_THUMBNAIL_BYTES`. */
async function createThumbnail(
  image: Buffer,
  size = THUMBNAIL_SIZE,
): Promise<Buffer> {
  const thumbnail = await sharp(image)
    .resize(size, size, {fit: 'inside'})
    .jpeg({quality: 72})
    .toBuffer();
  return thumbnail.length <= MAX_THUMBNAIL_BYTES
    ? thumbnail
    : createThumbnail(image, Math.round(size * 0.8));
}

export function getThumbnailKey(storageKey: string): string {
  return `${storageKey}-thumbnail`;
}

/** Stores `content` and a thumbnail of `poster`, and returns the media item's file columns. */
export async function storeMediaFiles(
  fileStorage: FileStorage,
  content: Blob,
  poster: Buffer,
  storageKey: string = randomUUID(),
): Promise<MediaFileColumns> {
  const thumbnail = await createThumbnail(poster);
  const thumbnailKey = getThumbnailKey(storageKey);
  await Promise.all([
    fileStorage.writeFile(storageKey, content),
    fileStorage.writeFile(thumbnailKey, new Blob([new Uint8Array(thumbnail)])),
  ]);
  return {
    storageKey,
    contentType: content.type,
    byteCount: content.size,
    thumbnailKey,
    thumbnailByteCount: thumbnail.length,
  };
}

export function storeImageFiles(
  fileStorage: FileStorage,
  jpeg: Buffer,
  storageKey?: string,
): Promise<MediaFileColumns> {
  const content = new Blob([new Uint8Array(jpeg)], {type: 'image/jpeg'});
  return storeMediaFiles(fileStorage, content, jpeg, storageKey);
}

export function storeVideoFiles(
  fileStorage: FileStorage,
  {clip, poster}: GeneratedVideo,
  storageKey?: string,
): Promise<MediaFileColumns> {
  const content = new Blob([new Uint8Array(clip)], {type: 'video/mp4'});
  return storeMediaFiles(fileStorage, content, poster, storageKey);
}
