export const MAX_FILE_MEGABYTE_COUNT = 32;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTE_COUNT * 1024 * 1024;

/** Also bounds every recursion over an XML tree. */
export const MAX_XML_DEPTH = 100;
/**
 * An export writes deeper nodes as siblings, so that the file stays within MAX_XML_DEPTH. Exchange
 * XML has 4 tags above a node and 3 below it. An Archi file has its folders above a node.
 */
export const MAX_EXPORTED_NODE_DEPTHS = { exchange: MAX_XML_DEPTH - 7, archi: 60 };

export const MAX_EXPANDED_MEGABYTE_COUNT = 128;
export const MAX_EXPANDED_BYTE_COUNT = MAX_EXPANDED_MEGABYTE_COUNT * 1024 * 1024;
export const MAX_ZIP_ENTRY_COUNT = 50_000;

export const MAX_SHEET_ROW_COUNT = 50_000;
export const MAX_SHEET_COLUMN_COUNT = 1_000;
/** Excel's last row. It bounds the empty rows, which MAX_SHEET_ROW_COUNT does not count. */
export const MAX_SHEET_ROW_NUMBER = 1_048_576;
/** Of all sheets, each from A1 to its last value. */
export const MAX_WORKBOOK_CELL_COUNT = 5_000_000;

export const MAX_COORDINATE = 10_000_000;
