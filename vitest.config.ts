import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vitest/config';

export default defineConfig({
  resolve: {alias: {'@': fileURLToPath(new URL('frontend', import.meta.url))}},
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each file opens a connection pool, and PostgreSQL allows 100 by default.
    maxWorkers: 4,
    expect: {poll: {timeout: 20_000, interval: 20}},
    projects: [
      {
        extends: true,
        test: {
          name: 'node',
          include: [
            '{contracts,backend,dev/server}/tests/**/*.test.ts',
            'frontend/__tests__/{unit,sync}/**/*.test.ts',
          ],
          exclude: ['backend/tests/realPrograms'],
        },
      },
      {
        extends: true,
        test: {
          name: 'adapters',
          include: ['backend/tests/realPrograms/*.test.ts'],
          testTimeout: 300_000,
          fileParallelism: false,
        },
      },
    ],
  },
});
