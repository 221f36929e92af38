import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { XMLValidator } from 'fast-xml-parser';

import { logError } from '../logging/log';
import { MAX_FILE_BYTE_COUNT } from './limits';
import type { Refusal } from './refusal';
import { compactXml, type CompactXml } from './xml/compactXml';
import { getLocalName } from './xml/xmlNode';

const HEADER_BYTE_COUNT = 200;
const ZIP_SIGNATURE = 'PK\x03\x04';
/** A declaration that can be read as ASCII is not in UTF-16, whatever it states. */
const DECLARED_ENCODING = /<\?xml[^>]*encoding\s*=\s*["'](?!utf-?16)([^"']+)/i;
const COMMENT_OR_START_TAG = /<!--[\s\S]*?(?:-->|$)|<([^?!\s>/\0]+)/g;
const COMMENT_OR_CDATA = /<!--[\s\S]*?(?:-->|$)|<!\[CDATA\[[\s\S]*?(?:\]\]>|$)/g;

function countLines(text: string): number {
  return text.split('\n').length;
}

function decodeBytes(bytes: Uint8Array): { text: string } | { refusal: Refusal } {
  if (bytes.length > MAX_FILE_BYTE_COUNT) return { refusal: { code: 'tooLarge' } };
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
  if (header.startsWith(ZIP_SIGNATURE)) return { refusal: { code: 'zipped' } };

  const encoding = DECLARED_ENCODING.exec(header)?.[1] ?? 'utf-8';
  try {
    return { text: legacyHookDecode(bytes, encoding) };
  } catch (error) {
    logError('Decoding a file failed', error);
    return { refusal: { code: 'unknownEncoding', encoding } };
  }
}

function findRootName(text: string): string | undefined {
  for (const [, tagName] of text.matchAll(COMMENT_OR_START_TAG)) {
    if (tagName) return tagName;
  }
  return undefined;
}

function hasEntityDeclaration(text: string): boolean {
  return text.includes('<!ENTITY') && text.replace(COMMENT_OR_CDATA, '').includes('<!ENTITY');
}

/** Validates the file as it was written, whose line numbers are those that the user sees. */
function locateSyntaxError(text: string, rootName: string): Refusal {
  if (!text.includes(`</${rootName}>`))
    return { code: 'truncated', line: countLines(text.trimEnd()) };
  const content = text.trimStart();
  const validation = XMLValidator.validate(content);
  if (validation === true) return { code: 'malformed', cause: 'A style is not well-formed.' };
  const skippedLineCount = countLines(text.slice(0, text.length - content.length)) - 1;
  const { msg: cause, line } = validation.err;
  return { code: 'malformed', cause, line: line + skippedLineCount };
}

/** Decodes a file and refuses, before any parsing, what cannot be a well-formed model. */
export function screenFile(bytes: Uint8Array): { xml: CompactXml } | { refusal: Refusal } {
  const decoded = decodeBytes(bytes);
  if ('refusal' in decoded) return decoded;
  const content = decoded.text.trimStart();
  if (!content) return { refusal: { code: 'empty' } };
  const rootName = content.startsWith('<') ? findRootName(content) : undefined;
  if (!rootName) return { refusal: { code: 'notXml' } };
  if (getLocalName(rootName).toLowerCase() !== 'model')
    return { refusal: { code: 'foreignRoot', rootName } };
  if (hasEntityDeclaration(content)) return { refusal: { code: 'entityDeclaration' } };

  const xml = compactXml(content);
  const isWellFormed = [xml.body, xml.stylePool].every(
    (text) => XMLValidator.validate(text) === true,
  );
  return isWellFormed ? { xml } : { refusal: locateSyntaxError(decoded.text, rootName) };
}
