import { formatCount } from '../../model/wording/wording';
import {
  MAX_EXPANDED_MEGABYTE_COUNT,
  MAX_FILE_MEGABYTE_COUNT,
  MAX_SHEET_COLUMN_COUNT,
  MAX_SHEET_ROW_COUNT,
  MAX_WORKBOOK_CELL_COUNT,
} from '../limits';

/** Why a spreadsheet is refused as a whole. */
export type SheetFault =
  | { code: 'tooLarge' | 'expandsTooFar' | 'tooManyRows' | 'tooManyColumns' | 'tooManyCells' }
  | { code: 'noRows' | 'emptyClipboard' | 'notText' | 'noKeyColumn' }
  | { code: 'legacyWorkbook' | 'damagedWorkbook' }
  | { code: 'legacyEncoding' | 'strayQuote'; rowNumber: number };

const SPLIT_ADVICE = 'Split it, and import the parts one after another.';
const FORMAT_ADVICE = 'Save it as an Excel workbook (.xlsx) or as CSV UTF-8.';

export function describeSheetFault(fault: SheetFault): { cause: string; advice: string } {
  const describeLimit = (excess: string) => ({
    cause: `The spreadsheet ${excess}, the most that Lintel imports.`,
    advice: SPLIT_ADVICE,
  });
  switch (fault.code) {
    case 'tooLarge':
      return describeLimit(`is larger than ${MAX_FILE_MEGABYTE_COUNT} MB`);
    case 'expandsTooFar':
      return describeLimit(`unpacks to more than ${MAX_EXPANDED_MEGABYTE_COUNT} MB`);
    case 'tooManyRows':
      return describeLimit(`has more than ${formatCount(MAX_SHEET_ROW_COUNT, 'row')}`);
    case 'tooManyColumns':
      return describeLimit(`has more than ${formatCount(MAX_SHEET_COLUMN_COUNT, 'column')}`);
    case 'tooManyCells':
      return describeLimit(`spans more than ${formatCount(MAX_WORKBOOK_CELL_COUNT, 'cell')}`);
    case 'noRows':
      return {
        cause: 'The spreadsheet has no rows.',
        advice: 'Choose one with a row per element.',
      };
    case 'emptyClipboard':
      return {
        cause: 'There are no cells to paste.',
        advice: 'Copy them, with their header, in a spreadsheet, and allow Lintel to paste.',
      };
    case 'notText':
      return { cause: 'The file is not a spreadsheet that Lintel reads.', advice: FORMAT_ADVICE };
    case 'noKeyColumn':
      return {
        cause: 'No column says what each row is about.',
        advice: 'It takes a Name or an ID column, or both a Source and a Target.',
      };
    case 'legacyWorkbook':
      return {
        cause: 'The workbook has a password, or is in the old .xls format.',
        advice: 'Save it as .xlsx, without a password.',
      };
    case 'damagedWorkbook':
      return { cause: 'The file is damaged, or is not an Excel workbook.', advice: FORMAT_ADVICE };
    case 'legacyEncoding':
      return {
        cause: `The file does not say which text encoding it uses, so letters on line ${fault.rowNumber} cannot be read.`,
        advice: FORMAT_ADVICE,
      };
    case 'strayQuote':
      return {
        cause: `Row ${fault.rowNumber} has a stray quotation mark.`,
        advice: 'Correct it in a spreadsheet, and save the file again.',
      };
  }
}
