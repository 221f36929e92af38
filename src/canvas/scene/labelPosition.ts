import type { Bounds, Point } from '../../geometry/bounds';
import { locateOnPolyline } from '../../geometry/polyline';
import {
  getAnchorCell,
  getLabelBounds,
  getPreferredCandidate,
  type LabelPlacement,
} from '../../layout/labels/labelCandidates';
import { TEXT_ALIGNMENTS, TEXT_POSITIONS } from '../../model/appearance/style';
import type { TextAlignment, TextPosition } from '../../model/appearance/style';
import type { ConnectionShape } from './shapes';

/** The box of a connection's label, and the side of it that faces the line. */
interface LabelBox {
  box: Bounds;
  align: TextAlignment;
  verticalAlign: TextPosition;
}

/** A sentinel for a placement that a later frame computes. A label that has it is not drawn. */
export const PENDING_PLACEMENT: LabelPlacement = {
  fraction: 0.5,
  anchor: 'center',
  width: 0,
  height: 0,
};

export function isLabelDrawn({ label, labelPlacement }: ConnectionShape): boolean {
  return label !== '' && labelPlacement !== PENDING_PLACEMENT;
}

function getPlacement(shape: ConnectionShape): LabelPlacement {
  return shape.labelPlacement ?? getPreferredCandidate(shape).placement;
}

/** The point on the line that its label belongs to. */
export function getLabelPoint(shape: ConnectionShape): Point {
  return locateOnPolyline(shape.route, getPlacement(shape).fraction).point;
}

export function getLabelBox(shape: ConnectionShape): LabelBox {
  const placement = getPlacement(shape);
  const { column, row } = getAnchorCell(placement.anchor);
  return {
    box: getLabelBounds(getLabelPoint(shape), placement),
    align: TEXT_ALIGNMENTS[2 - column] ?? 'center',
    verticalAlign: TEXT_POSITIONS[2 - row] ?? 'middle',
  };
}
