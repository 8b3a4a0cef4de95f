// Stand-ins for the native code that jest-expo does not mock, or mocks without return values.
import { jest } from '@jest/globals';
import { File } from 'expo-file-system';
import { NativeModules } from 'react-native';

NativeModules.TextRecognition = {};

jest
  .spyOn(File, 'createDownloadTask')
  .mockImplementation((_url, file) => ({ downloadAsync: async () => file.write('%PDF-1.7 catalog') }));

jest.mock('expo-asset', () => ({
  ...jest.requireActual('expo-asset'),
  useAssets: () => [[{ localUri: 'file:///asset' }]],
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

// Nothing is laid out under Jest, and FlashList renders only the rows that fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.mock('expo-constants', () => {
  const constantsModule = jest.requireActual('expo-constants');
  const expoConfig = jest.requireActual('@/app.json').expo;
  return { ...constantsModule, __esModule: true, default: { executionEnvironment: 'bare', expoConfig } };
});

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
  digestStringAsync: async () => 'digest',
}));

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: () => [{ granted: true, status: 'granted', canAskAgain: true }, jest.fn(), jest.fn()],
}));

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false }),
  getAllScheduledNotificationsAsync: async () => [],
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

// Node 20 has no SQLite. The journeys run the same statements on SQLite's WebAssembly build.
jest.mock('@/services/database/database', () => ({ getDatabase: async () => ({}), readJsonRows: async () => [] }));
jest.mock('@/services/database/sqliteAcceptedWrites', () => ({
  createSqliteAcceptedWriteLog: jest.requireActual('../../support/memoryPorts').createMemoryAcceptedWriteLog,
}));
jest.mock('@/services/database/sqliteReplica', () => ({
  createSqliteReplica: jest.requireActual('../../support/memoryPorts').createMemoryReplica,
  belongsToOtherAccount: async () => false,
  clearReplica: jest.fn(),
}));
