import { describeError, isStorageFullError } from './describeError';

it.each([
  ['an API key', 'Incorrect API key provided: sk-secret'],
  ['a name', 'Unexpected token in {"name": "secret merger"}'],
  ['a file name', 'ENOENT: no such file, open file:///cache/secret.xml'],
  ['a prompt that resembles a stack', 'Rejected:\n    at secret (plan:1:2)'],
])('leaves out %s that the message quotes', (_, message) => {
  const error = new Error(message, { cause: new Error(message) });

  expect(describeError(error)).not.toContain('secret');
});

it('leaves out a thrown value that is not an error', () => {
  expect(describeError('secret')).toBe('Thrown string');
});

it('keeps the class, the code and a known phrase', () => {
  const error = Object.assign(new TypeError('Error code 13: database or disk is full'), {
    code: 'ERR_INTERNAL_SQLITE_ERROR',
    stack: '',
  });

  expect(describeError(error)).toBe(
    'TypeError: ERR_INTERNAL_SQLITE_ERROR: database or disk is full',
  );
});

it('keeps the functions and positions of a Hermes stack, without paths', () => {
  const stack = [
    'Error: failed',
    '    at saveCanvas (address at /var/containers/Lintel.app/main.jsbundle:1:20456)',
    '    at apply (native)',
    '    at anonymous (address at index.android.bundle:1:99)',
  ].join('\n');

  expect(describeError(Object.assign(new Error('failed'), { stack }))).toBe(
    'Error\n  at saveCanvas 1:20456\n  at anonymous 1:99',
  );
});

it.each([
  ['write failed: ENOSPC (No space left on device)', true],
  ['You can’t save the file because the volume is out of space.', true],
  ['Maximum call stack size exceeded', false],
])('tells whether "%s" means full storage', (message, expected) => {
  expect(isStorageFullError(new Error(message))).toBe(expected);
});
