const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises the most that AsyncStorage may hold on Android, which is 6 MB unless
 * the build says otherwise. The database grows only as it is filled.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ megabytes: number }>}
 */
const withAsyncStorageSize = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return mod;
  });

module.exports = withAsyncStorageSize;
