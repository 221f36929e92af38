import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { XMLValidator } from 'fast-xml-parser';

import { logError } from '../logging/log';
import { ARCHI_NAMESPACE } from './archi/vocabulary';
import { RefusalError, type Refusal } from './refusal';
import { REPLACEMENT_CHARACTER, type NoticeLog } from './report';
import { compactXml, type CompactXml } from './xml/compactXml';
import { replaceControlsInXml } from './xml/controlCharacters';
import { getLocalName } from './xml/xmlNode';

const HEADER_BYTE_COUNT = 200;
/** A declaration that can be read as ASCII is not in UTF-16, whatever it states. */
const DECLARED_ENCODING = /<\?xml[^>]*encoding\s*=\s*["'](?!utf-?16)([^"']+)/i;
const COMMENT_OR_START_TAG = /<!--[\s\S]*?(?:-->|$)|<([^?!\s>/\0]+)/g;
const COMMENT_OR_CDATA = /<!--[\s\S]*?(?:-->|$)|<!\[CDATA\[[\s\S]*?(?:\]\]>|$)/g;

function countLines(text: string): number {
  return text.split('\n').length;
}

function decodeBytes(bytes: Uint8Array): string {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
  const encoding = DECLARED_ENCODING.exec(header)?.[1] ?? 'utf-8';
  try {
    return legacyHookDecode(bytes, encoding);
  } catch (error) {
    logError('Decoding a file failed', error);
    throw new RefusalError({ code: 'unknownEncoding', encoding });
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

function refuseForeignRoot(rootName: string, content: string): never {
  const isRepositoryFile =
    /^(archimate|canvas):/.test(rootName) && content.includes(ARCHI_NAMESPACE);
  throw new RefusalError(
    isRepositoryFile ? { code: 'partOfRepository' } : { code: 'foreignRoot', rootName },
  );
}

/** Decodes a file and refuses, before any parsing, what is not well-formed XML with that root. */
export function screenFile(
  bytes: Uint8Array,
  log: NoticeLog,
  expectedRootName?: string,
): CompactXml {
  const text = decodeBytes(bytes);
  const content = text.trimStart();
  if (!content) throw new RefusalError({ code: 'empty' });
  const rootName = content.startsWith('<') ? findRootName(content) : undefined;
  if (!rootName) throw new RefusalError({ code: 'notXml' });
  if (expectedRootName && getLocalName(rootName).toLowerCase() !== expectedRootName)
    refuseForeignRoot(rootName, content);
  if (hasEntityDeclaration(content)) throw new RefusalError({ code: 'entityDeclaration' });

  const printable = replaceControlsInXml(content);
  if (printable !== content) log.addNotice('controlCharacters');
  if (content.includes(REPLACEMENT_CHARACTER)) log.addNotice('unreadableCharacters');
  const xml = compactXml(printable);
  if ([xml.body, xml.stylePool].some((part) => XMLValidator.validate(part) !== true))
    throw new RefusalError(locateSyntaxError(text, rootName));
  return xml;
}
