import {randomUUID} from 'node:crypto';
import {getOnlyRow} from '@moonwake/backend/db/queries';
import {dreams, type DreamRow} from '@moonwake/backend/db/tables/dreams';
import {
  blocks,
  friendships,
  reactions,
} from '@moonwake/backend/db/tables/social';
import {users} from '@moonwake/backend/db/tables/users';
import type {Dependencies} from '@moonwake/backend/dependencies';
import {allocateChangeSequence} from '@moonwake/backend/services/dreams/dreamChanges';
import {rebuildMapStats} from '@moonwake/backend/services/map/mapStats';
import {reportPost} from '@moonwake/backend/services/moderation/reportPost';
import {withUserLock} from '@moonwake/backend/services/users/userLock';
import {
  findOrCreateUser,
  updateUser,
} from '@moonwake/backend/services/users/users';
import type {UpdateUserRequest} from '@moonwake/contracts/user';
import {lightFormat} from 'date-fns/lightFormat';
import {subMinutes} from 'date-fns/subMinutes';
import {inArray, like, sql} from 'drizzle-orm';

import {TEST_LOGINS} from '../testLogins';
import {
  REPORTED_AUTHOR,
  SAMPLE_AUTHORS,
  type SampleAuthor,
} from './sampleAuthors';
import {REPORTED_POSTS, SAMPLE_POSTS, type SamplePost} from './samplePosts';

const EMAIL_SUFFIX = '@authors.moonwake.test';
const IS_SAMPLE_AUTHOR = like(users.email, `%${EMAIL_SUFFIX}`);
const POST_INTERVAL_MINUTES = 25;

type Author = SampleAuthor & {id: string};
type PostFields = SamplePost & Pick<DreamRow, 'userId' | 'visibility'>;

async function seedAuthor(
  dependencies: Dependencies,
  {displayName, country}: UpdateUserRequest,
): Promise<string> {
  const user = await findOrCreateUser(
    dependencies,
    randomUUID() + EMAIL_SUFFIX,
  );
  await updateUser(dependencies, user, {displayName, country});
  return user.id;
}

/** Bypasses `createDream`, so that no job replaces the themes. */
function seedPost(
  {database, getCurrentTime}: Dependencies,
  fields: PostFields,
  feedIndex: number,
): Promise<DreamRow> {
  const publishedAt = subMinutes(
    getCurrentTime(),
    (feedIndex + 1) * POST_INTERVAL_MINUTES,
  );
  return withUserLock(database, fields.userId, async transaction =>
    transaction
      .insert(dreams)
      .values({
        ...fields,
        id: randomUUID(),
        inputMode: 'text',
        dreamDate: lightFormat(publishedAt, 'yyyy-MM-dd'),
        publishedAt,
        hasBeenPublic: fields.visibility === 'public',
        changeSequence: await allocateChangeSequence(
          transaction,
          fields.userId,
        ),
      })
      .returning()
      .then(getOnlyRow),
  );
}

/** Interleaves the authors and cycles through the sample texts. A friend's second post is friends-only. */
function listPostFields(authors: Author[]): PostFields[] {
  return authors
    .flatMap(({id, publicPostCount, relationship}) => {
      const isFriend = relationship === 'friend';
      return Array.from(
        {length: publicPostCount + Number(isFriend)},
        (_, round) =>
          ({
            round,
            userId: id,
            visibility: isFriend && round === 1 ? 'friends' : 'public',
          }) as const,
      );
    })
    .sort((first, second) => first.round - second.round)
    .flatMap(({userId, visibility}, index) => {
      const sample = SAMPLE_POSTS[index % SAMPLE_POSTS.length];
      return sample ? {...sample, userId, visibility} : [];
    });
}

async function seedRelationship(
  {database}: Dependencies,
  {id, relationship}: Author,
  loginId: string,
): Promise<void> {
  if (relationship === 'blocked') {
    await database.insert(blocks).values({blockerId: loginId, blockedId: id});
  } else if (relationship) {
    const [requesterId, addresseeId] =
      relationship === 'requester' ? [id, loginId] : [loginId, id];
    const status = relationship === 'friend' ? 'accepted' : 'pending';
    await database
      .insert(friendships)
      .values({requesterId, addresseeId, status});
  }
}

async function seedReportedPosts(
  dependencies: Dependencies,
  reporters: Author[],
): Promise<void> {
  const userId = await seedAuthor(dependencies, REPORTED_AUTHOR);
  for (const {reasons, ...sample} of REPORTED_POSTS) {
    const post = await seedPost(
      dependencies,
      {...sample, userId, visibility: 'public'},
      SAMPLE_POSTS.length,
    );
    for (const [index, {id}] of reporters.entries()) {
      const reason = reasons[index];
      if (reason) {
        await reportPost(dependencies, id, post.id, reason);
      }
    }
  }
}

/** Moves the sample posts forward in time, so that they stay in the map's window. */
async function refreshPostTimes(dependencies: Dependencies): Promise<void> {
  await dependencies.database.execute(sql`
    with samples as (
      select dreams.id, max(dreams.published_at) over () as newest_time
      from dreams join users on users.id = dreams.user_id where ${IS_SAMPLE_AUTHOR}
    )
    update dreams
    set published_at = published_at + (${dependencies.getCurrentTime()}::timestamptz - newest_time)
    from samples where samples.id = dreams.id
  `);
  await rebuildMapStats(dependencies);
}

/**
 * Seeds authors, posts, relationships, reports and the map, unless they exist.
 * Returns the unreported posts that it created, newest first.
 */
export async function seedCommunity(
  dependencies: Dependencies,
): Promise<DreamRow[]> {
  const {database} = dependencies;
  if ((await database.$count(users, IS_SAMPLE_AUTHOR)) > 0) {
    await refreshPostTimes(dependencies);
    return [];
  }
  const authors = await Promise.all(
    SAMPLE_AUTHORS.map(async author => ({
      ...author,
      id: await seedAuthor(dependencies, author),
    })),
  );
  const posts = await Promise.all(
    listPostFields(authors).map((fields, index) =>
      seedPost(dependencies, fields, index),
    ),
  );
  await database
    .insert(reactions)
    .values(
      posts.flatMap(post =>
        authors
          .slice(post.body.length % authors.length)
          .map(({id}) => ({dreamId: post.id, userId: id})),
      ),
    );

  const loginEmails = TEST_LOGINS.filter(login => login.displayName).map(
    ({email}) => email,
  );
  const logins = await database
    .select()
    .from(users)
    .where(inArray(users.email, loginEmails));
  for (const login of logins) {
    await Promise.all(
      authors.map(author => seedRelationship(dependencies, author, login.id)),
    );
  }
  await seedReportedPosts(dependencies, authors);
  await rebuildMapStats(dependencies);
  return posts;
}
