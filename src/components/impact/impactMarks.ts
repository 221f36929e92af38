import { isFollowed } from '../../analysis/impact/impactLinks';
import type { Impact } from '../../analysis/impact/traceImpact';
import type { Mark, Marks } from '../../canvas/marks';
import { getViewConnections, getViewNodes } from '../../model/queries/queries';
import type { Model } from '../../model/records';

export function getImpactTone({ rule }: Impact) {
  return rule.direction === 'affects' ? 'error' : 'selectionStroke';
}

/** Marks only what the view `viewId` shows, because an impact can reach the whole model. */
export function buildImpactMarks(model: Model, viewId: string, impact: Impact): Marks {
  const tone = getImpactTone(impact);
  const byId = new Map<string, Mark>();
  for (const { relationshipId } of getViewConnections(model, viewId)) {
    const relationship = model.relationships.get(relationshipId);
    if (relationship && isFollowed(impact, relationship)) byId.set(relationship.id, { tone });
  }
  for (const { elementId } of getViewNodes(model, viewId)) {
    const entry = impact.findEntry(elementId);
    if (entry)
      byId.set(entry.elementId, entry.isJunction ? { tone } : { tone, badge: String(entry.depth) });
  }
  byId.set(impact.subjectId, { tone, outline: 'solid' });
  return { byId, isRestDimmed: true };
}
