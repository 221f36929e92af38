import { isStorageFullError } from '../../logging/describeError';

/** What to tell the user after an unexpected error that has been logged. */
export function getFailureAdvice(error: unknown): string {
  return isStorageFullError(error)
    ? 'This device has no free storage. Free some and try again.'
    : 'Try again. If it keeps failing, Settings has a problem log that you can share.';
}
