import type { Appearance, Painter, PortableDrawing } from '../../canvas/drawing/painter';
import { containsBounds, type Bounds } from '../../geometry/bounds';
import { FONT_STACK, formatNumber } from '../markup';
import { PAPER_COLORS } from '../paper';
import { formatBounds, formatPaint, formatPoints, formatStroke } from './svgAttributes';
import type { SvgDefinitions } from './svgDefinitions';
import { fitLines, formatText } from './svgText';

const INHERITED_ATTRIBUTES = `fill="none" stroke-linecap="round" stroke-linejoin="round" font-family="${FONT_STACK}" text-rendering="geometricPrecision"`;

function formatTransform(x: number, y: number, scaleX: number, scaleY: number): string {
  const scales = [scaleX, scaleY].map((scale) => Number(scale.toPrecision(5))).join(' ');
  return `transform="translate(${formatNumber(x)} ${formatNumber(y)}) scale(${scales})"`;
}

function createSvgPainter(definitions: SvgDefinitions, write: (element: string) => void): Painter {
  function formatFill(fill: Appearance['fill']): string {
    if (typeof fill === 'object') return ` fill="url(#${definitions.defineGradient(fill)})"`;
    return fill ? formatPaint('fill', fill) : '';
  }

  function writeShape(geometry: string, { fill, stroke }: Appearance): void {
    if (fill || stroke)
      write(`<${geometry}${formatFill(fill)}${stroke ? formatStroke(stroke) : ''}/>`);
  }

  return {
    colors: PAPER_COLORS,

    drawRectangle(bounds, cornerRadius, appearance) {
      // SVG limits each axis by itself, which would turn the ends of a pill into ellipses.
      const radius = Math.min(cornerRadius, bounds.width / 2, bounds.height / 2);
      const corners = radius > 0 ? ` rx="${formatNumber(radius)}"` : '';
      writeShape(`rect ${formatBounds(bounds)}${corners}`, appearance);
    },
    drawCircle: ({ x, y }, radius, appearance) =>
      writeShape(
        `circle cx="${formatNumber(x)}" cy="${formatNumber(y)}" r="${formatNumber(radius)}"`,
        appearance,
      ),
    drawPolyline: (points, stroke) =>
      writeShape(`polyline points="${formatPoints(points)}"`, { stroke }),
    drawPolygon: (points, appearance) =>
      writeShape(`polygon points="${formatPoints(points)}"`, appearance),
    drawSvgPath: (pathData, { x, y }, scale, appearance) =>
      writeShape(`path d="${pathData}" ${formatTransform(x, y, scale, scale)}`, appearance),

    layOutText(text, style, boxes) {
      const fitted = fitLines(text, style, boxes);
      return {
        bounds: fitted.bounds,
        draw() {
          if (text.trim() !== '') write(formatText(text, style, fitted));
        },
      };
    },

    measureImage: definitions.getImageHeader,

    drawImage(image, bounds, clip, opacity) {
      const header = definitions.getImageHeader(image);
      if (!header) throw new TypeError(`image ${image.id} cannot be decoded`);
      const { x, y, width, height } = bounds;
      const transform = formatTransform(x, y, width / header.width, height / header.height);
      const use = `<use xlink:href="#${definitions.defineImage(image, header)}" ${transform} opacity="${formatNumber(opacity)}"/>`;
      if (containsBounds(clip, bounds)) write(use);
      else write(`<g clip-path="url(#${definitions.defineClip(clip)})">${use}</g>`);
    },
  };
}

export function formatViewBox({ x, y, width, height }: Bounds): string {
  return `viewBox="${[x, y, width, height].map(formatNumber).join(' ')}"`;
}

/** The drawing as one `g` element, in the colours for white paper. */
export function paintSvgGroup(drawing: PortableDrawing, definitions: SvgDefinitions): string {
  const elements: string[] = [];
  drawing.draw(createSvgPainter(definitions, (element) => elements.push(element)));
  return `<g ${INHERITED_ATTRIBUTES}>\n${elements.join('\n')}\n</g>`;
}
