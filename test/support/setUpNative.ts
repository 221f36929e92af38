import { cleanup, configure } from '@testing-library/react-native/pure';
import { NativeModules, View } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// No test reads a glyph, and a screen has dozens of icons of three nested components each.
jest.mock('@expo/vector-icons/Ionicons', () => Object.assign(() => null, { font: {} }));

jest.requireActual('react-native-reanimated').setUpTests();

// React Native's own mock never calls back, which would leave every menu waiting for its anchor.
View.prototype.measureInWindow = (callback) => callback(0, 0, 44, 44);

// React reads the clock for every component, and React Native's mock would record each call.
performance.now = Date.now;

// @exodus/bytes takes a global Buffer at import to mean Node's TextDecoder. A device has no Buffer,
// and Expo's UTF-8-only TextDecoder.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding.js');
globalThis.Buffer = Buffer;

// The library's own mock emits no events, so it replaces only the components, which need native views.
jest.mock('react-native-keyboard-controller', () => {
  const { KeyboardController, KeyboardEvents, useKeyboardState } = jest.requireActual(
    'react-native-keyboard-controller',
  );
  return {
    ...jest.requireActual('react-native-keyboard-controller/jest'),
    KeyboardController,
    KeyboardEvents,
    useKeyboardState,
  };
});
NativeModules.KeyboardController = {
  getConstants: () => ({ keyboardBorderRadius: 0 }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

configure({ asyncUtilTimeout: 20_000 });

// Registered before the library's own cleanup, which first yields to the event loop
// and so lets a timer fire outside act().
afterEach(cleanup);

/** Printed by React Navigation at import, and by the bottom sheet because Jest has no native views. */
const LIBRARY_WARNINGS =
  /^(InteractionManager has been deprecated|Couldn't find the scrollable node)/;
const printWarning = console.warn;
console.warn = (...values) => {
  if (!LIBRARY_WARNINGS.test(String(values[0]))) printWarning(...values);
};
