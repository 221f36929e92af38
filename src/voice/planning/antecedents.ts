import type { Model } from '../../model/records';
import type { Pronoun } from '../vocabulary/functionWords';

/** What pronouns refer to: at first the selection, then the elements of the latest clauses. */
export class Antecedents {
  /** Every element that the transcript has mentioned, the latest last. */
  private mentionedIds: string[] = [];
  private subjectIds: readonly string[] = [];
  private objectIds: readonly string[] = [];
  private groupIds: readonly string[] = [];
  private hasClause = false;

  constructor(
    private readonly selectedIds: readonly string[],
    private readonly elements: Model['elements'],
  ) {}

  /** `groupIds` are the elements of a list or of a plural name. Empty lists mark a clause that was left out. */
  record(
    subjectIds: readonly string[],
    objectIds: readonly string[],
    groupIds?: readonly string[],
  ): void {
    const ids = new Set([...subjectIds, ...objectIds]);
    this.hasClause = true;
    this.subjectIds = subjectIds;
    this.objectIds = objectIds;
    this.groupIds = groupIds ?? (ids.size > 0 ? this.groupIds : []);
    this.mentionedIds = [...this.mentionedIds.filter((id) => !ids.has(id)), ...ids];
  }

  /** An object pronoun passes the clause's subjects as `excludedIds`: "an app that reads it". */
  resolve(pronoun: Pronoun, excludedIds?: readonly string[]): readonly string[] {
    const { selectedIds, subjectIds, objectIds, groupIds, mentionedIds } = this;
    if (pronoun === 'everything') return [];
    if (pronoun === 'previousSubject') return subjectIds;
    if (pronoun === 'previousObject') return objectIds;
    if (!this.hasClause) {
      if (pronoun === 'they' || selectedIds.length > 0) return selectedIds;
      return [...this.elements.keys()].slice(-1);
    }
    if (subjectIds.length + objectIds.length === 0) return [];
    if (pronoun === 'they') {
      // After "employees book holidays", "them" is the object and not the plural subject.
      const isObject =
        excludedIds && subjectIds !== objectIds && groupIds.every((id) => subjectIds.includes(id));
      if (isObject) return objectIds;
      return groupIds.length > 0 ? groupIds : mentionedIds.slice(-2);
    }
    if (!excludedIds) return (subjectIds.length > 0 ? subjectIds : objectIds).slice(-1);
    return mentionedIds.filter((id) => !excludedIds.includes(id)).slice(-1);
  }

  /** Like `resolve`, but empty wherever it would have to choose. For deletions. */
  resolveUnambiguous(pronoun: Pronoun): readonly string[] {
    const ids = this.resolve(pronoun);
    if (!this.hasClause) {
      const isNumberRight = pronoun === 'they' || this.selectedIds.length === 1;
      return this.selectedIds.length > 0 && isNumberRight ? ids : [];
    }
    const candidateCount =
      pronoun === 'they'
        ? this.mentionedIds.length
        : new Set([...this.subjectIds, ...this.objectIds]).size;
    return ids.length === candidateCount ? ids : [];
  }
}
