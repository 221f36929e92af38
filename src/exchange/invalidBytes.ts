import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import { logError } from '../logging/log';
import { REPLACEMENT_CHARACTER } from './report';

/**
 * The index of the first REPLACEMENT_CHARACTER in `text`, which was decoded from `bytes`. Undefined
 * when `bytes` is valid in `encoding`, since a valid file can contain that character too.
 */
export function findUndecodableIndex(
  bytes: Uint8Array,
  text: string,
  encoding: string = getBOMEncoding(bytes) ?? 'utf-8',
): number | undefined {
  const index = text.indexOf(REPLACEMENT_CHARACTER);
  if (index < 0) return undefined;
  try {
    new TextDecoder(encoding, { fatal: true }).decode(bytes);
    return undefined;
  } catch (error) {
    logError('Decoding a file failed', error);
    return index;
  }
}
