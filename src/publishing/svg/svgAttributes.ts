import type { Stroke } from '../../canvas/drawing/painter';
import type { Bounds, Point } from '../../geometry/bounds';
import { escapeMarkup, formatNumber } from '../markup';

const OPAQUE_HEX_LENGTH = '#rrggbb'.length;
const OPACITY_NAMES = {
  fill: 'fill-opacity',
  stroke: 'stroke-opacity',
  'stop-color': 'stop-opacity',
};

/**
 * Returns attributes with a leading space. Office suites do not read `#rrggbbaa`, so the opacity is
 * its own attribute.
 */
export function formatPaint(name: keyof typeof OPACITY_NAMES, color: string): string {
  const paint = ` ${name}="${escapeMarkup(color.slice(0, OPAQUE_HEX_LENGTH))}"`;
  if (color.length <= OPAQUE_HEX_LENGTH) return paint;
  const opacity = parseInt(color.slice(OPAQUE_HEX_LENGTH), 16) / 255;
  return `${paint} ${OPACITY_NAMES[name]}="${formatNumber(opacity)}"`;
}

/** With a leading space. */
export function formatStroke({ color, width, dash }: Stroke): string {
  const dashArray = dash ? ` stroke-dasharray="${dash.map(formatNumber).join(' ')}"` : '';
  return `${formatPaint('stroke', color)} stroke-width="${formatNumber(width)}"${dashArray}`;
}

export function formatBounds({ x, y, width, height }: Bounds): string {
  const position = `x="${formatNumber(x)}" y="${formatNumber(y)}"`;
  // A negative size is an error in SVG.
  return `${position} width="${formatNumber(Math.max(width, 0))}" height="${formatNumber(Math.max(height, 0))}"`;
}

export function formatPoints(points: readonly Point[]): string {
  return points.map(({ x, y }) => `${formatNumber(x)},${formatNumber(y)}`).join(' ');
}
