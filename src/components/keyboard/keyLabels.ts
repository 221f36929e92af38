import { Platform } from 'react-native';

import type { Shortcut } from '../../stores/keyboard/shortcut';

export const COMMAND_LABEL = Platform.OS === 'ios' ? '⌘' : 'Ctrl';

const LABELS_BY_KEY: Record<string, string> = {
  ArrowDown: '↓',
  ArrowLeft: '←',
  ArrowRight: '→',
  ArrowUp: '↑',
  Backspace: 'Delete',
  Enter: 'Return',
  Escape: 'Esc',
  Tab: 'Tab',
  '-': '−',
};

export function getKeyLabels({ key, hasCommand, hasShift }: Shortcut): string[] {
  return [
    ...(hasCommand ? [COMMAND_LABEL] : []),
    ...(hasShift ? ['Shift'] : []),
    LABELS_BY_KEY[key] ?? key.toUpperCase(),
  ];
}
