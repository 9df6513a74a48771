// Exports the production bundles and fails if either contains a file from dev/.
import {readFile, stat} from 'node:fs/promises';

import {runExpo} from './runExpo';

const OUTPUT_DIRECTORY = new URL('../frontend/dist/', import.meta.url);
const PLATFORMS = ['ios', 'android'] as const;
// The Hermes compiler has no build for Linux on Arm.
const HAS_HERMES_COMPILER =
  process.platform !== 'linux' || process.arch === 'x64';

type ExportMetadata = {
  fileMetadata: Record<(typeof PLATFORMS)[number], {bundle: string}>;
};

async function readOutputJson<Content>(relativePath: string): Promise<Content> {
  return JSON.parse(
    await readFile(new URL(relativePath, OUTPUT_DIRECTORY), 'utf8'),
  ) as Content;
}

await runExpo(
  'frontend',
  [
    'export',
    '--source-maps',
    ...PLATFORMS.flatMap(platform => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ],
  {MOONWAKE_API_URL: process.env.MOONWAKE_API_URL ?? 'https://api.example.com'},
);

const {fileMetadata} = await readOutputJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
  const bundlePath = fileMetadata[platform].bundle;
  const {sources} = await readOutputJson<{sources: string[]}>(
    `${bundlePath}.map`,
  );
  // This confirms that source paths are relative to the repository root.
  if (!sources.includes('/frontend/AppRoot.tsx')) {
    throw new Error(
      `The ${platform} source map does not list /frontend/AppRoot.tsx`,
    );
  }
  const devSources = sources.filter(source =>
    /^\/(dev|e2e|frontend\/__tests__)\//.test(source),
  );
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  }
  const {size} = await stat(new URL(bundlePath, OUTPUT_DIRECTORY));
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`,
  );
}
