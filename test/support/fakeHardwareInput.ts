import { useEffect } from 'react';

import type { HardwareInputService, KeyEvent } from '../../src/services/hardwareInput';

/** As on a device, a key reaches the app only while the listener is mounted. */
export function createFakeHardwareInput() {
  let listener: ((event: KeyEvent) => boolean) | undefined;
  const service: HardwareInputService = {
    KeyListener({ onKey }) {
      useEffect(() => {
        listener = onKey;
        return () => (listener = undefined);
      }, [onKey]);
      return null;
    },
    PointerArea: ({ children }) => children,
  };
  return { ...service, sendKeyEvent: (event: KeyEvent) => listener?.(event) };
}

/** `combination` is a `KeyboardEvent.code` after any modifiers, such as `Command+Shift+KeyZ`. */
export function createKeyEvent(combination: string, fields: Partial<KeyEvent> = {}): KeyEvent {
  const parts = combination.split('+');
  return {
    phase: 'down',
    code: parts.at(-1) ?? '',
    character: undefined,
    hasCommand: parts.includes('Command'),
    hasShift: parts.includes('Shift'),
    hasAlt: parts.includes('Alt'),
    ...fields,
  };
}
