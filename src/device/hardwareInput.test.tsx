import { nativeModules } from '../../test/support/nativeModules';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { deviceHardwareInput } from './hardwareInput';

describe('the key listener', () => {
  const { KeyListener } = deviceHardwareInput;
  const { startListening, stopListening, addListener } = nativeModules.ExpoKeyEvent;

  beforeEach(() => addListener.mockReturnValue({ remove: jest.fn() }));

  it('reports Control as the command modifier', () => {
    const onKey = jest.fn();
    const { unmount } = render(<KeyListener onKey={onKey} />);
    const [, emitKeyPress] = addListener.mock.calls.find(([name]) => name === 'onKeyPress');

    act(() => emitKeyPress({ key: Platform.OS === 'ios' ? '29' : '54', ctrlKey: true }));

    expect(onKey).toHaveBeenCalledWith(
      expect.objectContaining({ phase: 'down', code: 'KeyZ', hasCommand: true }),
    );
    unmount();
  });

  it('holds the key focus only while it is mounted', async () => {
    const { unmount } = render(<KeyListener onKey={jest.fn()} />);
    await waitFor(() => expect(startListening).toHaveBeenCalledTimes(1));

    unmount();

    expect(stopListening).toHaveBeenCalledTimes(1);
  });
});

describe('the pointer area', () => {
  const { PointerArea } = deviceHardwareInput;

  function renderPointerArea() {
    const onScroll = jest.fn();
    render(<PointerArea onScroll={onScroll} onStylus={jest.fn()} />);
    return onScroll;
  }

  /** Begins and activates the gesture with `fields`, and then updates it with `change`. */
  function fireGesture(testId: string, fields: object, change: object): Promise<void> {
    const events = [fields, fields, { ...fields, ...change }];
    return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  }

  if (Platform.OS === 'android') {
    it('moves the content against the direction of the wheel', () => {
      const onScroll = renderPointerArea();

      fireEvent(screen.getByTestId('pointer-area'), 'mouseWheel', {
        nativeEvent: { x: 10, y: 20, notchesRight: 1, notchesUp: 2 },
      });

      expect(onScroll.mock.calls).toEqual([
        [{ point: { x: 10, y: 20 }, offset: { x: -64, y: 128 }, scale: 1 }],
      ]);
    });
  } else {
    it("reports a trackpad's pan as an offset", async () => {
      const onScroll = renderPointerArea();

      await fireGesture(
        'trackpad-pan',
        { numberOfPointers: 0, x: 10, y: 20, translationX: 0, translationY: 0 },
        { translationX: 5, translationY: -30 },
      );

      expect(onScroll).toHaveBeenLastCalledWith({
        point: { x: 10, y: 20 },
        offset: { x: 5, y: -30 },
        scale: 1,
      });
    });

    it("reports a trackpad's pinch as a scale about the pointer", async () => {
      const onScroll = renderPointerArea();

      await fireGesture(
        'trackpad-pinch',
        { numberOfPointers: 0, focalX: 10, focalY: 20, scale: 1 },
        { scale: 1.5 },
      );

      expect(onScroll).toHaveBeenLastCalledWith({
        point: { x: 10, y: 20 },
        offset: { x: 0, y: 0 },
        scale: 1.5,
      });
    });

    it('leaves the pan and the pinch of fingers to the canvas', async () => {
      const onScroll = renderPointerArea();

      await fireGesture('trackpad-pan', { numberOfPointers: 1 }, { translationX: 5 });
      await fireGesture('trackpad-pinch', { numberOfPointers: 2 }, { scale: 1.5 });

      expect(onScroll).not.toHaveBeenCalled();
    });
  }
});
