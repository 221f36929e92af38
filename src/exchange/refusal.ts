import { MAX_FILE_MEGABYTE_COUNT, MAX_XML_DEPTH } from './limits';

const MAX_QUOTATION_LENGTH = 160;

export type Refusal =
  | { code: 'unreadable' | 'empty' | 'tooLarge' | 'tooDeep' | 'zipped' | 'notXml' }
  | { code: 'entityDeclaration' | 'version4' }
  | { code: 'unknownEncoding'; encoding: string }
  | { code: 'foreignRoot'; rootName: string }
  | { code: 'foreignNamespace'; namespace: string }
  | { code: 'truncated'; line: number }
  | { code: 'malformed'; cause: string; line?: number }
  | { code: 'nothingReadable'; skippedElementCount: number };

const EXPECTED_FILE_ADVICE =
  'Choose an ArchiMate exchange file (.xml) or an Archi model (.archimate).';
const EXPORT_AGAIN_ADVICE = 'Export it again from the tool that made it.';

/** Text from a file can have any length. */
export function shortenText(text: string): string {
  return text.length > MAX_QUOTATION_LENGTH ? `${text.slice(0, MAX_QUOTATION_LENGTH)}…` : text;
}

/** The cause of a refusal and what to do about it, in the user's words. */
export function describeRefusal(refusal: Refusal): { cause: string; advice: string } {
  switch (refusal.code) {
    case 'unreadable':
      return {
        cause: 'The file could not be opened.',
        advice: 'If it is stored in the cloud, download it to this device and try again.',
      };
    case 'empty':
      return { cause: 'The file is empty.', advice: EXPORT_AGAIN_ADVICE };
    case 'tooLarge':
      return {
        cause: `The file is larger than ${MAX_FILE_MEGABYTE_COUNT} MB, the most that Lintel imports.`,
        advice: 'Export a part of the model, or fewer views.',
      };
    case 'tooDeep':
      return {
        cause: `The file is nested more than ${MAX_XML_DEPTH} levels deep, the most that Lintel imports.`,
        advice: 'Flatten its deepest folders or groups and export it again.',
      };
    case 'zipped':
      return {
        cause: 'The file is a ZIP archive, which is how Archi saves a model that contains images.',
        advice:
          'In Archi, choose File > Export > Model To Open Exchange File, then import that XML file.',
      };
    case 'notXml':
      return { cause: 'The file is not XML.', advice: EXPECTED_FILE_ADVICE };
    case 'entityDeclaration':
      return {
        cause: 'The file declares its own entities in a DOCTYPE, which Lintel does not read.',
        advice: EXPORT_AGAIN_ADVICE,
      };
    case 'version4':
      return {
        cause: 'The file is an ArchiMate 4 model. Lintel reads versions 2.1 to 3.2.',
        advice: 'Export it as ArchiMate 3 from the tool that made it.',
      };
    case 'unknownEncoding':
      return {
        cause: `The file uses the text encoding “${refusal.encoding}”, which Lintel does not know.`,
        advice: 'Save it as UTF-8.',
      };
    case 'foreignRoot':
      return {
        cause: `The file is not an ArchiMate model: it starts with <${shortenText(refusal.rootName)}>.`,
        advice: EXPECTED_FILE_ADVICE,
      };
    case 'foreignNamespace':
      return {
        cause: `The file is not an ArchiMate model: its format is “${shortenText(refusal.namespace)}”.`,
        advice: EXPECTED_FILE_ADVICE,
      };
    case 'truncated':
      return {
        cause: `The file is incomplete: it stops at line ${refusal.line}, before the model ends.`,
        advice: 'Download or export it again.',
      };
    case 'malformed':
      return {
        cause: `The XML is damaged${refusal.line ? ` at line ${refusal.line}` : ''}: ${shortenText(refusal.cause)}`,
        advice: 'Correct it in a text editor, or export it again.',
      };
    case 'nothingReadable':
      return {
        cause:
          refusal.skippedElementCount > 0
            ? 'None of the file’s elements has an ArchiMate type.'
            : 'The file contains no elements and no views.',
        advice: 'Check that it was exported in the ArchiMate Model Exchange File Format.',
      };
  }
}
