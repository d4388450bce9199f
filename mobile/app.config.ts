import type { ExpoConfig } from 'expo/config';
import manifest from './package.json';

const APP_ID = process.env.GENBA_APP_ID ?? 'app.genba.field';
const BRAND_COLOR = '#0067D6';

const permissionTexts = {
  en: {
    NSCameraUsageDescription:
      'Genba takes photos of buildings, meters and repairs for your records.',
    NSPhotoLibraryUsageDescription: 'Genba attaches the photos that you choose to your records.',
    NSPhotoLibraryAddUsageDescription: 'Genba saves a photo to your library when you ask it to.',
    NSLocationWhenInUseUsageDescription:
      'Genba finds the buildings nearest to you. Your position stays on this phone.',
  },
  ja: {
    NSCameraUsageDescription: '物件・メーター・修繕箇所の写真を記録するためにカメラを使用します。',
    NSPhotoLibraryUsageDescription: '選んだ写真を記録に添付するために使用します。',
    NSPhotoLibraryAddUsageDescription: '指定した写真を端末に保存するために使用します。',
    NSLocationWhenInUseUsageDescription:
      '近くの物件を表示するために使用します。位置情報は送信されません。',
  },
};

const config: ExpoConfig = {
  name: 'Genba',
  slug: 'genba',
  version: manifest.version,
  scheme: 'genba',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: permissionTexts.en }, ja: { ios: permissionTexts.ja } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { ...permissionTexts.en, RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Libraries ask for these, for features that the app does not use.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
    ],
  },
  web: { bundler: 'metro', output: 'single' },
  experiments: process.env.GENBA_WEB_BUILD ? { baseUrl: '/app' } : {},
  plugins: [
    './plugins/with-storage-room',
    './plugins/without-remote-push',
    '@rnmapbox/maps',
    'expo-background-task',
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ...(process.env.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
