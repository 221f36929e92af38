import { isOverlapping } from '../../geometry/bounds';
import type { RelationshipType } from '../../notation/relationshipTypes';
import type { Model, Relationship, ViewConnection, ViewNode } from '../records';
import { getChildNodes, getElementNodes } from './queries';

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

/** Starts from the element with fewer nodes, because the other can be on every view. */
function findNestedNodes(model: Model, innerElementId: string, outerElementId: string): ViewNode[] {
  const innerNodes = getElementNodes(model, innerElementId);
  const outerNodes = getElementNodes(model, outerElementId);
  const candidates =
    innerNodes.length <= outerNodes.length
      ? innerNodes
      : outerNodes.flatMap(({ id }) => getChildNodes(model, id));
  return candidates.filter((inner) => {
    const outer = model.nodes.get(inner.parentId);
    return (
      inner.elementId === innerElementId &&
      outer?.elementId === outerElementId &&
      isNestedIn(inner, outer)
    );
  });
}

/** The inner nodes, of any view, whose nesting shows the relationship with or without a connection. */
export function findNestedAppearances(model: Model, relationship: Relationship): ViewNode[] {
  const { type, sourceId, targetId } = relationship;
  return [
    ...(TYPES_BY_OUTER_END.source.includes(type) ? findNestedNodes(model, targetId, sourceId) : []),
    ...(TYPES_BY_OUTER_END.target.includes(type) ? findNestedNodes(model, sourceId, targetId) : []),
  ];
}
