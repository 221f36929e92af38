import type { PausableTask } from '../../tasks/pausableTask';
import type { NoticeLog } from '../report';
import { replaceControls } from './controlCharacters';
import { CDATA_END, CDATA_START, skipSection } from './skipMarkup';

/** The characters that are searched between two pauses. */
export const PART_LENGTH = 262_144;
const CONTROL_REFERENCES = /&#(?:x0*(?:[0-8BCEF]|1[\dA-F])|0*(?:[0-8]|1[124-9]|2\d|3[01]));/gi;
const WORD_CHARACTER_IN_XML = /[^\s<>"]/;

/** Replaces each reference to a control with a control, except in CDATA, where it is literal text. */
function resolveControlReferences(xml: string): string {
  if (!xml.includes('&#')) return xml;
  const segments = xml.split(CDATA_START).map((segment, index) => {
    const cdataLength = index === 0 ? 0 : segment.indexOf(CDATA_END);
    if (cdataLength < 0) return segment;
    return (
      segment.slice(0, cdataLength) + segment.slice(cdataLength).replace(CONTROL_REFERENCES, '\0')
    );
  });
  return segments.join(CDATA_START);
}

/** A part ends before a tag or after CDATA, where no word and no character reference continues. */
function findPartEnd(xml: string, start: number): number {
  const end = xml.indexOf('<', start + PART_LENGTH);
  if (end < 0) return xml.length;
  const cdataIndex = xml.slice(start, end).lastIndexOf(CDATA_START);
  if (cdataIndex < 0) return end;
  return Math.max(end, skipSection(xml, start + cdataIndex, CDATA_START) ?? xml.length);
}

/** Applies replaceControls to a document, in which a control can also be a character reference. */
export function* removeControls(xml: string, log: NoticeLog): PausableTask<string> {
  const parts: string[] = [];
  let hasControls = false;
  for (let start = 0; start < xml.length;) {
    const part = xml.slice(start, findPartEnd(xml, start));
    parts.push(replaceControls(resolveControlReferences(part), WORD_CHARACTER_IN_XML));
    hasControls ||= parts.at(-1) !== part;
    start += part.length;
    yield start / xml.length;
  }
  if (!hasControls) return xml;
  log.addNotice('controlCharacters');
  return parts.join('');
}
