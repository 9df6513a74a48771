import {execa} from 'execa';

/** Runs the Expo CLI in `projectDirectory`, which is relative to the repository. */
export async function runExpo(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  await execa('expo', args, {
    cwd: new URL(`../${projectDirectory}`, import.meta.url),
    env: {CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment},
    preferLocal: true,
    stdio: 'inherit',
  });
}
