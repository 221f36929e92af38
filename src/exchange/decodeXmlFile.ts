import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import { runSubtask, type PausableTask } from '../tasks/pausableTask';
import { logError } from '../logging/log';
import { ARCHI_NAMESPACE } from './archi/vocabulary';
import { findUndecodableIndex } from './invalidBytes';
import { RefusalError } from './refusal';
import type { NoticeLog } from './report';
import { getLineNumber } from './xml/describeXmlFault';
import { removeControls } from './xml/removeControls';
import { readProlog } from './xml/skipMarkup';
import type { XmlDocument } from './xml/splitXml';
import { getLocalName } from './xml/xmlNode';

/** The bytes that are decoded between two pauses. */
const STEP_LENGTH = 262_144;
const HEADER_BYTE_COUNT = 200;
/** A declaration that can be read as ASCII is not in UTF-16, whatever it states. */
const DECLARED_ENCODING = /<\?xml[^>]*encoding\s*=\s*["'](?!utf-?16)([^"']+)/i;
const START_TAG = /<([^?!\s>/\0]+)/;

type Decoder = InstanceType<typeof TextDecoder>;

function createDecoder(bytes: Uint8Array): Decoder {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
  const encoding = getBOMEncoding(bytes) ?? DECLARED_ENCODING.exec(header)?.[1] ?? 'utf-8';
  try {
    return new TextDecoder(encoding);
  } catch (error) {
    logError('Decoding a file failed', error);
    throw new RefusalError({ code: 'unknownEncoding', encoding });
  }
}

/** An incomplete last character is dropped, so that a truncated file is refused as truncated. */
function* decodeBytes(bytes: Uint8Array, decoder: Decoder): PausableTask<string> {
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += STEP_LENGTH) {
    parts.push(decoder.decode(bytes.subarray(start, start + STEP_LENGTH), { stream: true }));
    yield start / bytes.length;
  }
  return parts.join('');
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
  const decoder = createDecoder(bytes);
  const text = yield* runSubtask(decodeBytes(bytes, decoder), 0, 0.5);
  const content = text.trimStart();
  if (!content) throw new RefusalError({ code: 'empty' });
  const { doctype, endIndex } = readProlog(content);
  const rootName = content.startsWith('<') && START_TAG.exec(content.slice(endIndex))?.[1];
  if (!rootName) throw new RefusalError({ code: 'notXml' });
  if (expectedRootName && getLocalName(rootName).toLowerCase() !== expectedRootName)
    refuseForeignRoot(rootName, content);
  if (doctype.includes('<!ENTITY')) throw new RefusalError({ code: 'entityDeclaration' });

  const { encoding } = decoder;
  const index = findUndecodableIndex(bytes, text, encoding);
  if (index !== undefined)
    throw new RefusalError({ code: 'invalidBytes', encoding, line: getLineNumber(text, index) });
  return { text: yield* runSubtask(removeControls(text, log), 0.5, 1), rootName };
}
