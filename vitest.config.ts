import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { findPostgres } from './server/test/support/postgres.ts';

const hasPostgres = Boolean(findPostgres());
if (!hasPostgres && process.env.CI) throw new Error('CI must have PostgreSQL installed');

const server = { include: ['server/test/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    globalSetup: 'server/test/support/build-setup.ts',
    projects: [
      { test: { name: 'units', include: ['{contract,server}/src/**/*.test.ts'] } },
      { test: { name: 'sqlite', ...server } },
      {
        resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
        test: { name: 'phone', ...server, include: ['mobile/test/simulation/*.test.ts'] },
      },
      ...(hasPostgres
        ? [
            {
              test: {
                name: 'postgres',
                ...server,
                globalSetup: 'server/test/support/postgres-setup.ts',
              },
            },
          ]
        : []),
    ],
  },
});
