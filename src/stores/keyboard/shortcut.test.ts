import { createKeyEvent } from '../../../test/support/fakeHardwareInput';
import { matchesShortcut } from './shortcut';

const UNDO = { key: 'z', hasCommand: true };

it.each([
  ['QWERTY', 'Command+KeyZ', 'z'],
  ['QWERTZ', 'Command+KeyY', 'z'],
  ['Caps Lock', 'Command+KeyZ', 'Z'],
  ['a Cyrillic layout', 'Command+KeyZ', 'я'],
  ['Android, which reports no character', 'Command+KeyZ', ''],
  ['a control character', 'Command+KeyZ', '\u001a'],
])('matches Command-Z with %s', (_, combination, character) => {
  expect(matchesShortcut(createKeyEvent(combination, { character }), UNDO)).toBe(true);
});

it.each(['KeyZ', 'Command+Shift+KeyZ', 'Command+Alt+KeyZ', 'Command+KeyY'])(
  'does not match Command-Z for %s',
  (combination) => {
    expect(matchesShortcut(createKeyEvent(combination), UNDO)).toBe(false);
  },
);

it.each([
  ['Command+Equal', '='],
  ['Command+Shift+Equal', '+'],
  ['Command+NumpadAdd', '+'],
  ['Command+Equal', ''],
])('matches Command-plus for %s with the character "%s"', (combination, character) => {
  const event = createKeyEvent(combination, { character });

  expect(matchesShortcut(event, { key: '+', hasCommand: true })).toBe(true);
});

it('treats forward Delete as Backspace', () => {
  expect(matchesShortcut(createKeyEvent('Delete'), { key: 'Backspace' })).toBe(true);
});
