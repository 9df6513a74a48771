import {once} from 'node:events';
import {createServer} from 'node:http';
import {test as baseTest, expect} from '@playwright/test';
import sirv from 'sirv';

import {forkTestServer} from '../../dev/server/forkTestServer';
import {createTestApi} from './api';

/** Each worker has its own backend, so a test can change the mode of a fake. */
export const test = baseTest.extend({
  serverEnvironment: [{}, {scope: 'worker', option: true}],

  previewUrl: [
    async ({}, provideFixture) => {
      const server = createServer(sirv('dev/app/dist', {single: true})).listen(
        0,
        '127.0.0.1',
      );
      await once(server, 'listening');
      await provideFixture(`http://localhost:${server.address().port}`);
      server.close();
    },
    {scope: 'worker'},
  ],

  api: [
    async ({serverEnvironment}, provideFixture) => {
      const server = await forkTestServer({
        RATE_LIMIT_CODES_PER_EMAIL: '1000',
        ...serverEnvironment,
      });
      await provideFixture(createTestApi(server.url));
      await server.stop();
    },
    {scope: 'worker', timeout: 180_000},
  ],

  baseURL: ({previewUrl}, provideFixture) => provideFixture(previewUrl),

  async page({page, api}, provideFixture) {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error.message));
    await page.addInitScript(
      url => localStorage.setItem('dev:apiUrl', url),
      api.baseUrl,
    );
    await provideFixture(page);
    expect(uncaughtErrors).toEqual([]);
  },

  /** Sets the mode of a fake until the test ends. */
  async setFakeMode({api}, provideFixture) {
    const names = new Set<string>();
    await provideFixture((name, mode, delayMs) => {
      names.add(name);
      return api.setFakeMode(name, mode, delayMs);
    });
    await Promise.all([...names].map(name => api.setFakeMode(name, 'succeed')));
  },
});
