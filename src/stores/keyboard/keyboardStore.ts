import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyEvent, Modifiers } from '../../services/hardwareInput';

export interface KeyHandler {
  /** Overlays get a key before the screen, and a modal one withholds it from everything beneath. */
  layer: 'screen' | 'overlay' | 'modal';
  /** Returns true when it used the key. */
  handleKey(event: KeyEvent): boolean;
}

/** The modifiers that are held, and who gets the keys of a hardware keyboard. */
export interface KeyboardState extends Modifiers {
  focusedFieldCount: number;
  /** Until the returned function is called. Within a layer, the handler added last comes first. */
  addHandler(handler: KeyHandler): () => void;
  /** Leaves the keys to a text field until the returned function is called. */
  addFocusedField(): () => void;
  dispatchKey(event: KeyEvent): boolean;
  /** For when the release of a held key cannot be seen. */
  releaseModifiers(): void;
}

export type KeyboardStore = StoreApi<KeyboardState>;

const SHIFT_CODE = /^Shift/;
const COMMAND_CODE = /^(Meta|Control)/;

/** The flags of a modifier's own event differ between platforms, so its phase decides. */
function getModifiers({ code, phase, hasCommand, hasShift }: KeyEvent): Modifiers {
  return {
    hasCommand: COMMAND_CODE.test(code) ? phase !== 'up' : hasCommand,
    hasShift: SHIFT_CODE.test(code) ? phase !== 'up' : hasShift,
  };
}

export function createKeyboardStore(): KeyboardStore {
  let handlers: readonly KeyHandler[] = [];

  function listReachableHandlers(): KeyHandler[] {
    const overlays = handlers.filter(({ layer }) => layer !== 'screen');
    const modalIndex = overlays.findIndex(({ layer }) => layer === 'modal');
    if (modalIndex >= 0) return overlays.slice(0, modalIndex + 1);
    return [...overlays, ...handlers.filter(({ layer }) => layer === 'screen')];
  }

  return createStore<KeyboardState>((set, get) => ({
    hasCommand: false,
    hasShift: false,
    focusedFieldCount: 0,

    addHandler(handler) {
      handlers = [handler, ...handlers];
      return () => {
        handlers = handlers.filter((other) => other !== handler);
      };
    },

    addFocusedField() {
      get().releaseModifiers();
      set({ focusedFieldCount: get().focusedFieldCount + 1 });
      return () => set({ focusedFieldCount: get().focusedFieldCount - 1 });
    },

    dispatchKey(event) {
      if (get().focusedFieldCount > 0) return false;
      set(getModifiers(event));
      if (event.phase === 'up') return false;
      return listReachableHandlers().some(({ handleKey }) => handleKey(event));
    },

    releaseModifiers: () => set({ hasCommand: false, hasShift: false }),
  }));
}
