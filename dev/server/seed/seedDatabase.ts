import {randomUUID} from 'node:crypto';
import type {DreamRow} from '@moonwake/backend/db/tables/dreams';
import {users} from '@moonwake/backend/db/tables/users';
import type {Dependencies} from '@moonwake/backend/dependencies';
import {createDream} from '@moonwake/backend/services/dreams/createDream';
import {buildRecaps} from '@moonwake/backend/services/recaps/recaps';
import {foldText} from '@moonwake/contracts/text';
import {lightFormat} from 'date-fns/lightFormat';
import {subDays} from 'date-fns/subDays';

import {TEST_LOGINS} from '../testLogins';
import {SAMPLE_DREAMS, type SampleDream} from './sampleDreams';
import {seedCommunity} from './seedCommunity';
import {seedDreamMedia} from './seedDreamMedia';

const ILLUSTRATED_POST_COUNT = 28;

async function seedDream(
  dependencies: Dependencies,
  userId: string,
  {ageDays, ratings, imageStyles = [], ...fields}: SampleDream,
): Promise<void> {
  const [mood, sleepQuality, vividness, intensity] = ratings;
  const dreamTime = subDays(dependencies.getCurrentTime(), ageDays);
  const {dream} = await createDream(dependencies, userId, {
    ...fields,
    id: randomUUID(),
    inputMode: 'text',
    dreamDate: lightFormat(dreamTime, 'yyyy-MM-dd'),
    createdAt: dreamTime.toISOString(),
    mood,
    sleepQuality,
    vividness,
    intensity,
  });
  for (const style of imageStyles) {
    await seedDreamMedia(dependencies, dream, 'image', style);
  }
}

/** Illustrates the newest posts, leaving every fourth as text only. */
async function seedPostMedia(
  dependencies: Dependencies,
  posts: DreamRow[],
): Promise<void> {
  const illustratedPosts = posts
    .slice(0, ILLUSTRATED_POST_COUNT)
    .filter((_, index) => index % 4 !== 3);
  await Promise.all(
    illustratedPosts.map((post, index) =>
      seedDreamMedia(
        dependencies,
        post,
        index % 9 === 4 ? 'video' : 'image',
        index % 2 === 0 ? 'fairytale' : 'photoreal',
      ),
    ),
  );
}

/** Creates the test logins that do not exist yet and leaves the others unchanged. */
export async function seedDatabase(dependencies: Dependencies): Promise<void> {
  const createdUsers = await dependencies.database
    .insert(users)
    .values(
      TEST_LOGINS.map(login => ({
        ...login,
        searchName: login.displayName && foldText(login.displayName),
      })),
    )
    .onConflictDoNothing()
    .returning();
  for (const user of createdUsers.filter(({displayName}) => displayName)) {
    for (const sampleDream of SAMPLE_DREAMS) {
      await seedDream(dependencies, user.id, sampleDream);
    }
  }
  await seedPostMedia(dependencies, await seedCommunity(dependencies));
  await buildRecaps(dependencies, {});
}
