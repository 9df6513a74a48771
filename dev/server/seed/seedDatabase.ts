import {randomUUID} from 'node:crypto';
import {users} from '@moonwake/backend/db/tables/users';
import type {Dependencies} from '@moonwake/backend/dependencies';
import {createDream} from '@moonwake/backend/services/dreams/createDream';
import {foldText} from '@moonwake/contracts/text';
import {lightFormat} from 'date-fns/lightFormat';
import {subDays} from 'date-fns/subDays';

import {TEST_LOGINS} from '../testLogins';
import {SAMPLE_DREAMS, type SampleDream} from './sampleDreams';
import {seedCommunity} from './seedCommunity';
import {seedDreamMedia} from './seedDreamMedia';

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
  await seedCommunity(dependencies);
}
