import { createRequire } from 'node:module';

import { run } from './run.mjs';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/**
 * @param {string} folder
 * @param {string} trimmedFonts The folder that metro.config.js takes fonts from.
 * @returns {void}
 */
export function exportWeb(folder, trimmedFonts) {
  run(
    process.execPath,
    [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', folder],
    {
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        TRIMMED_FONTS: trimmedFonts,
      },
    },
  );
}
