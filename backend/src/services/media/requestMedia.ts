import {randomUUID} from 'node:crypto';
import {
  isFaceSource,
  type ImageStyle,
  type MediaRequest,
} from '@moonwake/contracts/media';
import {QUOTA_NAMES_BY_MEDIA_KIND} from '@moonwake/contracts/quotas';

import {
  ApiError,
  createValidationError,
  requireCapability,
} from '../../apiError';
import type {Transaction} from '../../db/database';
import {enqueueJob} from '../../db/jobQueue';
import {mediaItems, type MediaItemRow} from '../../db/tables/generation';
import type {UserRow} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {applyDreamChange} from '../dreams/dreamChanges';
import {getOwnDream} from '../dreams/dreamLookup';
import type {DreamWithMedia} from '../dreams/serializeDream';
import {findFacePhotoKey} from '../face/facePhoto';
import {admitJob} from '../generation/admitJob';
import {createMediaNotFoundError, findOwnMediaItem} from './mediaItems';
import {buildFacePrompt, buildImagePrompt, buildVideoPrompt} from './prompts';

const ADAPTER_NAMES = {
  image: 'imageGenerator',
  face_image: 'faceInserter',
  video: 'videoGenerator',
} as const;

type GenerationInput = {
  style: ImageStyle;
  prompt: string;
  sourceMediaId?: string;
};

function buildGenerationInput(
  dream: DreamWithMedia,
  request: MediaRequest,
): GenerationInput {
  switch (request.kind) {
    case 'image': {
      const style = request.style ?? 'fairytale';
      return {style, prompt: buildImagePrompt(dream, style)};
    }
    case 'video': {
      const style = request.style ?? 'photoreal';
      return {style, prompt: buildVideoPrompt(dream, style)};
    }
    case 'face_image': {
      const {sourceMediaId} = request;
      const source = dream.media.find(({id}) => id === sourceMediaId);
      const style = source?.style ?? 'photoreal';
      return {style, sourceMediaId, prompt: buildFacePrompt(style)};
    }
  }
}

async function assertFaceInputsExist(
  transaction: Transaction,
  dream: DreamWithMedia,
  sourceMediaId: string | undefined,
): Promise<void> {
  if (!(await findFacePhotoKey(transaction, dream.userId))) {
    throw new ApiError(
      'face_photo_required',
      'kind=face_image requires a face photo with consent',
    );
  }
  if (!sourceMediaId) {
    throw createValidationError(
      'sourceMediaId',
      'is required for kind=face_image',
    );
  }
  if (!dream.media.filter(isFaceSource).some(({id}) => id === sourceMediaId)) {
    throw createMediaNotFoundError(sourceMediaId);
  }
}

/** Idempotent by `request.id`: a repeated request returns the stored item. */
export async function requestMedia(
  dependencies: Dependencies,
  user: UserRow,
  dreamId: string,
  request: MediaRequest,
): Promise<MediaItemRow> {
  const {kind, id = randomUUID()} = request;
  const input = buildGenerationInput(
    await getOwnDream(dependencies.database, user.id, dreamId),
    request,
  );

  return admitJob(dependencies, user, {
    quotaNames: QUOTA_NAMES_BY_MEDIA_KIND[kind],
    prompt: input.prompt,
    findExistingRow: transaction => findOwnMediaItem(transaction, user.id, id),

    async assertPreconditions(transaction) {
      const dream = await getOwnDream(transaction, user.id, dreamId);
      if (kind === 'face_image') {
        await assertFaceInputsExist(transaction, dream, input.sourceMediaId);
      }
      requireCapability(dependencies[ADAPTER_NAMES[kind]], kind);
    },

    async insertRow(transaction, createdAt) {
      const [item] = await transaction
        .insert(mediaItems)
        .values({
          ...input,
          id,
          jobId: id,
          userId: user.id,
          dreamId,
          kind,
          status: 'queued',
          createdAt,
        })
        .onConflictDoNothing()
        .returning();
      if (!item) {
        // The id belongs to another user's item.
        throw createMediaNotFoundError(id);
      }
      const jobName = kind === 'video' ? 'generate-video' : 'generate-image';
      await enqueueJob(transaction, jobName, {mediaId: id});
      await applyDreamChange(transaction, {id: dreamId, userId: user.id});
      return item;
    },
  });
}
