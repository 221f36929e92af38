import {
  MAX_EXPANDED_MEGABYTE_COUNT,
  MAX_FILE_MEGABYTE_COUNT,
  MAX_XML_DEPTH,
  MAX_ZIP_ENTRY_COUNT,
} from './limits';
import { describeSheetFault, type SheetFault } from './spreadsheets/sheetFault';

const MAX_QUOTATION_LENGTH = 160;

export type CsvTableKind = 'elements' | 'relations' | 'properties';

export type Refusal =
  | { code: 'unreadable' | 'empty' | 'tooLarge' | 'tooDeep' | 'notXml' }
  | { code: 'entityDeclaration' | 'version4' }
  | { code: 'damagedZip' | 'unsupportedZip' | 'noModelInZip' | 'tooManyEntries' | 'expandsTooFar' }
  | { code: 'severalFiles' | 'severalModels' | 'partOfRepository' | 'csvWithoutElements' }
  | { code: 'escapingPath'; path: string }
  | { code: 'damagedRepositoryFile'; path: string; refusal: Refusal }
  | { code: 'partOfCsvSet' | 'legacyCsvEncoding'; table: CsvTableKind }
  | { code: 'damagedCsv'; table: CsvTableKind; row: number }
  | { code: 'spreadsheet'; fault: SheetFault }
  | { code: 'unknownEncoding'; encoding: string }
  | { code: 'invalidBytes'; encoding: string; line: number }
  | { code: 'foreignRoot'; rootName: string }
  | { code: 'foreignNamespace'; namespace: string }
  | { code: 'truncated'; line: number }
  | { code: 'malformed'; cause: string; line?: number }
  | { code: 'nothingReadable'; skippedElementCount: number };

/** Ends an import from any depth. `importModel` returns its refusal as a value. */
export class RefusalError extends Error {
  constructor(readonly refusal: Refusal) {
    super(`the file was refused with code ${refusal.code}`);
  }
}

export function createSheetRefusal(fault: SheetFault): RefusalError {
  return new RefusalError({ code: 'spreadsheet', fault });
}

const EXPECTED_FILE_ADVICE =
  "Choose an Archi model (.archimate), an ArchiMate exchange file (.xml), a coArchi repository as a ZIP, Archi's CSV files, or a spreadsheet (.xlsx or .csv).";
const CSV_ADVICE =
  'Choose elements.csv, relations.csv and properties.csv together, or a ZIP that holds them.';
const SMALLER_MODEL_ADVICE = 'Export a part of the model, or fewer views.';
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
        advice: SMALLER_MODEL_ADVICE,
      };
    case 'tooDeep':
      return {
        cause: `The file is nested more than ${MAX_XML_DEPTH} levels deep, the most that Lintel imports.`,
        advice: 'Flatten its deepest folders or groups and export it again.',
      };
    case 'damagedZip':
      return {
        cause: 'The file is a ZIP archive that is damaged or incomplete.',
        advice: 'Download or save it again.',
      };
    case 'unsupportedZip':
      return {
        cause: 'The ZIP archive has a password, or uses a compression that Lintel does not read.',
        advice: 'Unpack it, then compress it again without a password.',
      };
    case 'noModelInZip':
      return { cause: 'The ZIP archive holds no model.', advice: EXPECTED_FILE_ADVICE };
    case 'tooManyEntries':
      return {
        cause: `The ZIP archive holds more than ${MAX_ZIP_ENTRY_COUNT.toLocaleString('en-GB')} files, the most that Lintel imports.`,
        advice: 'Open the model in Archi and save it as one .archimate file.',
      };
    case 'expandsTooFar':
      return {
        cause: `The ZIP archive unpacks to more than ${MAX_EXPANDED_MEGABYTE_COUNT} MB, the most that Lintel imports.`,
        advice: SMALLER_MODEL_ADVICE,
      };
    case 'escapingPath':
      return {
        cause: `The ZIP archive holds a path that leads outside it: “${shortenText(refusal.path)}”.`,
        advice: 'Ask its sender for a new copy.',
      };
    case 'severalFiles':
      return {
        cause: "Only Archi's CSV files can be imported together.",
        advice: 'Choose one model at a time.',
      };
    case 'severalModels':
      return {
        cause: 'These files hold more than one model.',
        advice: 'Choose one model at a time.',
      };
    case 'partOfRepository':
      return {
        cause: 'The file is one part of a coArchi repository.',
        advice: 'Download the whole repository as a ZIP, and choose that.',
      };
    case 'damagedRepositoryFile':
      return {
        cause: `“${shortenText(refusal.path)}” in the repository cannot be read. ${describeRefusal(refusal.refusal).cause}`,
        advice: 'Resolve any merge conflict in it, then download the repository again.',
      };
    case 'partOfCsvSet':
      return {
        cause: `The file is one part of Archi's CSV export: the ${refusal.table}.`,
        advice: CSV_ADVICE,
      };
    case 'legacyCsvEncoding':
      return {
        cause: `The ${refusal.table} file does not say which text encoding it uses, so some letters cannot be read.`,
        advice: 'Export it from Archi again, with the encoding UTF-8.',
      };
    case 'csvWithoutElements':
      return {
        cause: "These files from Archi's CSV export lack the elements.",
        advice: CSV_ADVICE,
      };
    case 'damagedCsv':
      return {
        cause: `Row ${refusal.row} of the ${refusal.table} file has a stray quotation mark or separator.`,
        advice: 'Correct it in a spreadsheet, or export it again.',
      };
    case 'spreadsheet':
      return describeSheetFault(refusal.fault);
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
    case 'invalidBytes':
      return {
        cause: `Line ${refusal.line} has characters that are not valid ${refusal.encoding.toUpperCase()}, so some letters would be lost.`,
        advice: 'Save it as UTF-8 in a text editor, or export it again.',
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
            ? "None of the file's elements has an ArchiMate type."
            : 'The file contains no elements and no views.',
        advice: 'Check that it was exported in the ArchiMate Model Exchange File Format.',
      };
  }
}
