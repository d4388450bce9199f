// Stand-ins for the native halves of libraries. The app's own iOS and Android code runs as it is.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  const digestStringAsync = async (algorithm, text) =>
    createHash(algorithm).update(text).digest('hex');
  return { randomUUID, digestStringAsync, CryptoDigestAlgorithm: { SHA256: 'SHA-256' } };
});
jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn() } }));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  setTag: jest.fn(),
}));

jest.mock('expo-secure-store', () => require('./native-keychain'));

// FlashList draws only the rows that fit, so it needs sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(80),
  };
});
