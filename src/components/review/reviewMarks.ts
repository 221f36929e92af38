import type { Mark, Marks } from '../../canvas/marks';
import type { Change } from '../../model/comparison/changes';
import type { MergePlan } from '../../model/merge/planMerge';
import { getConceptId } from '../../model/queries/queries';

/** Each has its own sign, so that no mark depends on colour alone. */
export const CHANGE_MARKS = {
  added: { tone: 'success', badge: '+', outline: 'solid' },
  changed: { tone: 'selectionStroke', badge: '~', outline: 'solid' },
  layout: { tone: 'selectionStroke', badge: '~' },
  deleted: { tone: 'error', badge: '−', outline: 'dashed', isDimmed: true },
  conflict: { tone: 'warning', badge: '!', outline: 'solid' },
} satisfies Record<Change['kind'] | 'conflict', Mark>;

const DECLINED_ADDITION: Mark = { tone: 'success', isDimmed: true };

function listMarks({ kind, subject, differences }: Change, mark: Mark): [string, Mark][] {
  if (kind === 'changed') return [[subject.id, mark]];
  if (kind === 'layout') return differences.map(({ id }) => [id, mark]);
  if (subject.table === 'folders') return [];
  // All of a new view is new, so only its new elements and relationships stand out.
  if (subject.table === 'views' && !mark.isDimmed) return [];
  const { tone, isDimmed } = mark;
  return differences.map(({ id }) => [id, id === subject.id ? mark : { tone, isDimmed }]);
}

/** The marks of the preview. A declined change has none, and a declined addition is only dimmed. */
export function buildReviewMarks(plan: MergePlan, acceptedKeys: ReadonlySet<string>): Marks {
  const changeMarks = plan.changes.flatMap((change) => {
    if (acceptedKeys.has(change.key)) return listMarks(change, CHANGE_MARKS[change.kind]);
    return change.kind === 'added' ? listMarks(change, DECLINED_ADDITION) : [];
  });
  const conflictMarks = plan.conflicts.flatMap((conflict) => {
    const isGone = conflict.kind === (acceptedKeys.has(conflict.key) ? 'deleted' : 'added');
    return listMarks(conflict, { ...CHANGE_MARKS.conflict, isDimmed: isGone });
  });

  const byId = new Map([...changeMarks, ...conflictMarks]);
  // An item's own mark would hide that of its concept, which says more unless the item is in conflict.
  for (const [id, mark] of byId) {
    const conceptId = getConceptId(plan.theirs, id) ?? getConceptId(plan.ours, id);
    const isMinor = !mark.outline && !(mark.tone === 'warning' && mark.badge);
    if (isMinor && conceptId !== undefined && byId.has(conceptId)) byId.delete(id);
  }
  return { byId };
}
