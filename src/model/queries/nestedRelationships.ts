import { isOverlapping } from '../../geometry/bounds';
import type { RelationshipType } from '../../notation/relationshipTypes';
import type { Model, Relationship, ViewConnection, ViewNode } from '../records';
import { getElementNodes } from './queries';

/**
 * The types that ArchiMate lets nesting stand for, by the end that is the outer node. A whole that
 * is drawn inside its part says the opposite of its relationship, so that one keeps its line.
 */
const TYPES_BY_OUTER_END: Record<'source' | 'target', readonly RelationshipType[]> = {
  source: ['composition', 'aggregation', 'assignment', 'realization', 'access', 'specialization'],
  target: ['assignment', 'realization', 'access', 'specialization'],
};

/** An imported child can lie wholly outside its parent, where it does not look nested. */
function isNestedIn(inner: ViewNode, outer: ViewNode): boolean {
  return inner.parentId === outer.id && isOverlapping(inner, outer);
}

/** True when the nesting of the connection's ends stands for it, so that no line is drawn. */
export function isConnectionShownByNesting(model: Model, connection: ViewConnection): boolean {
  const { relationshipId, sourceId, targetId } = connection;
  if (!relationshipId || !sourceId || !targetId) return false;
  const type = model.relationships.get(relationshipId)?.type;
  const source = model.nodes.get(sourceId);
  const target = model.nodes.get(targetId);
  if (!type || !source || !target) return false;
  return (
    (isNestedIn(target, source) && TYPES_BY_OUTER_END.source.includes(type)) ||
    (isNestedIn(source, target) && TYPES_BY_OUTER_END.target.includes(type))
  );
}

/** The inner nodes, of any view, whose nesting shows the relationship with or without a connection. */
export function findNestedAppearances(model: Model, relationship: Relationship): ViewNode[] {
  const { type, sourceId, targetId } = relationship;
  const findNestedNodes = (innerElementId: string, outerElementId: string) =>
    getElementNodes(model, innerElementId).filter((inner) => {
      const outer = inner.parentId === undefined ? undefined : model.nodes.get(inner.parentId);
      return outer?.elementId === outerElementId && isNestedIn(inner, outer);
    });
  return [
    ...(TYPES_BY_OUTER_END.source.includes(type) ? findNestedNodes(targetId, sourceId) : []),
    ...(TYPES_BY_OUTER_END.target.includes(type) ? findNestedNodes(sourceId, targetId) : []),
  ];
}
