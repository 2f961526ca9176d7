const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A Bluetooth keyboard that wakes brings arrow keys, which Android calls a change
 * of `navigation`. It restarts any activity that does not list that change, and
 * the restart would end a run.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withKeyboardChanges = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $ } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const listed = $['android:configChanges'].split('|');
    $['android:configChanges'] = [...new Set([...listed, 'navigation'])].join(
      '|',
    );
    return mod;
  });

module.exports = withKeyboardChanges;
