import { renderHook, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PointerType, State, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { DEFAULT_VIEWPORT } from './camera/camera';
import { useCanvasGesture } from './useCanvasGesture';

const TOUCHES = [{ id: 0, x: 10, y: 20, absoluteX: 10, absoluteY: 20 }];
const ONE_FINGER_EVENT: GestureTouchEvent = {
  handlerTag: 0,
  eventType: 1,
  state: State.ACTIVE,
  pointerType: PointerType.TOUCH,
  numberOfTouches: 1,
  changedTouches: TOUCHES,
  allTouches: TOUCHES,
};

function renderGesture() {
  const handleEvent = jest.fn();
  const manager = { handlerTag: 0, begin() {}, activate() {}, fail() {}, end: jest.fn() };
  const { result } = renderHook(() =>
    useCanvasGesture(
      useSharedValue(DEFAULT_VIEWPORT),
      useSharedValue<number | undefined>(undefined),
      handleEvent,
    ),
  );
  return { handlers: result.current.handlers, manager, handleEvent };
}

it('ends a gesture with cancelled touches on iOS, and leaves that to the system on Android', () => {
  const { handlers, manager } = renderGesture();

  handlers.onTouchesDown?.(ONE_FINGER_EVENT, manager);
  handlers.onTouchesCancelled?.(ONE_FINGER_EVENT, manager);

  expect(manager.end).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it('starts a press, not a pinch, after a touch whose last event was lost', async () => {
  const { handlers, manager, handleEvent } = renderGesture();

  handlers.onTouchesDown?.(ONE_FINGER_EVENT, manager);
  handlers.onTouchesDown?.(ONE_FINGER_EVENT, manager);

  await waitFor(() =>
    expect(handleEvent).toHaveBeenLastCalledWith(
      expect.objectContaining({ type: 'press', pressId: 2 }),
    ),
  );
});
