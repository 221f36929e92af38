import { shortenText } from './refusal';

const MAX_DETAIL_COUNT = 50;

/** What a decoder puts in place of bytes that are invalid in the file's encoding. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

export type NoticeOutcome = 'omitted' | 'flagged' | 'repaired' | 'noted';

/** In report order. */
const NOTICE_KINDS = {
  unknownElementType: ['omitted', 'Elements of an unknown type were skipped'],
  unknownRelationshipType: ['omitted', 'Relationships of an unknown type were dropped'],
  danglingRelationship: ['omitted', 'Relationships to a missing element were dropped'],
  danglingNode: ['omitted', 'Shapes of a missing element were left off their view'],
  danglingConnection: ['omitted', 'Connectors that lead to nothing were left off their view'],
  danglingLink: ['omitted', 'Links to something missing were removed'],
  danglingProperty: ['omitted', 'Properties of something missing were left out'],
  unusedImage: ['omitted', 'Images that nothing shows were left out'],
  unsupportedContent: ['omitted', 'Content that Lintel cannot store was left out'],
  invalidRelationship: ['flagged', 'Relationships that ArchiMate does not allow were kept'],
  mismatchedConnection: [
    'flagged',
    'Connectors that miss the ends of their relationship were kept',
  ],
  missingImage: ['flagged', 'Images that the file does not contain show as placeholders'],
  duplicateId: ['repaired', 'Identifiers that were used twice were made unique'],
  missingId: ['repaired', 'Missing identifiers were added'],
  invalidId: ['repaired', 'Invalid identifiers will be corrected on export'],
  repairedValue: ['repaired', 'Missing or invalid values were corrected'],
  repairedStructure: ['repaired', 'Misplaced or misspelt parts of the file were put right'],
  missingDefinition: ['repaired', 'Properties without a definition were given one'],
  repairedNode: ['repaired', 'Shapes were turned into groups to keep their contents'],
  repairedConnection: ['repaired', 'Connectors were attached to the shapes of their elements'],
  reversedConnection: ['repaired', 'Connectors that ran against their relationship were reversed'],
  misplacedRecord: ['repaired', 'Items outside their standard folder will be exported inside it'],
  controlCharacters: ['repaired', 'Control characters became spaces or were removed'],
  customMetadata: ['repaired', 'Custom metadata became properties of the model'],
  version2: ['noted', 'The model was converted from ArchiMate 2.1 and will export as 3'],
  unofficialNamespace: ['noted', 'The file names no official format and was read as ArchiMate 3'],
  keptContent: ['noted', 'Content that Lintel does not know was kept, and exports to Archi'],
  unnamedModel: ['noted', 'The model has no name, so Lintel gave it one'],
  generatedView: ['noted', 'The file has no view, so Lintel laid one out'],
} as const satisfies Record<string, readonly [NoticeOutcome, string]>;

export type NoticeCode = keyof typeof NOTICE_KINDS;

/** All occurrences of one kind of fault. */
export interface ImportNotice {
  code: NoticeCode;
  outcome: NoticeOutcome;
  title: string;
  count: number;
  /** The first occurrences. Empty for a notice about the whole file. */
  details: readonly string[];
}

export interface ImportReport {
  elementCount: number;
  relationshipCount: number;
  /** The views of the file, without a generated one. */
  viewCount: number;
  skippedElementCount: number;
  droppedRelationshipCount: number;
  invalidRelationshipCount: number;
  notices: readonly ImportNotice[];
}

export interface NoticeLog {
  addNotice(code: NoticeCode, detail?: string): void;
  getCount(code: NoticeCode): number;
  getNotices(): ImportNotice[];
}

export function createNoticeLog(): NoticeLog {
  const entries = new Map<NoticeCode, { count: number; details: string[] }>();
  return {
    addNotice(code, detail) {
      const entry = entries.get(code) ?? { count: 0, details: [] };
      entries.set(code, entry);
      entry.count += 1;
      if (detail && entry.details.length < MAX_DETAIL_COUNT) entry.details.push(detail);
    },
    getCount: (code) => entries.get(code)?.count ?? 0,
    getNotices: () =>
      (Object.keys(NOTICE_KINDS) as NoticeCode[]).flatMap((code) => {
        const [outcome, title] = NOTICE_KINDS[code];
        const entry = entries.get(code);
        return entry ? [{ code, outcome, title, ...entry }] : [];
      }),
  };
}

export function quoteFileText(text: string): string {
  return `“${shortenText(text.trim())}”`;
}

/** A notice as one line of plain text. */
export function formatNotice({ title, count, details }: ImportNotice): string {
  if (details.length === 0) return `${title}.`;
  const remainder = count > details.length ? `; and ${count - details.length} more` : '';
  return `${title} (${count}): ${details.join('; ')}${remainder}.`;
}
