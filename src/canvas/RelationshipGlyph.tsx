import { drawRelationshipLine } from './drawing/drawRelationshipLine';
import type { Painter } from './drawing/painter';
import { CONNECTION_STROKE_WIDTH } from './drawing/styles/strokeStyles';
import { DrawnImage } from './DrawnImage';
import { getRelationshipLine, type RelationshipNotation } from './scene/lineNotation';

const HEIGHT = 20;

type RelationshipGlyphProps = RelationshipNotation & { width?: number; isAccented?: boolean };

/** A short horizontal line in the type's notation, with the source on the left. */
export function RelationshipGlyph({ width = 64, isAccented, ...notation }: RelationshipGlyphProps) {
  function drawLine(painter: Painter) {
    const route = [1, width - 1].map((x) => ({ x, y: HEIGHT / 2 }));
    const color = isAccented ? painter.colors.accent : painter.colors.connectorStroke;
    const stroke = { color, width: CONNECTION_STROKE_WIDTH };
    drawRelationshipLine(painter, route, getRelationshipLine(notation), stroke);
  }

  return (
    <DrawnImage
      cacheKey={JSON.stringify([notation, isAccented])}
      drawing={{ bounds: { x: 0, y: 0, width, height: HEIGHT }, draw: drawLine }}
    />
  );
}
