import {beforeEach, describe, expect, it} from 'vitest';

import {createTestUser} from './support/factories';
import {
  blockUser,
  createModerator,
  createReports,
  createTestPost,
  getPost,
  listItemIds,
  listItems,
  markUserDeleted,
  reportPost,
  resolveReports,
  setVisibility,
} from './support/social';
import {queryRows, sendRequest, setUpTestServer} from './support/testServer';

const QUEUE_URL = '/moderation/reports';

setUpTestServer({hasWorker: false});

let author, viewer, moderator, post;

beforeEach(async () => {
  await queryRows('delete from dreams');
  author = await createTestUser();
  viewer = await createTestUser();
  moderator = await createModerator();
  post = await createTestPost(author);
});

async function canReadPost(user) {
  return (await getPost(user, post)).status === 200;
}

describe('reports', () => {
  it('hide the post from the reporter at once', async () => {
    await reportPost(viewer, post);

    expect(await canReadPost(viewer)).toBe(false);
  });

  it('count once per reporter', async () => {
    const [reporter] = await createReports(post, 2);

    expect((await reportPost(reporter, post)).status).toBe(204);
    expect(await canReadPost(viewer)).toBe(true);
  });

  it('do not count from a deleted account', async () => {
    const [reporter] = await createReports(post, 2);
    await markUserDeleted(reporter);

    await createReports(post, 1);

    expect(await canReadPost(viewer)).toBe(true);
  });

  it.each([' ', 'a'.repeat(501), 'a\0'])(
    'return 400 for an invalid reason (%#)',
    async reason => {
      expect((await reportPost(viewer, post, reason)).status).toBe(400);
    },
  );
});

describe('an auto-hidden post', () => {
  let reporters;

  beforeEach(async () => {
    reporters = await createReports(post, 3);
  });

  it("is in the author's next pull, at the same revision", async () => {
    expect(
      await listItems(author, `/dreams?cursor=${post.changeSequence}`),
    ).toMatchObject([{hidden: true, revision: post.revision}]);
  });

  it('stays hidden after an edit and a visibility toggle', async () => {
    await sendRequest(author, 'PATCH', `/dreams/${post.id}`, {
      baseRevision: post.revision,
      title: 'Edited',
    });
    await setVisibility(author, post, 'private');
    await setVisibility(author, post, 'public');

    expect(await canReadPost(viewer)).toBe(false);
  });

  it('is restored by a dismissal, except for its reporters', async () => {
    await resolveReports(moderator, post, 'dismissed');

    expect(await canReadPost(viewer)).toBe(true);
    expect(await canReadPost(reporters[0])).toBe(false);
  });

  it('needs three new reports after a dismissal', async () => {
    await resolveReports(moderator, post, 'dismissed');

    await createReports(post, 2);

    expect(await canReadPost(viewer)).toBe(true);
  });

  it('stays in the queue after its reporters are purged', async () => {
    await queryRows('delete from users where id = any($1)', [
      reporters.map(({id}) => id),
    ]);

    expect(await listItemIds(moderator, QUEUE_URL)).toEqual([post.id]);
  });

  it('cannot be restored by a late dismissal once upheld', async () => {
    await resolveReports(moderator, post, 'upheld');

    expect((await resolveReports(moderator, post, 'dismissed')).status).toBe(
      404,
    );
  });
});

describe('the queue', () => {
  beforeEach(() => reportPost(viewer, post, 'Advertising'));

  it('has the text and reasons, but not the reporter', async () => {
    const items = await listItems(moderator, QUEUE_URL);

    expect(items).toMatchObject([{body: post.body, reasons: ['Advertising']}]);
    expect(JSON.stringify(items)).not.toContain(viewer.id);
  });

  it('has a post whose author blocked the moderator', async () => {
    await blockUser(author, moderator);

    expect(await listItemIds(moderator, QUEUE_URL)).toEqual([post.id]);
  });

  it('does not let a moderator restore their own post', async () => {
    const ownPost = await createTestPost(moderator);
    await createReports(ownPost, 3);

    expect((await resolveReports(moderator, ownPost, 'dismissed')).status).toBe(
      404,
    );
  });

  it('returns 403 to other users', async () => {
    expect((await sendRequest(viewer, 'GET', QUEUE_URL)).status).toBe(403);
    expect((await resolveReports(author, post, 'dismissed')).status).toBe(403);
  });
});
