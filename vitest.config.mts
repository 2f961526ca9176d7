import { defineConfig } from 'vitest/config';

/** These need x86-64 Linux: the phone's audio engine, and Hermes. */
const SOUND = 'tests/{sound,hermes}/**/*.test.ts';
const RELEASE = 'tests/release/**/*.test.ts';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    setupFiles: ['tests/seedProperties.ts'],
    testTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          // By default one core is left idle, which is half of a small machine.
          maxWorkers: '100%',
          include: ['**/*.test.ts'],
          exclude: ['node_modules', '.cache', SOUND, RELEASE],
        },
      },
      {
        extends: true,
        test: {
          name: 'sound',
          include: [SOUND],
          testTimeout: 300_000,
          execArgv: ['--expose-gc'],
        },
      },
      {
        extends: true,
        test: {
          name: 'release',
          include: [RELEASE],
          testTimeout: 900_000,
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
