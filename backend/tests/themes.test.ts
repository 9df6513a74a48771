import {expect, it} from 'vitest';

import {listDreamChanges} from '../src/services/dreams/dreamChanges';
import {
  createPendingCall,
  createUserWithDream,
  getBody,
  waitForEmptyQueue,
} from './support/generation';
import {sendRequest, server, setUpTestServer} from './support/testServer';

setUpTestServer();

async function createForestDream() {
  const {user, dream} = await createUserWithDream(
    {},
    {body: 'I was lost in a forest.'},
  );
  const url = `/dreams/${dream.id}`;
  return {
    readDream: () => getBody(user, url),
    editDream: fields =>
      sendRequest(user, 'PATCH', url, {baseRevision: 1, ...fields}),
  };
}

it('adds themes without changing the revision', async () => {
  const {readDream} = await createForestDream();

  await expect.poll(readDream).toMatchObject({themes: ['forest'], revision: 1});
});

it('replaces the themes when the text changes', async () => {
  const {readDream, editDream} = await createForestDream();
  await waitForEmptyQueue();

  await editDream({body: 'A storm came over us.'});

  await expect.poll(readDream).toMatchObject({themes: ['storm']});
});

it('keeps the themes when only a rating changes', async () => {
  const {editDream} = await createForestDream();
  await waitForEmptyQueue();

  expect((await editDream({mood: 5})).body.themes).toEqual(['forest']);
});

it('leaves a saved dream without themes when extraction fails', async () => {
  server.fakes.theme.setMode('fail');

  const {readDream} = await createForestDream();
  await waitForEmptyQueue();

  expect((await readDream()).themes).toEqual([]);
});

it('discards the themes of text that was edited during extraction', async () => {
  const call = createPendingCall();
  server.dependencies.themeExtractor = {extractThemes: call.method};
  const {readDream, editDream} = await createForestDream();
  await call.waitForCall();
  server.dependencies.themeExtractor = null;
  await editDream({body: 'A storm came over us.'});

  call.resolveCall(['forest']);
  await waitForEmptyQueue();

  expect((await readDream()).themes).toEqual([]);
});

it('lists a dream whose themes arrive between authentication and the query', async () => {
  const {user, dream} = await createUserWithDream();
  const authenticatedUser = {...user, lastChangeSequence: dream.changeSequence};
  await waitForEmptyQueue();

  const {items} = await listDreamChanges(
    server.dependencies,
    authenticatedUser,
    {limit: 10},
  );

  expect(items).toMatchObject([{id: dream.id}]);
});
