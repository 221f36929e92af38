import type { Color, Font, Style } from '../../model/appearance/style';
import { getToolDefaultFills } from '../../model/appearance/toolDefaultFills';
import type { ElementType } from '../../notation/elementTypes';
import { createXmlNode, type XmlNode } from '../xml/xmlNode';
import type { WriteContext } from './writeContext';

/** Archi's defaults, for an opacity without a colour, which the format cannot state. */
const DEFAULT_FILL = '#ffffff';
const DEFAULT_LINE_COLOR = '#5c5c5c';

function createColorNode(name: string, { hex, opacity }: Color): XmlNode {
  const getChannel = (index: number) => String(parseInt(hex.slice(index, index + 2), 16));
  return createXmlNode(name, {
    r: getChannel(1),
    g: getChannel(3),
    b: getChannel(5),
    a: opacity === undefined ? undefined : String(Math.round(opacity)),
  });
}

function writeColor(name: string, color: Partial<Color> = {}, defaultHex?: string): XmlNode[] {
  const { opacity = 100, hex = opacity < 100 ? defaultHex : undefined } = color;
  return hex ? [createColorNode(name, { ...color, hex })] : [];
}

/** The outline as it is drawn. */
function getLineColor({ lineColor, isLineColorDerived, lineStyle, figure }: Style) {
  const color = isLineColorDerived ? { opacity: lineColor?.opacity } : lineColor;
  return lineStyle === 'none' || figure === 'borderless' ? { ...color, opacity: 0 } : color;
}

function writeFont(font: Font | undefined): XmlNode[] {
  if (!font) return [];
  const attributes = {
    name: font.name,
    size: font.size?.toString(),
    style: font.styles?.join(' '),
  };
  return [createXmlNode('font', attributes, writeColor('color', font.color))];
}

function createStyleNodes(style: Style, defaultFill: string): XmlNode[] {
  const children = [
    ...writeColor('fillColor', style.fillColor, defaultFill),
    ...writeColor('lineColor', getLineColor(style), DEFAULT_LINE_COLOR),
    ...writeFont(style.font),
  ];
  const lineWidth = style.lineWidth?.toString();
  return children.length > 0 || lineWidth ? [createXmlNode('style', { lineWidth }, children)] : [];
}

/** Half of a typical file is a few repeated styles. Equal styles get the same node, which is printed once. */
export function writeStyle(
  style: Style | undefined,
  elementType: ElementType | undefined,
  { styleNodesByKey }: WriteContext,
): XmlNode[] {
  if (!style) return [];
  const defaultFill = (elementType && getToolDefaultFills(elementType)[0]) ?? DEFAULT_FILL;
  const key = defaultFill + JSON.stringify(style);
  const nodes = styleNodesByKey.get(key) ?? createStyleNodes(style, defaultFill);
  styleNodesByKey.set(key, nodes);
  return nodes;
}
