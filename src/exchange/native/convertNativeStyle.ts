import { createColorNode } from '../write/writeStyle';
import { createNode, type XmlNode } from '../xml/xmlNode';

const HEX_COLOR = /^#[\da-f]{6}$/i;
/** By SWT's style bits: 1 is bold and 2 is italic. */
const FONT_STYLES_BY_BITS = [undefined, 'bold', 'italic', 'bold italic'];

function convertColor(name: string, hex: string | undefined, alpha?: string): XmlNode[] {
  const opacity = alpha ? Math.round((Number(alpha) * 100) / 255) : undefined;
  return hex && HEX_COLOR.test(hex) ? [createColorNode(name, { hex, opacity })] : [];
}

/** `font` is SWT's FontData string, such as `1|Arial|14.0|1|WINDOWS|…`. */
function convertFont(font: string | undefined, fontColor: string | undefined): XmlNode[] {
  if (!font && !fontColor) return [];
  const [, name, size, styleBits] = font?.split('|') ?? [];
  const attributes = {
    name,
    size: size && String(Math.round(Number(size) * 2) / 2),
    style: FONT_STYLES_BY_BITS[Number(styleBits)],
  };
  return [createNode('font', attributes, convertColor('color', fontColor))];
}

export function convertNativeStyle({ attributes }: XmlNode): XmlNode[] {
  const { fillColor, alpha, lineColor, borderColor, lineWidth, font, fontColor } = attributes;
  const children = [
    ...convertColor('fillColor', fillColor, alpha),
    ...convertColor('lineColor', lineColor ?? borderColor),
    ...convertFont(font, fontColor),
  ];
  return children.length > 0 || lineWidth ? [createNode('style', { lineWidth }, children)] : [];
}
