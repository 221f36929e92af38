import { getElementNodes } from '../../model/queries/queries';
import { sortByText } from '../../model/queries/sorting';
import type { Model } from '../../model/records';
import { getRecordSummary } from '../../model/wording/recordSummary';
import { isJunctionType } from '../../notation/elementTypes';
import type { GapScopes } from './gapScopes';
import { collectScopeContent } from './scopeContent';

export const GAP_STATUSES = ['new', 'retired', 'kept'] as const;

export type GapStatus = (typeof GAP_STATUSES)[number];

export interface GapAnalysis extends GapScopes {
  /** The elements and then the relationships, each in order of name. Junctions are left out. */
  idsByStatus: Record<GapStatus, string[]>;
}

function sortConcepts(model: Model, ids: readonly string[]): string[] {
  const elementIds = ids.filter((id) => {
    const element = model.elements.get(id);
    return element && !isJunctionType(element.type);
  });
  const relationshipIds = ids.filter((id) => model.relationships.has(id));
  const getTitle = (id: string) => getRecordSummary(model, id).title;
  return [...sortByText(elementIds, getTitle), ...sortByText(relationshipIds, getTitle)];
}

export function analyzeGap(model: Model, { baselineId, targetId }: GapScopes): GapAnalysis {
  const baselineIds = collectScopeContent(model, baselineId);
  const targetIds = collectScopeContent(model, targetId);
  const newIds = [...targetIds].filter((id) => !baselineIds.has(id));
  const retiredIds = [...baselineIds].filter((id) => !targetIds.has(id));
  const keptIds = [...baselineIds].filter((id) => targetIds.has(id));
  const idsByStatus = {
    new: sortConcepts(model, newIds),
    retired: sortConcepts(model, retiredIds),
    kept: sortConcepts(model, keptIds),
  };
  return { baselineId, targetId, idsByStatus };
}

/**
 * The view on which to see what has `status`. Of two views it is the target. For plateaus it is the
 * active view if that shows any of those elements, and otherwise the view that shows the most.
 */
export function findGapViewId(
  model: Model,
  gap: GapAnalysis,
  status: GapStatus,
  activeViewId: string,
): string {
  if (model.views.has(gap.targetId)) return gap.targetId;
  const countsByViewId = new Map<string, number>();
  for (const { viewId } of gap.idsByStatus[status].flatMap((id) => getElementNodes(model, id)))
    countsByViewId.set(viewId, (countsByViewId.get(viewId) ?? 0) + 1);
  if (countsByViewId.has(activeViewId)) return activeViewId;
  const [best] = [...countsByViewId].sort(([, first], [, second]) => second - first);
  return best?.[0] ?? activeViewId;
}
