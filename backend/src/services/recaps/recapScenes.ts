import {buffer} from 'node:stream/consumers';
import {and, eq} from 'drizzle-orm';

import type {RecapScene} from '../../adapters/recapRenderer/types';
import {requireCapability} from '../../apiError';
import {dreams} from '../../db/tables/dreams';
import type {Dependencies} from '../../dependencies';
import {condenseText} from '../dreams/condenseText';
import {joinDreamText} from '../dreams/dreamText';
import {sampleEvenly} from '../dreams/sampleEvenly';
import {DREAM_COLUMNS, type DreamWithMedia} from '../dreams/serializeDream';
import {encodeGeneratedImage} from '../media/encodeGeneratedImage';
import {buildImagePrompt} from '../media/prompts';
import {matchDreamsInMonth} from './recapMonth';

const MAX_SCENE_COUNT = 12;
/** Twelve excerpts fit a 4,096-token context together with the response. */
const MAX_EXCERPT_LENGTH = 400;

type SceneRequest = {
  userId: string;
  month: string;
  canOmitFailedScenes: boolean;
};

function buildScenePrompt(dream: DreamWithMedia): string {
  return buildImagePrompt(dream, 'fairytale');
}

async function selectAllowedDreams(
  {database, safetyChecker}: Dependencies,
  userId: string,
  month: string,
): Promise<DreamWithMedia[]> {
  const {isTextAllowed} = requireCapability(safetyChecker, 'safety');
  const monthDreams = await database
    .select(DREAM_COLUMNS)
    .from(dreams)
    .where(and(eq(dreams.userId, userId), matchDreamsInMonth(month)))
    .orderBy(dreams.dreamDate, dreams.createdAt);

  const allowedDreams: DreamWithMedia[] = [];
  // Sequential, so that recaps do not delay the checks that users wait for.
  for (const dream of sampleEvenly(monthDreams, MAX_SCENE_COUNT)) {
    if (await isTextAllowed(buildScenePrompt(dream))) {
      allowedDreams.push(dream);
    }
  }
  return allowedDreams;
}

/** Uses the dream's newest video, else its newest image, else a new uncharged image. */
async function loadSceneContent(
  {fileStorage, imageGenerator}: Dependencies,
  dream: DreamWithMedia,
): Promise<Omit<RecapScene, 'caption'>> {
  // A face appears only in the images that the user asked for and can delete.
  const readyItems = dream.media.filter(
    ({status, kind}) => status === 'ready' && kind !== 'face_image',
  );
  const item = readyItems.find(({kind}) => kind === 'video') ?? readyItems[0];
  if (item?.storageKey) {
    return {
      kind: item.kind === 'video' ? 'video' : 'image',
      content: await buffer(await fileStorage.readFile(item.storageKey)),
    };
  }
  // The image is not added to the dream, where a public post would show it.
  const image = await requireCapability(imageGenerator, 'image').generateImage(
    buildScenePrompt(dream),
  );
  return {kind: 'image', content: await encodeGeneratedImage(image)};
}

/** Omits each dream whose prompt or caption the safety check refuses. */
export async function createRecapScenes(
  dependencies: Dependencies,
  {userId, month, canOmitFailedScenes}: SceneRequest,
): Promise<RecapScene[]> {
  const {isTextAllowed} = requireCapability(
    dependencies.safetyChecker,
    'safety',
  );
  const {generateCaptions} = requireCapability(
    dependencies.recapScriptGenerator,
    'recap',
  );
  const allowedDreams = await selectAllowedDreams(dependencies, userId, month);
  if (allowedDreams.length === 0) {
    return [];
  }
  const captions = await generateCaptions(
    allowedDreams.map(dream =>
      condenseText(joinDreamText(dream), MAX_EXCERPT_LENGTH),
    ),
  );

  const scenes: RecapScene[] = [];
  const errors: unknown[] = [];
  for (const [index, dream] of allowedDreams.entries()) {
    const caption = captions[index];
    if (caption && (await isTextAllowed(caption))) {
      await loadSceneContent(dependencies, dream).then(
        content => scenes.push({...content, caption}),
        (error: unknown) => errors.push(error),
      );
    }
  }
  if (errors.length > 0 && (!canOmitFailedScenes || scenes.length === 0)) {
    throw new Error(`Recap has failedSceneCount=${errors.length}`, {
      cause: errors[0],
    });
  }
  return scenes;
}
