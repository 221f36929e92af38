import { NativeModules } from 'react-native';

/**
 * The native side of the modules that `src/device` calls, so that the libraries' JavaScript runs as
 * on a device. Import this before `src/device`.
 */
export const nativeModules = {
  ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
  ExpoKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  ExpoKeyEvent: { startListening: jest.fn(), stopListening: jest.fn(), addListener: jest.fn() },
  ExpoNetwork: { getNetworkStateAsync: jest.fn() },
  ExpoPrint: { print: jest.fn(), printToFileAsync: jest.fn() },
  ExpoSecureStore: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getValueWithKeyAsync: jest.fn(),
    setValueWithKeyAsync: jest.fn(),
    deleteValueWithKeyAsync: jest.fn(),
  },
  ExpoSharing: { shareAsync: jest.fn() },
  ExpoSpeechRecognition: {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    isRecognitionAvailable: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(),
    getSupportedLocales: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
};

export const nativeViewShot = NativeModules.RNViewShot;

/** jest-expo installs this module, which the package does not export. */
export const nativeFileSystem = jest.requireActual(
  '../../node_modules/expo-file-system/mocks/FileSystem',
);

Object.assign(globalThis.expo.modules, nativeModules);

afterEach(() => {
  nativeFileSystem.__resetMockFileSystem();
  for (const nativeModule of [...Object.values(nativeModules), nativeViewShot])
    Object.values(nativeModule)
      .filter(jest.isMockFunction)
      .forEach((method) => method.mockReset());
});

/** An error as Expo's native modules reject with it. */
export function createNativeError(code: string, message = code): Error {
  return Object.assign(new Error(message), { code });
}
