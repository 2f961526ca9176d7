import { defineConfig } from 'vitest/config';

/** These need x86-64 Linux: the phone's audio engine, and Hermes. */
const SOUND = 'tests/{sound,hermes}/**/*.test.ts';
const RELEASE = 'tests/release/**/*.test.ts';
/** These replace modules or keep state in them, so each file loads its own. */
const ISOLATED = '{store/**/*,**/*.isolated}.test.ts';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    setupFiles: ['tests/seedProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: ['node_modules', '.cache', SOUND, RELEASE, ISOLATED],
          // Loading the libraries anew for each file takes a third of the time.
          isolate: false,
          unstubEnvs: true,
        },
      },
      { extends: true, test: { name: 'unit-isolated', include: [ISOLATED] } },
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
