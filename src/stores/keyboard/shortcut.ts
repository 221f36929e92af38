import type { KeyEvent } from '../../services/hardwareInput';

export interface Shortcut {
  /** A lower-case character, or a `KeyboardEvent.key` name such as `Backspace`. */
  key: string;
  /** Command on Apple keyboards, Control on others. */
  hasCommand?: boolean;
  hasShift?: boolean;
}

/** With Command, so that the Return which raised a question cannot also answer it. */
export const CONFIRM_SHORTCUT: Shortcut = { key: 'Enter', hasCommand: true };

const VISIBLE_ASCII_CHARACTER = /^[!-~]$/;
const DIGIT_OR_SYMBOL = /^[^a-z]$/;
const LETTER_OR_DIGIT_CODE = /^(?:Key|Digit)(.)$/;

const KEYS_BY_CODE: Record<string, string> = {
  BracketLeft: '[',
  BracketRight: ']',
  Delete: 'Backspace',
  Equal: '+',
  Minus: '-',
  NumpadEnter: 'Enter',
  Slash: '/',
};

/**
 * The typed character decides, so that Z is Z in every layout. The physical key stands in for a
 * non-Latin character, and on Android, which reports no character with Control.
 */
function getKey({ code, character = '' }: KeyEvent): string {
  if (character === '=') return '+';
  if (VISIBLE_ASCII_CHARACTER.test(character)) return character.toLowerCase();
  return KEYS_BY_CODE[code] ?? LETTER_OR_DIGIT_CODE.exec(code)?.[1]?.toLowerCase() ?? code;
}

/** Shift and Alt do not count for a digit or a symbol, because some layouts need them to type it. */
export function matchesShortcut(event: KeyEvent, shortcut: Shortcut): boolean {
  const { key, hasCommand = false, hasShift = false } = shortcut;
  if (getKey(event) !== key || event.hasCommand !== hasCommand) return false;
  return DIGIT_OR_SYMBOL.test(key) || (event.hasShift === hasShift && !event.hasAlt);
}
