import {beforeAll, describe, expect, it} from 'vitest';

import {
  createTestDream,
  createTestUser,
  uploadTestAudio,
} from './support/factories';
import {insertReadyMedia} from './support/media';
import {
  blockUser,
  createFriendship,
  createModerator,
  createReports,
  markUserDeleted,
  reportPost,
  requestFriendship,
  resolveReports,
  setVisibility,
} from './support/social';
import {queryRows, sendRequest, setUpTestServer} from './support/testServer';

const OWNER_ONLY = ['owner'];
const FRIENDS = ['owner', 'friend', 'friendWhoRequested'];
const NOT_BLOCKED = [
  ...FRIENDS,
  'pendingRequester',
  'pendingAddressee',
  'formerFriend',
  'unrelated',
  'moderator',
];
const VIEWER_NAMES = [...NOT_BLOCKED, 'blocked', 'blocker', 'signedOut'];

/** `audience` reads the post, `reviewers` its images too, and `owners` everything. */
const STATES = [
  {state: 'private', visibility: 'private'},
  {state: 'friends', visibility: 'friends', audience: FRIENDS},
  {state: 'public', audience: NOT_BLOCKED},
  {
    state: 'auto-hidden',
    reviewers: ['moderator'],
    applyState: dream => createReports(dream, 3),
  },
  {
    state: 'hidden by a moderator',
    async applyState(dream, {moderator}) {
      await createReports(dream, 1);
      await resolveReports(moderator, dream, 'upheld');
    },
  },
  {
    state: 'reported, then private',
    async applyState(dream, {owner}) {
      await createReports(dream, 1);
      await setVisibility(owner, dream, 'private');
    },
  },
  {
    state: 'deleted',
    owners: [],
    applyState: (dream, {owner}) =>
      sendRequest(owner, 'DELETE', `/dreams/${dream.id}`),
  },
  {
    state: 'of a deleted account',
    viewerNames: VIEWER_NAMES.filter(name => name !== 'owner'),
    applyState: (_dream, {owner}) => markUserDeleted(owner),
  },
];

setUpTestServer({hasWorker: false});

async function createViewers() {
  const viewers = {signedOut: null, moderator: await createModerator()};
  for (const name of VIEWER_NAMES.filter(name => !(name in viewers))) {
    viewers[name] = await createTestUser();
  }
  const {owner} = viewers;
  await createFriendship(owner, viewers.friend);
  await createFriendship(viewers.friendWhoRequested, owner);
  await requestFriendship(viewers.pendingRequester, owner);
  await requestFriendship(owner, viewers.pendingAddressee);
  const {id} = await createFriendship(owner, viewers.formerFriend);
  await sendRequest(owner, 'DELETE', `/friendships/${id}`);
  await createFriendship(owner, viewers.blocked);
  await blockUser(owner, viewers.blocked);
  await blockUser(viewers.blocker, owner);
  return viewers;
}

async function createDreamResources(owner) {
  const audioKey = await uploadTestAudio(owner);
  const dream = await createTestDream(owner, {
    recordings: [{audioKey, durationMs: 1000}],
  });
  const [analysis] = await queryRows(
    `insert into analyses (user_id, dream_id, scope, status) values ($1, $2, 'dream', 'ready') returning id`,
    [owner.id, dream.id],
  );
  return {dream, audioKey, analysis, image: await insertReadyMedia(dream)};
}

describe.each(STATES)(
  'a dream that is $state',
  ({
    visibility = 'public',
    audience = [],
    reviewers = [],
    owners = OWNER_ONLY,
    viewerNames = VIEWER_NAMES,
    applyState,
  }) => {
    const otherReaders = audience.filter(name => name !== 'owner');
    const imageReaders = [...owners, ...audience, ...reviewers];
    let viewers, dream, audioKey, analysis, image;

    beforeAll(async () => {
      viewers = await createViewers();
      ({dream, audioKey, analysis, image} = await createDreamResources(
        viewers.owner,
      ));
      await setVisibility(viewers.owner, dream, visibility);
      await applyState?.(dream, viewers);
    });

    describe.each(viewerNames)('for %s', viewerName => {
      const refusalStatus = viewerName === 'signedOut' ? 401 : 404;

      it.each([
        ['/feed?scope=world', visibility === 'public' ? audience : []],
        [
          '/feed?scope=friends',
          otherReaders.filter(name => FRIENDS.includes(name)),
        ],
        ['/moderation/reports', reviewers],
        ['/dreams', owners],
      ])('is listed in %s only if permitted', async (url, permittedNames) => {
        const {body} = await sendRequest(viewers[viewerName], 'GET', url);

        const isListed = (body.items ?? []).some(({id}) => id === dream.id);
        expect(isListed).toBe(permittedNames.includes(viewerName));
      });

      it.each([
        ['post', 'GET', () => `/posts/${dream.id}`, audience],
        ['reaction', 'PUT', () => `/posts/${dream.id}/reaction`, audience],
        ['reaction', 'DELETE', () => `/posts/${dream.id}/reaction`, audience],
        ['image file', 'GET', () => `/files/${image.storageKey}`, imageReaders],
        [
          'thumbnail',
          'GET',
          () => `/files/${image.storageKey}?size=thumbnail`,
          imageReaders,
        ],
        // Audio outlives its dream until it is purged.
        ['audio file', 'GET', () => `/files/${audioKey}`, OWNER_ONLY],
        ['journal entry', 'GET', () => `/dreams/${dream.id}`, owners],
        ['media item', 'GET', () => `/media/${image.id}`, owners],
        ['analysis', 'GET', () => `/analyses/${analysis.id}`, owners],
      ])(
        'serves its %s (%s) only if permitted',
        async (_resource, method, getUrl, permittedNames) => {
          const {status} = await sendRequest(
            viewers[viewerName],
            method,
            getUrl(),
          );

          expect(status).toBe(
            permittedNames.includes(viewerName) ? 200 : refusalStatus,
          );
        },
      );

      it('accepts a report only from another user who can read it', async ({
        onTestFinished,
      }) => {
        const viewer = viewers[viewerName];
        onTestFinished(() =>
          queryRows('delete from reports where reporter_id = $1', [viewer?.id]),
        );
        const readerStatus = viewerName === 'owner' ? 400 : 204;

        const {status} = await reportPost(viewer, dream);

        expect(status).toBe(
          audience.includes(viewerName) ? readerStatus : refusalStatus,
        );
      });
    });
  },
);
