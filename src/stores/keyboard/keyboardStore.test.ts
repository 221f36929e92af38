import { createKeyEvent } from '../../../test/support/fakeHardwareInput';
import { createKeyboardStore } from './keyboardStore';

/** Adds one handler per layer, in order, and returns the layers that are offered a key. */
function listOfferedLayers(layers, keyboard = createKeyboardStore()) {
  const offeredLayers = [];
  for (const layer of layers)
    keyboard.getState().addHandler({
      layer,
      handleKey() {
        offeredLayers.push(layer);
        return false;
      },
    });
  keyboard.getState().dispatchKey(createKeyEvent('Backspace'));
  return offeredLayers;
}

it('offers a key to an overlay before the screen', () => {
  expect(listOfferedLayers(['overlay', 'screen'])).toEqual(['overlay', 'screen']);
});

it('withholds a key from a screen that mounted after a modal overlay', () => {
  expect(listOfferedLayers(['overlay', 'modal', 'screen'])).toEqual(['modal']);
});

it('offers no key while a field has the focus', () => {
  const keyboard = createKeyboardStore();
  keyboard.getState().addFocusedField();

  expect(listOfferedLayers(['screen'], keyboard)).toEqual([]);
});

it('releases Shift although its release event still has the flag', () => {
  const keyboard = createKeyboardStore();
  keyboard.getState().dispatchKey(createKeyEvent('Shift+ShiftLeft'));

  keyboard.getState().dispatchKey(createKeyEvent('Shift+ShiftLeft', { phase: 'up' }));

  expect(keyboard.getState().hasShift).toBe(false);
});

it('releases Shift when a field takes the focus', () => {
  const keyboard = createKeyboardStore();
  keyboard.getState().dispatchKey(createKeyEvent('Shift+ShiftLeft'));

  keyboard.getState().addFocusedField();

  expect(keyboard.getState().hasShift).toBe(false);
});
