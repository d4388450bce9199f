const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage on Android holds 6 MB unless the build says otherwise. This is well above the
// cache's own budget, so that the cache can never crowd out the outbox.
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '300',
    );
    return gradle;
  });
