import {buffer} from 'node:stream/consumers';

import type {GeneratedVideo} from '../../adapters/inference/types';
import {requireCapability} from '../../apiError';
import type {MediaItemRow} from '../../db/tables/generation';
import type {Dependencies} from '../../dependencies';
import {findFacePhotoKey} from '../face/facePhoto';
import {encodeGeneratedImage} from './encodeGeneratedImage';
import {findOwnMediaItem} from './mediaItems';

export type GeneratedMedia = {image: Buffer} | GeneratedVideo;

async function readFaceInputs(
  {database, fileStorage}: Dependencies,
  {userId, sourceMediaId}: MediaItemRow,
): Promise<{scene: Buffer; face: Buffer}> {
  const source = sourceMediaId
    ? await findOwnMediaItem(database, userId, sourceMediaId)
    : undefined;
  const facePhotoKey = await findFacePhotoKey(database, userId);
  if (!source?.storageKey || !facePhotoKey) {
    throw new Error(
      `The face photo or sourceMediaId=${sourceMediaId} was deleted`,
    );
  }
  return {
    scene: await buffer(await fileStorage.readFile(source.storageKey)),
    face: await buffer(await fileStorage.readFile(facePhotoKey)),
  };
}

export async function generateMedia(
  dependencies: Dependencies,
  item: MediaItemRow,
  signal: AbortSignal,
): Promise<GeneratedMedia> {
  const {imageGenerator, faceInserter, videoGenerator} = dependencies;
  const {kind, prompt} = item;
  if (prompt === null) {
    throw new Error(`Media item id=${item.id} has no prompt`);
  }
  if (kind === 'video') {
    return requireCapability(videoGenerator, kind).generateVideo(
      prompt,
      signal,
    );
  }
  const content =
    kind === 'face_image'
      ? await requireCapability(faceInserter, kind).insertFace(
          {prompt, ...(await readFaceInputs(dependencies, item))},
          signal,
        )
      : await requireCapability(imageGenerator, kind).generateImage(
          prompt,
          signal,
        );
  return {image: await encodeGeneratedImage(content)};
}
