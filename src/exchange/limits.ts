export const MAX_FILE_MEGABYTE_COUNT = 32;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTE_COUNT * 1024 * 1024;

/** Also bounds every recursion over an XML tree. */
export const MAX_XML_DEPTH = 100;
