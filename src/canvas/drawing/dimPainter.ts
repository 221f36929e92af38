import { mixColors } from './colorMath';
import type { Appearance, Painter, Stroke } from './painter';

const DIMMED_STRENGTH = 0.38;
const HEX_LENGTH = '#rrggbb'.length;

/** A painter whose colours are mixed with the canvas's, so that dimmed shapes still cover each other. */
export function dimPainter(painter: Painter, strength = DIMMED_STRENGTH): Painter {
  const dimColor = (color: string) =>
    mixColors(painter.colors.canvasBackground, color, strength) + color.slice(HEX_LENGTH);
  const dimStroke = (stroke: Stroke) => ({ ...stroke, color: dimColor(stroke.color) });

  function dimAppearance({ fill, stroke }: Appearance): Appearance {
    return {
      fill:
        typeof fill === 'object'
          ? { ...fill, colors: [dimColor(fill.colors[0]), dimColor(fill.colors[1])] }
          : fill && dimColor(fill),
      stroke: stroke && dimStroke(stroke),
    };
  }

  return {
    ...painter,
    drawRectangle: (bounds, cornerRadius, appearance) =>
      painter.drawRectangle(bounds, cornerRadius, dimAppearance(appearance)),
    drawCircle: (center, radius, appearance) =>
      painter.drawCircle(center, radius, dimAppearance(appearance)),
    drawPolyline: (points, stroke) => painter.drawPolyline(points, dimStroke(stroke)),
    drawPolygon: (points, appearance) => painter.drawPolygon(points, dimAppearance(appearance)),
    drawSvgPath: (pathData, origin, scale, appearance) =>
      painter.drawSvgPath(pathData, origin, scale, dimAppearance(appearance)),
    layOutText: (text, style, boxes) =>
      painter.layOutText(text, { ...style, color: dimColor(style.color) }, boxes),
    drawImage: (image, bounds, clip, opacity) =>
      painter.drawImage(image, bounds, clip, opacity * strength),
  };
}
