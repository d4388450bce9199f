const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Tenants' rooms do not belong in a member of staff's own cloud backup. TAndroidLame, which
// react-native-compressor pulls in, asks for backups, and the merge fails unless ours overrules it.
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    AndroidConfig.Manifest.ensureToolsAvailable(manifest.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$;
    const replaced = application['tools:replace']?.split(',') ?? [];
    application['tools:replace'] = [...new Set([...replaced, 'android:allowBackup'])].join(',');
    return manifest;
  });
