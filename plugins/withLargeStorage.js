const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage caps its Android database at 6 MB, which a few years of plans would fill. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '512',
    );
    return mod;
  });
