import {execa} from 'execa';
import {beforeAll, expect, it} from 'vitest';

let ios;
let android;

beforeAll(async () => {
  const {stdout} = await execa(
    'expo',
    ['config', '--type', 'introspect', '--json'],
    {
      cwd: 'frontend',
      env: {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
      preferLocal: true,
    },
  );
  ({ios, android} = JSON.parse(stdout)._internal.modResults);
});

it('explains the microphone permission on iOS', () => {
  expect(ios.infoPlist.NSMicrophoneUsageDescription).toContain(
    'record your dream',
  );
});

it('allows background recording on iOS', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('audio');
});

it('declares the microphone permission on Android', () => {
  expect(android.manifest.manifest['uses-permission']).toContainEqual({
    $: {'android:name': 'android.permission.RECORD_AUDIO'},
  });
});

it("raises Android's AsyncStorage limit", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
});
