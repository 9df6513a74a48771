import {COACH_NOTICE} from '@moonwake/contracts/coach';
import {beforeEach, expect, it} from 'vitest';

import {createTestDream, createTestUser} from './support/factories';
import {
  analyzeDream,
  createPendingCall,
  createUserWithDream,
  getBody,
  getUsedCount,
  waitForResult,
} from './support/generation';
import {
  createErrorMatcher,
  sendRequest,
  server,
  setServerTime,
  setUpTestServer,
} from './support/testServer';

setUpTestServer();

let user;
let dream;

beforeEach(async () => {
  setServerTime('2026-04-01T12:00:00Z');
  ({user, dream} = await createUserWithDream({}, {dreamDate: '2026-03-14'}));
});

function requestHistory() {
  return sendRequest(user, 'POST', '/coach/history', {});
}

it('ends an analysis with the medical notice', async () => {
  const {summary} = await analyzeDream(user, dream);

  expect(summary.split('\n').at(-1)).toBe(COACH_NOTICE);
});

it('lists a past analysis without charging again', async () => {
  const analysis = await analyzeDream(user, dream);

  expect((await getBody(user, `/dreams/${dream.id}/coach`)).items).toEqual([
    analysis,
  ]);
  expect(await getUsedCount(user, 'coach')).toBe(1);
});

it('refunds a failed analysis', async () => {
  server.fakes.coach.setMode('fail');

  expect((await analyzeDream(user, dream)).status).toBe('failed');
  expect(await getUsedCount(user, 'coach')).toBe(0);
});

it('withholds generated text that fails the safety check', async () => {
  server.dependencies.safetyChecker = {
    isTextAllowed: async text => text.includes(dream.body),
  };

  expect(await analyzeDream(user, dream)).toMatchObject({
    error: 'Refused by the safety check',
    symbols: [],
    summary: '',
  });
});

it('hides analyses from other users', async () => {
  const {id} = await analyzeDream(user, dream);
  const otherUser = await createTestUser();

  expect((await sendRequest(otherUser, 'GET', `/analyses/${id}`)).status).toBe(
    404,
  );
  expect(
    (await sendRequest(otherUser, 'GET', `/dreams/${dream.id}/coach`)).status,
  ).toBe(404);
});

it('deletes the analyses of a deleted dream', async () => {
  const {id} = await analyzeDream(user, dream);

  await sendRequest(user, 'DELETE', `/dreams/${dream.id}`);

  expect((await sendRequest(user, 'GET', `/analyses/${id}`)).status).toBe(404);
});

it('analyses a history of three dreams', async () => {
  await createTestDream(user, {dreamDate: '2026-01-01'});
  await createTestDream(user);

  const {id} = (await requestHistory()).body;
  await waitForResult(user, `/analyses/${id}`);

  expect((await getBody(user, '/coach/history')).items).toMatchObject([
    {id, scope: 'history', status: 'ready'},
  ]);
});

it('does not count a dream older than 90 days towards the minimum', async () => {
  await createTestDream(user, {dreamDate: '2025-12-31'});
  await createTestDream(user);

  expect(await requestHistory()).toMatchObject(
    createErrorMatcher(409, 'insufficient_dream_count'),
  );
});

it('bounds a history prompt that spans the whole period', async () => {
  const call = createPendingCall();
  server.dependencies.dreamAnalyzer = {analyzeDreams: call.method};
  const ratings = {mood: 1, sleepQuality: 2, vividness: 3, intensity: 4};
  for (let day = 1; day <= 90; day += 2) {
    const dreamDate = new Date(Date.UTC(2026, 0, day))
      .toISOString()
      .slice(0, 10);
    await createTestDream(user, {
      ...ratings,
      dreamDate,
      body: '海'.repeat(5000),
    });
  }

  await requestHistory();
  await call.waitForCall();

  const {text} = call.method.mock.lastCall[0];
  expect(text.length).toBeLessThan(7500);
  expect(text).toMatch(/period: 46.*2026-01-01.*2026-02-.*2026-03-30/s);
});
