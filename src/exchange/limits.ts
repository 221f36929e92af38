export const MAX_FILE_MEGABYTE_COUNT = 32;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTE_COUNT * 1024 * 1024;

/** Also bounds every recursion over an XML tree. */
export const MAX_XML_DEPTH = 100;

export const MAX_EXPANDED_MEGABYTE_COUNT = 128;
export const MAX_EXPANDED_BYTE_COUNT = MAX_EXPANDED_MEGABYTE_COUNT * 1024 * 1024;
export const MAX_ZIP_ENTRY_COUNT = 50_000;

export const MAX_COORDINATE = 10_000_000;
