import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import { runSubtask, type PausableTask } from '../tasks/pausableTask';
import { logError } from '../logging/log';
import { ARCHI_NAMESPACE } from './archi/vocabulary';
import { RefusalError } from './refusal';
import { REPLACEMENT_CHARACTER, type NoticeLog } from './report';
import { replaceControlsInXml } from './xml/controlCharacters';
import type { XmlDocument } from './xml/splitXml';
import { getLocalName } from './xml/xmlNode';

/** The bytes that are decoded, or the characters that are searched, between two pauses. */
const STEP_LENGTH = 262_144;
const HEADER_BYTE_COUNT = 200;
/** A declaration that can be read as ASCII is not in UTF-16, whatever it states. */
const DECLARED_ENCODING = /<\?xml[^>]*encoding\s*=\s*["'](?!utf-?16)([^"']+)/i;
const COMMENT_OR_START_TAG = /<!--[\s\S]*?(?:-->|$)|<([^?!\s>/\0]+)/g;
const COMMENT_OR_CDATA = /<!--[\s\S]*?(?:-->|$)|<!\[CDATA\[[\s\S]*?(?:\]\]>|$)/g;

function createDecoder(bytes: Uint8Array) {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
  const encoding = getBOMEncoding(bytes) ?? DECLARED_ENCODING.exec(header)?.[1] ?? 'utf-8';
  try {
    return new TextDecoder(encoding);
  } catch (error) {
    logError('Decoding a file failed', error);
    throw new RefusalError({ code: 'unknownEncoding', encoding });
  }
}

function* decodeBytes(bytes: Uint8Array): PausableTask<string> {
  const decoder = createDecoder(bytes);
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += STEP_LENGTH) {
    const end = start + STEP_LENGTH;
    parts.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    yield start / bytes.length;
  }
  return parts.join('');
}

/** Each part ends before a `<`, where no word and no character reference continues. */
function* removeControls(text: string, log: NoticeLog): PausableTask<string> {
  const parts: string[] = [];
  let hasControls = false;
  for (let start = 0; start < text.length;) {
    const tagIndex = text.indexOf('<', start + STEP_LENGTH);
    const part = text.slice(start, tagIndex < 0 ? undefined : tagIndex);
    parts.push(replaceControlsInXml(part));
    hasControls ||= parts.at(-1) !== part;
    start += part.length;
    yield start / text.length;
  }
  if (!hasControls) return text;
  log.addNotice('controlCharacters');
  return parts.join('');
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

function refuseForeignRoot(rootName: string, content: string): never {
  const isRepositoryFile =
    /^(archimate|canvas):/.test(rootName) && content.includes(ARCHI_NAMESPACE);
  throw new RefusalError(
    isRepositoryFile ? { code: 'partOfRepository' } : { code: 'foreignRoot', rootName },
  );
}

/** Decodes a file and refuses, before any parsing, what is not XML with that root. */
export function* decodeXmlFile(
  bytes: Uint8Array,
  log: NoticeLog,
  expectedRootName?: string,
): PausableTask<XmlDocument> {
  const text = yield* runSubtask(decodeBytes(bytes), 0, 0.5);
  const content = text.trimStart();
  if (!content) throw new RefusalError({ code: 'empty' });
  const rootName = content.startsWith('<') ? findRootName(content) : undefined;
  if (!rootName) throw new RefusalError({ code: 'notXml' });
  if (expectedRootName && getLocalName(rootName).toLowerCase() !== expectedRootName)
    refuseForeignRoot(rootName, content);
  if (hasEntityDeclaration(content)) throw new RefusalError({ code: 'entityDeclaration' });

  if (content.includes(REPLACEMENT_CHARACTER)) log.addNotice('unreadableCharacters');
  return { text: yield* runSubtask(removeControls(text, log), 0.5, 1), rootName };
}
