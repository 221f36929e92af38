const MAX_FRAME_COUNT = 6;
const MAX_CAUSE_DEPTH = 2;

/** The fixed texts of SQLite, the file systems and the JavaScript engines. */
const KNOWN_PHRASES = new RegExp(
  [
    'database or disk is full',
    'database disk image is malformed',
    'database is locked',
    'file is not a database',
    'disk I/O error',
    'unable to open database file',
    'attempt to write a readonly database',
    'cannot start a transaction within a transaction',
    'no transaction is active',
    'no such (?:table|column)',
    '(?:foreign key|unique|not null) constraint failed',
    'no space left on device',
    'no such file',
    'permission denied',
    'out of memory',
    'maximum call stack size exceeded',
    'cannot read propert(?:y|ies)',
    'is not a function',
    'network (?:error|request failed)',
  ].join('|'),
  'i',
);
const STORAGE_FULL_PHRASES = /disk is full|no space left|ENOSPC|enough space|out of space/i;
const ERROR_CODE = /^[A-Z][A-Z_\d]{2,39}$/;
const ERROR_NAME = /^\w{0,40}(?:Error|Exception)$/;
/** A function's name and its position in the bundle, without the path. */
const STACK_FRAME = /^\s+at (?:([\w$.<>]+) )?.*?(\d+:\d+)\)?$/;

function getFrames({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .flatMap((line) => {
      const [, functionName = 'anonymous', position] = STACK_FRAME.exec(line) ?? [];
      return position ? [`  at ${functionName} ${position}`] : [];
    })
    .slice(0, MAX_FRAME_COUNT);
}

function summarizeError(error: unknown, depth: number): string {
  if (!(error instanceof Error)) return `Thrown ${typeof error}`;
  const code = 'code' in error && typeof error.code === 'string' ? error.code : '';
  const summary = [
    ERROR_NAME.exec(error.name)?.[0] ?? 'Error',
    ERROR_CODE.exec(code)?.[0],
    KNOWN_PHRASES.exec(error.message)?.[0],
  ]
    .filter(Boolean)
    .join(': ');
  return error.cause !== undefined && depth < MAX_CAUSE_DEPTH
    ? `${summary}, caused by ${summarizeError(error.cause, depth + 1)}`
    : summary;
}

/**
 * The class, code and stack of `error`. A message can quote a name, a prompt or a key, and no
 * pattern finds them all, so only the phrases in KNOWN_PHRASES are taken from it.
 */
export function describeError(error: unknown): string {
  const frames = error instanceof Error ? getFrames(error) : [];
  return [summarizeError(error, 0), ...frames].join('\n');
}

/** Matches the messages of SQLite, POSIX and Foundation. */
export function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && STORAGE_FULL_PHRASES.test(error.message);
}
