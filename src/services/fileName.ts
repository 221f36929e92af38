/** At 4 UTF-8 bytes each, this many characters stay under the 255-byte limit of file systems. */
const MAX_STEM_LENGTH = 60;
/** Path separators, characters that Windows or a file URI reserve, and control characters. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|%#[\]^{}`\p{Cc}]+/gu;

/** Turns user text into one safe path component. */
export function formatFileName(title: string, extension: string): string {
  const safeTitle = title.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const stem = [...safeTitle]
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || 'Lintel'}.${extension}`;
}
