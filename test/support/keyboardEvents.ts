import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';

/** The events of React Native and of react-native-keyboard-controller, in each platform's order. */
async function emitKeyboardEvents(action: 'Show' | 'Hide', height: number, coveredHeight: number) {
  const window = Dimensions.get('window');
  const screenY = window.height - coveredHeight;
  const endCoordinates = { screenX: 0, screenY, width: window.width, height };
  const frameEvent = { endCoordinates, duration: 250, easing: 'keyboard' };
  await act(async () => {
    if (Platform.OS === 'ios') {
      DeviceEventEmitter.emit('keyboardWillChangeFrame', frameEvent);
      DeviceEventEmitter.emit(`keyboardWill${action}`, frameEvent);
    }
    DeviceEventEmitter.emit(`KeyboardController::keyboardWill${action}`, { height });
    DeviceEventEmitter.emit(`keyboardDid${action}`, frameEvent);
    DeviceEventEmitter.emit(`KeyboardController::keyboardDid${action}`, { height });
  });
}

/** `coveredHeight` is less than `height` in an iPad window that ends above the screen's bottom. */
export function showKeyboard(height: number, coveredHeight = height): Promise<void> {
  return emitKeyboardEvents('Show', height, coveredHeight);
}

export function hideKeyboard(): Promise<void> {
  return emitKeyboardEvents('Hide', 0, 0);
}
