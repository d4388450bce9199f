const { existsSync } = require('node:fs');
const { join } = require('node:path');
const { withAppBuildGradle, withXcodeProject } = require('expo/config-plugins');

const NO_GRADLE_UPLOAD = '\nproject.ext.shouldSentryAutoUploadGeneral = { -> return false }\n';

/** The file from which Sentry's command can read its token, if the build has one. */
function tokenFileOf(projectRoot) {
  if (existsSync(join(projectRoot, '.env.sentry-build-plugin'))) return '.env.sentry-build-plugin';
  return process.env.SENTRY_AUTH_TOKEN ? '.env.local' : null;
}

const uploads = ({ modRequest }) =>
  process.env.SENTRY_DISABLE_AUTO_UPLOAD !== 'true' && tokenFileOf(modRequest.projectRoot) !== null;

// Sentry's build steps upload source maps, and fail the build without a token. Xcode and Android
// Studio do not read .env.local, so whether to upload is written into the projects.
module.exports = (config) => {
  withAppBuildGradle(config, (gradle) => {
    const contents = gradle.modResults.contents.replace(NO_GRADLE_UPLOAD, '');
    gradle.modResults.contents = uploads(gradle) ? contents : contents + NO_GRADLE_UPLOAD;
    return gradle;
  });
  return withXcodeProject(config, (xcode) => {
    // A build setting reaches every script phase as a variable.
    xcode.modResults.addBuildProperty('SENTRY_DISABLE_AUTO_UPLOAD', String(!uploads(xcode)));
    const file = tokenFileOf(xcode.modRequest.projectRoot);
    if (file && existsSync(join(xcode.modRequest.projectRoot, file))) {
      xcode.modResults.addBuildProperty('SENTRY_DOTENV_PATH', `"$(PROJECT_DIR)/../${file}"`);
    }
    return xcode;
  });
};
