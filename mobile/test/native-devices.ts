// The further native halves that the whole app needs, beside those of native-modules.ts.
import { NativeModules } from 'react-native';

for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${picker}Picker`] = {};
}

jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => ({
  addListener: () => ({ remove() {} }),
  removeListeners() {},
  getLastNotificationResponse: () => null,
}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  setNotificationChannelAsync() {},
}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask() {} }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => {} }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {},
  ImageManipulator: {
    manipulate(uri) {
      const size = { width: 300, height: 400 };
      const image = { ...size, release() {}, saveAsync: async () => ({ uri, ...size }) };
      const context = { release() {}, resize: () => context, renderAsync: async () => image };
      return context;
    },
  },
}));
jest.mock('react-native-pdf', () => ({ source, onLoadComplete, onError }) => {
  const { File } = require('expo-file-system');
  require('react').useEffect(() => {
    if (new File(source.uri).textSync().startsWith('%PDF')) onLoadComplete(1);
    else onError(new Error('Not a PDF'));
  });
  return null;
});
jest.mock('react-native-blob-util', () => ({
  default: { ios: { excludeFromBackupKey: async () => {} } },
}));

// Hermes has no plural rules.
delete Intl.PluralRules;
