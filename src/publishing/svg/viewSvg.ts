import { XML_DECLARATION } from '../../exchange/xml/escapeXml';
import type { Model } from '../../model/records';
import { escapeMarkup, formatNumber } from '../markup';
import { createViewDrawing, PAPER_COLORS } from '../paper';
import { getViewTitle } from '../viewTitle';
import { formatBounds } from './svgAttributes';
import { createSvgDefinitions } from './svgDefinitions';
import { formatViewBox, paintSvgGroup } from './svgPainter';

const NAMESPACES = 'xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink"';

/** A self-contained SVG file of the whole view and its legend, one pixel per canvas unit. */
export function createViewSvg(model: Model, viewId: string): string {
  const { title } = getViewTitle(model, viewId);
  const drawing = createViewDrawing(model, viewId);
  const { bounds } = drawing;
  const definitions = createSvgDefinitions();
  const group = paintSvgGroup(drawing, definitions);
  const size = `width="${formatNumber(bounds.width)}" height="${formatNumber(bounds.height)}"`;
  return `${XML_DECLARATION}
<svg ${NAMESPACES} ${size} ${formatViewBox(bounds)}>
<title>${escapeMarkup(title)}</title>${definitions.formatDefinitions()}
<rect ${formatBounds(bounds)} fill="${PAPER_COLORS.canvasBackground}"/>
${group}
</svg>
`;
}
