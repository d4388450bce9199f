import type { ExpoConfig } from 'expo/config';
import manifest from './package.json';

const APP_ID = process.env.GENBA_APP_ID ?? 'app.genba.field';

const config: ExpoConfig = {
  name: 'Genba',
  slug: 'genba',
  version: manifest.version,
  scheme: 'genba',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID, allowBackup: false },
  web: { bundler: 'metro', output: 'single' },
  experiments: process.env.GENBA_WEB_BUILD ? { baseUrl: '/app' } : {},
  plugins: [
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-location',
    './plugins/with-storage-room',
  ],
};

export default config;
