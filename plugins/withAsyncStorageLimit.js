const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage holds the write queue and the drafts, and on Android it rejects writes beyond 6 MB by default. */
module.exports = function withAsyncStorageLimit(config, { megabytes }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return modConfig;
  });
};
