import { RELATIONSHIP_DEFINITIONS, type AccessType } from '../../notation/relationshipTypes';
import type { Relationship } from '../records';

const MAX_LISTED_NAME_COUNT = 3;
const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

const ACCESS_PHRASES: Record<
  Exclude<AccessType, 'access'>,
  { phrase: string; inversePhrase: string }
> = {
  read: { phrase: 'reads', inversePhrase: 'is read by' },
  write: { phrase: 'writes', inversePhrase: 'is written by' },
  readWrite: { phrase: 'reads and writes', inversePhrase: 'is read and written by' },
};

/** "1 element", "1,200 elements". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${NUMBER_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}

/** "A, B, C and 2 more". */
export function formatNameList(names: readonly string[]): string {
  const listed = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  return otherCount > 0 ? `${listed} and ${otherCount} more` : listed;
}

/** The verb phrase with the source (`outgoing`) or the target (`incoming`) as its subject. */
export function getRelationshipPhrase(
  { type, accessType = 'access' }: Pick<Relationship, 'type' | 'accessType'>,
  direction: 'outgoing' | 'incoming',
): string {
  const phrases =
    type === 'access' && accessType !== 'access'
      ? ACCESS_PHRASES[accessType]
      : RELATIONSHIP_DEFINITIONS[type];
  return direction === 'outgoing' ? phrases.phrase : phrases.inversePhrase;
}

/** Shortens a verb phrase for a row: "is served by" becomes "Served by". */
export function formatRowPhrase(phrase: string): string {
  const shortPhrase = phrase.replace(/^(is|receives a) /, '');
  return shortPhrase.charAt(0).toUpperCase() + shortPhrase.slice(1);
}

/** Never splits a surrogate pair, because providers reject a lone surrogate. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
