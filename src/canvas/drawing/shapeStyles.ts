import type { Color, Font } from '../../model/appearance/style';
import { getLayer, isElementType } from '../../notation/elementTypes';
import type { ThemeColors } from '../../theme/colors';
import { isContainerShape, type ConnectionShape, type NodeShape } from '../scene/shapes';
import {
  applyOpacity,
  BLACK,
  ensureContrast,
  getContrast,
  isDarkColor,
  mixColors,
  WHITE,
} from './colorMath';
import type { Stroke, TextStyle } from './painter';

const NODE_FONT_SIZE = 13;
const CONNECTION_FONT_SIZE = 11;
const NODE_STROKE_WIDTH = 1.25;
export const CONNECTION_STROKE_WIDTH = 1.5;
const MAX_STROKE_WIDTH = 8;
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GLYPH_CONTRAST = 4;
const MIN_DARK_LINE_CONTRAST = 6;
/** In the dark theme a container's own fill is only a tint, or it would hide the light connectors. */
const DARK_CONTAINER_OPACITY = 0.16;
/** Tools write their default font as 9 to 12 points, and lay out their boxes for 12 pixels. */
const MAX_DEFAULT_POINT_SIZE = 12;

export type LabelStyle = Omit<TextStyle, 'align' | 'verticalAlign'>;

export interface NodeStyle {
  fill?: string;
  stroke: Stroke;
  glyphColor: string;
  label: LabelStyle;
}

function getOpacity(color: Partial<Color>): number {
  return (color.opacity ?? 100) / 100;
}

function getStrokeWidth(lineWidth: number | undefined, defaultWidth: number): number {
  return Math.min(Math.max(lineWidth ?? 0, defaultWidth), MAX_STROKE_WIDTH);
}

function getFontSize(pointSize: number | undefined, defaultSize: number): number {
  if (pointSize === undefined) return defaultSize;
  if (pointSize > MAX_DEFAULT_POINT_SIZE) return pointSize;
  return Math.min((pointSize * 4) / 3, MAX_DEFAULT_POINT_SIZE, defaultSize);
}

/** The first candidate that is readable on `background`, or else black or white. */
function chooseTextColor(candidates: readonly (string | undefined)[], background: string): string {
  const readable = candidates.find(
    (color) => color !== undefined && getContrast(color, background) >= MIN_TEXT_CONTRAST,
  );
  return readable ?? (isDarkColor(background) ? WHITE : BLACK);
}

function getLabelStyle(font: Font | undefined, defaults: LabelStyle, background: string) {
  return {
    color: chooseTextColor([font?.color?.hex, defaults.color], background),
    fontSize: getFontSize(font?.size, defaults.fontSize),
    weight: font?.styles?.includes('bold') ? 'bold' : defaults.weight,
    isItalic: font?.styles?.includes('italic'),
    isUnderlined: font?.styles?.includes('underline'),
  } satisfies LabelStyle;
}

/** A colour chosen for white paper, made visible on the theme's canvas. */
function getLineColor(color: Color, colors: ThemeColors): string {
  const hex = isDarkColor(colors.canvasBackground)
    ? ensureContrast(color.hex, colors.canvasBackground, MIN_DARK_LINE_CONTRAST)
    : color.hex;
  return applyOpacity(hex, getOpacity(color));
}

function getDefaultColors({ figure }: NodeShape, colors: ThemeColors) {
  if (figure === 'note') return { ...colors.layers.other, fill: colors.surfaceBackground };
  return colors.layers[isElementType(figure) ? getLayer(figure) : 'other'];
}

export function getNodeStyle(shape: NodeShape, colors: ThemeColors): NodeStyle {
  const { fillColor, lineColor, lineWidth, font } = shape.style ?? {};
  const defaults = getDefaultColors(shape, colors);
  const isTinted = isContainerShape(shape) && isDarkColor(colors.canvasBackground);
  const defaultOpacity = shape.figure === 'Grouping' ? 0 : 1;
  const opacity = fillColor
    ? getOpacity(fillColor) * (isTinted ? DARK_CONTAINER_OPACITY : 1)
    : defaultOpacity;
  const fillHex = fillColor?.hex ?? defaults.fill;
  const background = mixColors(colors.canvasBackground, fillHex, opacity);
  const glyphColor = fillColor
    ? ensureContrast(fillHex, background, MIN_GLYPH_CONTRAST)
    : defaults.stroke;
  const labelDefaults: LabelStyle = {
    color: colors.primaryText,
    fontSize: NODE_FONT_SIZE,
    weight: shape.figure === 'note' ? 'regular' : 'medium',
  };
  return {
    fill: opacity > 0 ? applyOpacity(fillHex, opacity) : undefined,
    stroke: {
      color: lineColor?.hex
        ? getLineColor({ ...lineColor, hex: lineColor.hex }, colors)
        : glyphColor,
      width: getStrokeWidth(lineWidth, NODE_STROKE_WIDTH),
    },
    glyphColor,
    label: getLabelStyle(font, labelDefaults, background),
  };
}

export function getConnectionStroke({ style }: ConnectionShape, colors: ThemeColors): Stroke {
  return {
    color: style?.lineColor?.hex
      ? getLineColor({ ...style.lineColor, hex: style.lineColor.hex }, colors)
      : colors.connectorStroke,
    width: getStrokeWidth(style?.lineWidth, CONNECTION_STROKE_WIDTH),
  };
}

export function getConnectionLabelStyle(shape: ConnectionShape, colors: ThemeColors): LabelStyle {
  return getLabelStyle(
    shape.style?.font,
    { color: colors.mutedText, fontSize: CONNECTION_FONT_SIZE, weight: 'regular' },
    colors.canvasBackground,
  );
}
