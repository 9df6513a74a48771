import sharp from 'sharp';

import {mediaItems} from '../../src/db/tables/generation';
import {storeMediaFiles} from '../../src/services/media/mediaFiles';
import {server} from './testServer';

/** Gives `dream` a ready media item with real files, without running a job. */
export async function insertReadyMedia(dream, fields = {}) {
  const {database, fileStorage} = server.dependencies;
  const image = await sharp({
    create: {width: 64, height: 64, channels: 3, background: 'navy'},
  })
    .jpeg()
    .toBuffer();
  const fileColumns = await storeMediaFiles(
    fileStorage,
    new Blob([image], {type: 'image/jpeg'}),
    image,
  );
  const [item] = await database
    .insert(mediaItems)
    .values({
      userId: dream.userId,
      dreamId: dream.id,
      kind: 'image',
      style: 'fairytale',
      status: 'ready',
      ...fileColumns,
      ...fields,
    })
    .returning();
  return item;
}
