import type { Arrowhead, Style } from '../../model/appearance/style';
import type { Relationship } from '../../model/records';
import {
  RELATIONSHIP_DEFINITIONS,
  type RelationshipLineStyle,
  type Marker,
} from '../../notation/relationshipTypes';
import { isJunctionShape, type Shape } from './shapes';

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

function isMarkerHiddenAt(end: Shape | undefined): boolean {
  return end?.kind === 'node' && !!end.style?.areMarkersHidden && isJunctionShape(end);
}

/** `style` applies to a connection without a relationship. */
export function getConnectionLine(
  relationship: RelationshipNotation | undefined,
  style: Style | undefined,
  source: Shape | undefined,
  target: Shape | undefined,
): LineNotation {
  if (!relationship) return getPlainLine(style);
  const { type, accessType = 'access', isDirected } = relationship;
  const line = getRelationshipLine({ type, accessType, isDirected });
  if (isMarkerHiddenAt(source)) line.sourceMarker = 'none';
  if (isMarkerHiddenAt(target)) line.targetMarker = 'none';
  return line;
}
