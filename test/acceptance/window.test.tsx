import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Dimensions, Keyboard, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppTextInput } from '../../src/components/ui/AppTextInput';
import { OverlayProvider } from '../../src/components/ui/Overlay';
import { Sheet } from '../../src/components/ui/Sheet';
import { AppContext } from '../../src/context/appContext';
import { createKeyboardStore } from '../../src/stores/keyboard/keyboardStore';
import { createCanvasDriver } from '../support/canvasDriver';
import { hideKeyboard, showKeyboard } from '../support/keyboardEvents';
import { buildModel } from '../support/modelBuilder';
import { pressLabel, renderApp } from '../support/renderApp';

const IPAD_SCREEN = { width: 1194, height: 834, scale: 2, fontScale: 1 };
const isIos = Platform.OS === 'ios';

useSafeAreaFrame.mockImplementation(() => ({ x: 0, y: 0, ...Dimensions.get('window') }));

afterEach(async () => {
  await hideKeyboard();
  jest.restoreAllMocks();
});

async function openEditor(size) {
  const app = await renderApp({ tier: 'pro', size });
  const client = { chat: jest.fn() };
  await act(async () =>
    app.stores.providers.getState().setOverride({ label: 'Test', privacyNote: '', client }),
  );
  const editor = await app.openModel(buildModel({ elements: { CRM: 'ApplicationComponent' } }));
  await screen.findByLabelText('Undo');
  return editor;
}

async function openInspector(size) {
  const editor = await openEditor(size);
  await act(async () => editor.getState().setSelection(['CRM-node']));
  if (size === 'phone') await pressLabel('Details');
}

async function sendInputEvent(label, eventName) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent(input, eventName, { nativeEvent: { target: 7 } }));
}

async function typeIn(label, keyboardHeight) {
  await sendInputEvent(label, 'focus');
  await showKeyboard(keyboardHeight);
}

function resizeWindow(size, screenSize = size) {
  const metrics = {
    window: { ...IPAD_SCREEN, ...size },
    screen: { ...IPAD_SCREEN, ...screenSize },
  };
  return act(async () => Dimensions.set(metrics));
}

/** The space that the input's ancestors leave free at the window's bottom. */
function getBottomClearance(label) {
  let clearance = 0;
  for (let view = screen.getByLabelText(label).parent; view; view = view.parent) {
    const style = view.type === 'View' ? StyleSheet.flatten(view.props.style) : undefined;
    clearance = Math.max(clearance, style?.paddingBottom ?? 0, style?.marginBottom ?? 0);
  }
  return clearance;
}

function getSheetHeight() {
  const { snapPoints, index } = screen.UNSAFE_getByType(BottomSheet).props;
  return snapPoints[index];
}

describe('the keyboard', () => {
  it('leaves the inline editor the canvas above it', async () => {
    const editor = await openEditor('landscape');
    await createCanvasDriver(editor).doubleTapNode('CRM');
    const getArea = () =>
      screen.getByTestId('diagram-visible-area', { includeHiddenElements: true });
    const { height } = StyleSheet.flatten(getArea().props.style);

    await typeIn('Edit name', 400);

    expect(getArea()).toHaveStyle({ height: height - 400 });
  });

  it('shortens the docked inspector', async () => {
    await openInspector('landscape');

    await typeIn('Description', 400);

    expect(getBottomClearance('Description')).toBe(400);
  });

  it('shortens the docked chat', async () => {
    await openEditor('landscape');
    await pressLabel('AI');

    await typeIn('Message', 400);

    expect(getBottomClearance('Message')).toBe(400);
  });

  it("lifts the chat's input in a phone's sheet", async () => {
    await openEditor('phone');
    await pressLabel('More');
    await pressLabel('AI');

    await typeIn('Message', 336);

    expect(getSheetHeight()).toBe('100%');
    expect(getBottomClearance('Message')).toBe(336);
  });

  it('lifts a dialog', async () => {
    const { stores } = await renderApp();
    const request = { title: 'Rename', label: 'Name', initialValue: '', confirmLabel: 'Done' };
    await act(async () => void stores.feedback.getState().requestText(request));

    await typeIn('Name', 400);

    expect(getBottomClearance('Name')).toBe(400);
  });

  it('shortens a page that scrolls itself', async () => {
    await renderApp();

    await showKeyboard(400);

    expect(getBottomClearance('Template: Layered view')).toBe(400);
  });
});

describe("a phone's inspector sheet", () => {
  it('returns to half height when the keyboard closes', async () => {
    await openInspector('phone');
    await screen.findByLabelText('Name');
    const { onChange: reportSnap } = screen.UNSAFE_getByType(BottomSheet).props;
    await typeIn('Name', 336);
    await act(async () => reportSnap(1));
    const raisedHeight = getSheetHeight();

    await hideKeyboard();

    expect(raisedHeight).toBe('100%');
    expect(getSheetHeight()).toBe('50%');
  });

  it('stays raised while the focus passes to the next input', async () => {
    await openInspector('phone');
    await typeIn('Name', 336);

    await sendInputEvent('Name', 'blur');

    expect(getSheetHeight()).toBe('100%');
  });

  it('stays down for the keyboard of an input outside it', async () => {
    await openInspector('phone');
    await screen.findByLabelText('Name');

    await showKeyboard(336);

    expect(getSheetHeight()).toBe('50%');
  });

  it('closes the keyboard when it is dragged down', async () => {
    await openInspector('phone');
    await typeIn('Name', 336);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await act(async () => screen.UNSAFE_getByType(BottomSheet).props.onChange(0));

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});

describe.each([[['70%']], [undefined]])('a sheet with the heights %j', (heights) => {
  async function openSheet() {
    await resizeWindow(IPAD_SCREEN);
    await renderAsync(
      <AppContext value={{ stores: { keyboard: createKeyboardStore() } }}>
        <OverlayProvider>
          <Sheet heights={heights} onClose={jest.fn()}>
            <AppTextInput aria-label="Search" />
          </Sheet>
        </OverlayProvider>
      </AppContext>,
      { wrapper: GestureHandlerRootView },
    );
    const restingClearance = getBottomClearance('Search');
    await sendInputEvent('Search', 'focus');
    return () => getBottomClearance('Search') - restingClearance;
  }

  it("leaves exactly the keyboard's height after a rotation", async () => {
    const getAddedClearance = await openSheet();
    await resizeWindow({ width: 834, height: 1194 });

    await showKeyboard(320);

    expect(getAddedClearance()).toBe(320);
  });

  if (isIos) {
    it('leaves only the covered height in an iPad window', async () => {
      const getAddedClearance = await openSheet();
      await resizeWindow({ width: 700, height: 560 }, IPAD_SCREEN);

      await showKeyboard(400, 250);

      expect(getAddedClearance()).toBe(250);
    });
  }
});

if (isIos) {
  describe("iPadOS's window controls", () => {
    function simulateIpad(osVersion) {
      jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(true);
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(osVersion);
    }

    it.each([
      ['26.0', 'a window', 1, { width: 1000, height: 700 }],
      ['27.1', 'a narrow window', 1, { width: 500, height: 834 }],
      ['26.0', 'full screen', 0, IPAD_SCREEN],
      ['18.4', 'a window', 0, { width: 1000, height: 700 }],
    ])('on iPadOS %s in %s get %i spacer on a page', async (osVersion, _, spacerCount, size) => {
      simulateIpad(osVersion);
      await renderApp();

      await resizeWindow(size, IPAD_SCREEN);

      expect(screen.queryAllByTestId('window-controls')).toHaveLength(spacerCount);
    });

    it("get a spacer in the editor's header", async () => {
      simulateIpad('26.0');
      await openEditor('landscape');

      await resizeWindow({ width: 1000, height: 700 }, IPAD_SCREEN);

      expect(screen.getByTestId('window-controls')).toHaveStyle({ width: 72 });
    });
  });
}
