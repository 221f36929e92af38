import type { Arrowhead, Style } from '../../model/appearance/style';
import type { Model, Relationship, ViewConnection } from '../../model/records';
import { isJunctionType } from '../../notation/elementTypes';
import {
  RELATIONSHIP_DEFINITIONS,
  type RelationshipLineStyle,
  type Marker,
} from '../../notation/relationshipTypes';

const MARKERS_BY_ARROWHEAD: Record<Arrowhead, Marker> = {
  filled: 'filledArrow',
  hollow: 'hollowTriangle',
  open: 'openArrow',
};

export type RelationshipNotation = Pick<Relationship, 'type' | 'accessType' | 'isDirected'>;

export interface LineNotation {
  sourceMarker: Marker;
  targetMarker: Marker;
  lineStyle: RelationshipLineStyle;
}

export function getRelationshipLine(notation: RelationshipNotation): LineNotation {
  // The type's generic glyph, which has no access type, shows the arrow.
  const { type, accessType = 'write', isDirected } = notation;
  const { sourceMarker, targetMarker, lineStyle } = RELATIONSHIP_DEFINITIONS[type];
  if (type === 'association' && isDirected)
    return { sourceMarker, targetMarker: 'halfArrow', lineStyle };
  if (type !== 'access') return { sourceMarker, targetMarker, lineStyle };
  return {
    sourceMarker: accessType === 'read' || accessType === 'readWrite' ? targetMarker : 'none',
    targetMarker: accessType === 'write' || accessType === 'readWrite' ? targetMarker : 'none',
    lineStyle,
  };
}

function getPlainLine({ sourceArrowhead, targetArrowhead, lineStyle }: Style = {}): LineNotation {
  return {
    sourceMarker: sourceArrowhead ? MARKERS_BY_ARROWHEAD[sourceArrowhead] : 'none',
    targetMarker: targetArrowhead ? MARKERS_BY_ARROWHEAD[targetArrowhead] : 'none',
    lineStyle: lineStyle === 'dashed' || lineStyle === 'dotted' ? lineStyle : 'solid',
  };
}

function isMarkerHiddenAt(model: Model, endId: string | undefined): boolean {
  const node = model.nodes.get(endId);
  const element = node?.style?.areMarkersHidden && model.elements.get(node.elementId);
  return !!element && isJunctionType(element.type);
}

export function getConnectionLine(model: Model, connection: ViewConnection): LineNotation {
  const relationship = model.relationships.get(connection.relationshipId);
  if (!relationship) return getPlainLine(connection.style);
  const { type, accessType = 'access', isDirected } = relationship;
  const line = getRelationshipLine({ type, accessType, isDirected });
  return {
    lineStyle: line.lineStyle,
    sourceMarker: isMarkerHiddenAt(model, connection.sourceId) ? 'none' : line.sourceMarker,
    targetMarker: isMarkerHiddenAt(model, connection.targetId) ? 'none' : line.targetMarker,
  };
}
