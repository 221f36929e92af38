import type { Change } from '../../model/comparison/changes';
import type { MergePlan } from '../../model/merge/planMerge';
import type { Comparison } from '../../stores/review/reviewRequest';
import type { ReviewStore } from '../../stores/review/reviewStore';

export type ReviewRow = { key: string } & (
  | { type: 'heading'; title: string; changes: readonly Change[] }
  | { type: 'change' | 'conflict'; change: Change }
);

export interface ReviewRowProps {
  review: ReviewStore;
  plan: MergePlan;
  change: Change;
  onShow(change: Change): void;
}

const SECTION_TITLES: Record<Change['kind'], string> = {
  added: 'Added',
  changed: 'Changed',
  deleted: 'Deleted',
  layout: 'Layout',
};

function buildSection(
  title: string,
  type: 'change' | 'conflict',
  changes: readonly Change[],
): ReviewRow[] {
  if (changes.length === 0) return [];
  return [
    { key: `heading ${title}`, type: 'heading', title, changes },
    ...changes.map((change) => ({ key: change.key, type, change })),
  ];
}

export function buildUpdateRows({ base, conflicts, changes }: MergePlan): ReviewRow[] {
  return [
    ...buildSection(
      base ? 'Changed on both sides' : 'Different in the file',
      'conflict',
      conflicts,
    ),
    ...buildSection('From the file', 'change', changes),
  ];
}

export function buildComparisonRows(
  { changes }: MergePlan,
  sectionTitles: Comparison['sectionTitles'],
): ReviewRow[] {
  return Object.entries({ ...SECTION_TITLES, ...sectionTitles }).flatMap(([kind, title]) =>
    buildSection(
      title,
      'change',
      changes.filter((change) => change.kind === kind),
    ),
  );
}
