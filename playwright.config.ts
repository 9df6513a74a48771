import {existsSync} from 'node:fs';
import path from 'node:path';
import {defineConfig} from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const DEFAULT_VIEWPORT = {width: 390, height: 844};
const SMALL_VIEWPORT = {width: 320, height: 568};

function findChromium(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      CHROMIUM_NAMES.map(name => path.join(directory, name)),
    );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

// A WAV file to use as the microphone. Without it, Chromium produces beeps.
const microphonePath = process.env.MICROPHONE_WAV_PATH;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    viewport: DEFAULT_VIEWPORT,
    locale: 'en-GB',
    permissions: ['microphone'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        ...(microphonePath
          ? [`--use-file-for-fake-audio-capture=${microphonePath}`]
          : []),
      ],
    },
  },
  projects: [
    {name: 'e2e', testDir: 'e2e/tests'},
    {name: 'bench', testDir: 'bench/preview', timeout: 900_000},
    ...[DEFAULT_VIEWPORT, SMALL_VIEWPORT].map(viewport => ({
      name: `screenshots-${viewport.width}`,
      testDir: 'e2e/screenshots',
      use: {viewport},
    })),
  ],
});
