import {execa} from 'execa';
import {expect, it} from 'vitest';

it.each([
  ['apple', 'StoreBillingModule'],
  ['android', 'expo.modules.storebilling.StoreBillingModule'],
])('autolinks on platform=%s', async (platform, className) => {
  const {stdout} = await execa(
    'expo-modules-autolinking',
    ['resolve', '--platform', platform, '--json'],
    {cwd: 'frontend', preferLocal: true},
  );

  expect(stdout).toContain(`"${className}"`);
});
