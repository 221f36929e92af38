import type { Bounds } from '../../../geometry/bounds';
import type { Figure, LineStyle, GradientSide } from '../../../model/appearance/style';
import { getTypeDefaults } from '../../../model/appearance/styleDefaults';
import { getLayer, isElementType } from '../../../notation/elementTypes';
import type { LayerColors, ThemeColors } from '../../../theme/colors';
import { NODE_FONT_SIZE } from '../../../model/appearance/fontSizes';
import { isContainerShape, type NodeShape } from '../../scene/shapes';
import { applyOpacity, ensureContrast, isDarkColor, mixColors, WHITE } from '../colorMath';
import type { Appearance, Gradient, Stroke, TextStyle } from '../painter';
import { getThemedFill } from './fillPalette';
import { getLabelStyle } from './labelStyles';
import { getLineColor, getStrokeWidth } from './strokeStyles';

const NODE_STROKE_WIDTH = 1.25;
const MIN_GLYPH_CONTRAST = 3;
/** In the dark theme a container's bright fill is only a tint, or it would hide the light connectors. */
const DARK_CONTAINER_OPACITY = 0.16;
/** How far a gradient fades. A dark fill fades less, or its light label would be lost. */
const GRADIENT_FADES = { light: 0.87, dark: 0.4 };
/** In stroke widths. */
const DASH_PATTERNS = { solid: undefined, dashed: [4, 4], dotted: [0.5, 2.8] };
/** The start and the end, as fractions of the bounds. */
const GRADIENT_LINES: Record<
  GradientSide,
  [startX: number, startY: number, endX: number, endY: number]
> = {
  top: [0, 0, 0, 1],
  left: [0, 0, 1, 0],
  right: [1, 0, 0, 0],
  bottom: [0, 1, 0, 0],
};

/** A node's style with every default applied, in the theme's colours. */
export interface NodeStyle extends Appearance {
  figure: Figure;
  glyphColor: string;
  /** The opaque colour behind the label. */
  background: string;
  label: TextStyle;
}

function getDefaultColors({ nodeType }: NodeShape, colors: ThemeColors): LayerColors {
  if (nodeType === 'note' || nodeType === 'Grouping')
    return { ...colors.layers.other, fill: colors.surfaceBackground };
  return colors.layers[isElementType(nodeType) ? getLayer(nodeType) : 'other'];
}

function createGradient(bounds: Bounds, side: GradientSide, colors: Gradient['colors']): Gradient {
  const [startX, startY, endX, endY] = GRADIENT_LINES[side];
  const getPoint = (x: number, y: number) => ({
    x: bounds.x + x * bounds.width,
    y: bounds.y + y * bounds.height,
  });
  return { start: getPoint(startX, startY), end: getPoint(endX, endY), colors };
}

function getFill({ bounds, style }: NodeShape, hex: string, opacity: number, colors: ThemeColors) {
  if (opacity <= 0) return undefined;
  const color = applyOpacity(hex, opacity);
  if (!style?.gradientSide) return color;
  const fadedHex = isDarkColor(hex)
    ? mixColors(hex, colors.surfaceBackground, GRADIENT_FADES.dark)
    : mixColors(hex, WHITE, GRADIENT_FADES.light);
  return createGradient(bounds, style.gradientSide, [color, applyOpacity(fadedHex, opacity)]);
}

function getOutline(
  { style = {} }: NodeShape,
  lineStyle: LineStyle,
  derivedHex: string,
  colors: ThemeColors,
): Stroke | undefined {
  const { lineColor, isLineColorDerived, figure } = style;
  if (lineStyle === 'none' || figure === 'borderless') return undefined;
  const statedColor = isLineColorDerived ? { opacity: lineColor?.opacity } : lineColor;
  const defaultHex = isLineColorDerived === false ? colors.connectorStroke : derivedHex;
  const width = getStrokeWidth(style.lineWidth, NODE_STROKE_WIDTH);
  const dash = DASH_PATTERNS[lineStyle]?.map((length) => length * width);
  return { color: getLineColor(statedColor, defaultHex, colors), width, dash };
}

function getIconColor(hex: string, background: string, { canvasBackground }: ThemeColors): string {
  return isDarkColor(canvasBackground) ? ensureContrast(hex, background, MIN_GLYPH_CONTRAST) : hex;
}

function computeNodeStyle(shape: NodeShape, colors: ThemeColors): NodeStyle {
  const { style = {}, nodeType } = shape;
  const defaults = getTypeDefaults(nodeType, shape.headerHeight !== undefined);
  const { hex, opacity: percentage = hex ? 100 : defaults.fillOpacity } = style.fillColor ?? {};
  const palette = hex ? getThemedFill(hex, colors) : getDefaultColors(shape, colors);
  const isTinted =
    isContainerShape(shape) &&
    !shape.hasHeatFill &&
    palette.fill === hex &&
    isDarkColor(colors.canvasBackground);
  const opacity = (percentage / 100) * (isTinted ? DARK_CONTAINER_OPACITY : 1);
  const background = mixColors(colors.canvasBackground, palette.fill, opacity);
  const derivedHex = hex
    ? ensureContrast(palette.stroke, background, MIN_GLYPH_CONTRAST)
    : palette.stroke;
  const labelDefaults = {
    color: colors.primaryText,
    fontSize: NODE_FONT_SIZE,
    weight: nodeType === 'note' ? 'regular' : 'medium',
  } as const;
  const label = getLabelStyle(style.font, labelDefaults, background);
  return {
    figure: style.figure ?? defaults.figure,
    fill: getFill(shape, palette.fill, opacity, colors),
    stroke: getOutline(shape, style.lineStyle ?? defaults.lineStyle, derivedHex, colors),
    glyphColor: style.iconColor ? getIconColor(style.iconColor, background, colors) : derivedHex,
    background,
    // Without a JIT, spreading `label` would take longer than the rest of this function.
    label: {
      color: label.color,
      fontSize: shape.sharedFontSize ?? label.fontSize,
      weight: label.weight,
      isItalic: label.isItalic,
      isUnderlined: label.isUnderlined,
      align: style.textAlignment ?? defaults.textAlignment,
      verticalAlign: style.textPosition ?? defaults.textPosition,
    },
  };
}

const defaultStylesByColors = new WeakMap<ThemeColors, Map<string, NodeStyle>>();

/** Nodes without a `style` or children share one result for each type. It must not be modified. */
export function getNodeStyle(shape: NodeShape, colors: ThemeColors): NodeStyle {
  if (shape.style || shape.headerHeight !== undefined) return computeNodeStyle(shape, colors);
  let styles = defaultStylesByColors.get(colors);
  if (!styles) defaultStylesByColors.set(colors, (styles = new Map()));
  const key = shape.sharedFontSize ? `${shape.nodeType} ${shape.sharedFontSize}` : shape.nodeType;
  let style = styles.get(key);
  if (!style) styles.set(key, (style = computeNodeStyle(shape, colors)));
  return style;
}
