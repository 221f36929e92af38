import { selectAddableElementIds } from '../../model/editing/relatedElements';
import { getAttachedRelationships } from '../../model/queries/queries';
import { appendToGroup } from '../../model/queries/references';
import type { Model } from '../../model/records';
import { formatRowPhrase, getRelationshipPhrase } from '../../model/wording/wording';
import { listImpactLinks } from './impactLinks';
import { DEFAULT_IMPACT_RULE, IMPACT_DIRECTIONS } from './impactRule';
import { DIRECTION_LABELS } from './impactWording';
import { traceImpact } from './traceImpact';

/** Neighbors that can be added to a view together. */
export interface RelatedGroup {
  label: string;
  elementIds: readonly string[];
}

/** The neighbors of `elementIds` that the view lacks, by impact direction and by relationship. */
export function groupRelatedElements(
  model: Model,
  viewId: string,
  elementIds: readonly string[],
): { byDirection: RelatedGroup[]; byRelationship: RelatedGroup[] } {
  const toGroups = (label: string, ids: readonly string[]): RelatedGroup[] => {
    const addableIds = selectAddableElementIds(model, viewId, ids);
    return addableIds.length > 0 ? [{ label, elementIds: addableIds }] : [];
  };

  const byDirection = IMPACT_DIRECTIONS.flatMap((direction) => {
    const rule = { ...DEFAULT_IMPACT_RULE, direction, maxDepth: 1 };
    const links = elementIds.flatMap((id) => listImpactLinks(traceImpact(model, id, rule)));
    // The junctions on a link come along, or its relationships could not be drawn.
    const endIds = links.flatMap(({ toId, relationships }) => [
      toId,
      ...relationships.flatMap(({ sourceId, targetId }) => [sourceId, targetId]),
    ]);
    return toGroups(DIRECTION_LABELS[direction], endIds);
  });

  const idsByPhrase = new Map<string, string[]>();
  for (const id of elementIds) {
    for (const relationship of getAttachedRelationships(model, id)) {
      const isOutgoing = relationship.sourceId === id;
      const phrase = getRelationshipPhrase(relationship, isOutgoing ? 'outgoing' : 'incoming');
      appendToGroup(
        idsByPhrase,
        phrase,
        isOutgoing ? relationship.targetId : relationship.sourceId,
      );
    }
  }
  const byRelationship = [...idsByPhrase].flatMap(([phrase, ids]) =>
    toGroups(formatRowPhrase(phrase), ids),
  );
  return { byDirection, byRelationship };
}
