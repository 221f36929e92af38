import catalogJson from './licenseCatalog.json';

/** Written by `npm run licenses`. A paragraph that several licenses share is stored once. */
export interface LicenseCatalog {
  paragraphs: string[];
  paragraphIndexesByName: Record<string, number[]>;
}

const CATALOG: LicenseCatalog = catalogJson;

/** The libraries, fonts and data sets that Lintel ships or derives from, in alphabetical order. */
export const COMPONENT_NAMES = Object.keys(CATALOG.paragraphIndexesByName);

export function getLicenseParagraphs(componentName: string): string[] {
  const indexes = CATALOG.paragraphIndexesByName[componentName] ?? [];
  return indexes.flatMap((index) => CATALOG.paragraphs[index] ?? []);
}
