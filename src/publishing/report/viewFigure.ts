import { getLegendRows } from '../../canvas/drawing/legendDrawing';
import { drawLegendSample } from '../../canvas/drawing/nodes/drawLegendEntries';
import type { PortableDrawing } from '../../canvas/drawing/painter';
import { getThemedFill } from '../../canvas/drawing/styles/fillPalette';
import { findImage } from '../../canvas/scene/nodeShape';
import type { Size } from '../../geometry/bounds';
import { getLegendEntries } from '../../model/appearance/legendEntries';
import { getHeatMap, type PropertyLegend } from '../../analysis/heatMaps/heatMap';
import { DEFAULT_LEGEND } from '../../model/appearance/styleDefaults';
import type { Model } from '../../model/records';
import { isElementType } from '../../notation/elementTypes';
import type { PageOrientation } from '../../services/sharing';
import { escapeMarkup, formatNumber } from '../markup';
import { PAPER_COLORS, type ShapesDrawing } from '../paper';
import type { SvgDefinitions } from '../svg/svgDefinitions';
import { formatViewBox, paintSvgGroup } from '../svg/svgPainter';
import { getViewTitle } from '../viewTitle';

/** The area available to a diagram on A4 and on Letter, beside its heading and legend, in CSS pixels. */
const DIAGRAM_AREAS: Record<PageOrientation, Size> = {
  landscape: { width: 1025, height: 540 },
  portrait: { width: 697, height: 780 },
};
/** A small diagram is not enlarged, which leaves room for its table on the same page. */
const MAX_PRINT_SCALE = 1;
const ELEMENT_SAMPLE = { x: 0, y: 0, width: 20, height: 20 };
const RELATIONSHIP_SAMPLE = { x: 1, y: 0, width: 34, height: 20 };

function getPrintScale({ width, height }: Size, orientation: PageOrientation): number {
  const area = DIAGRAM_AREAS[orientation];
  return Math.min(area.width / width, area.height / height, MAX_PRINT_SCALE);
}

/** The orientation in which the diagrams are larger. iOS gives all pages of a document the same. */
export function chooseOrientation(sizes: readonly Size[]): PageOrientation {
  const sumScales = (orientation: PageOrientation) =>
    sizes.reduce((sum, size) => sum + getPrintScale(size, orientation), 0);
  return sumScales('portrait') > sumScales('landscape') ? 'portrait' : 'landscape';
}

function formatColorLegend(legend: PropertyLegend): string {
  const items = getLegendRows(legend).map(({ label, hex }) => {
    const fill = escapeMarkup(getThemedFill(hex, PAPER_COLORS).fill);
    return `<li><span class="swatch" style="background: ${fill}"></span>${escapeMarkup(label)}</li>`;
  });
  return `<ul class="legend"><li><b>${escapeMarkup(legend.propertyName)}</b></li>${items.join('')}</ul>`;
}

export interface FigureContext {
  model: Model;
  orientation: PageOrientation;
  definitions: SvgDefinitions;
}

function formatTypeLegend(
  { model, definitions }: FigureContext,
  viewId: string,
  { conceptIds }: ShapesDrawing,
  isColored: boolean,
) {
  const entries = getLegendEntries(model, viewId, DEFAULT_LEGEND, conceptIds);
  const items = entries.map(({ imageId, ...entry }) => {
    const bounds = isElementType(entry.type) ? ELEMENT_SAMPLE : RELATIONSHIP_SAMPLE;
    const shownEntry = { ...entry, image: findImage(model, imageId) };
    const drawing: PortableDrawing = {
      bounds,
      draw: (painter) =>
        drawLegendSample(painter, shownEntry, bounds, PAPER_COLORS.connectorStroke, isColored),
    };
    const size = `width="${bounds.width + 2 * bounds.x}" height="${bounds.height}"`;
    const sample = `<svg ${size} aria-hidden="true">${paintSvgGroup(drawing, definitions)}</svg>`;
    return `<li>${sample}${escapeMarkup(entry.label)}</li>`;
  });
  return items.length > 0 ? `<ul class="legend">${items.join('')}</ul>` : '';
}

/** The diagram as vectors, over legends that keep their size however far the diagram is reduced. */
export function formatFigure(
  context: FigureContext,
  viewId: string,
  drawing: ShapesDrawing,
): string {
  const { model, orientation, definitions } = context;
  const { bounds } = drawing;
  // The width is relative to the page, because web views differ in their printed pixel size.
  const pageShare =
    (bounds.width * getPrintScale(bounds, orientation)) / DIAGRAM_AREAS[orientation].width;
  const style = `--width: ${formatNumber(bounds.width)}px; --page-share: ${formatNumber(pageShare * 100)}%`;
  const label = escapeMarkup(getViewTitle(model, viewId).title);
  const legend = getHeatMap(model, viewId)?.legend;
  return `<figure>
<div class="diagram"><svg role="img" aria-label="${label}" ${formatViewBox(bounds)} style="${style}">${paintSvgGroup(drawing, definitions)}</svg></div>
<figcaption>${legend ? formatColorLegend(legend) : ''}${formatTypeLegend(context, viewId, drawing, !legend)}</figcaption>
</figure>`;
}
