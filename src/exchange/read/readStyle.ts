import type { Color, Font, Style } from '../../model/appearance/style';
import { FONT_STYLES } from '../schema/exchangeSchema';
import { findChild, STYLE_TAG_NAME, type XmlNode } from '../xml/xmlNode';
import type { ReadContext } from './readContext';

function readNumber(text: string | undefined): number | undefined {
  return text === undefined ? undefined : Number(text);
}

function readColor(node: XmlNode | undefined): Color | undefined {
  if (!node) return undefined;
  const { r, g, b, a } = node.attributes;
  const rgb = Number(r) * 0x10000 + Number(g) * 0x100 + Number(b);
  return { hex: `#${rgb.toString(16).padStart(6, '0')}`, opacity: readNumber(a) };
}

function readFont(node: XmlNode | undefined): Font | undefined {
  if (!node) return undefined;
  const { name, size, style } = node.attributes;
  return {
    name,
    size: readNumber(size),
    styles: style ? FONT_STYLES.filter((fontStyle) => style.includes(fontStyle)) : undefined,
    color: readColor(findChild(node, 'color')),
  };
}

export function readStyle(viewItem: XmlNode, { stylesByTag }: ReadContext): Style | undefined {
  const node = findChild(viewItem, STYLE_TAG_NAME);
  if (!node) return undefined;
  const style = stylesByTag.get(node) ?? {
    fillColor: readColor(findChild(node, 'fillColor')),
    lineColor: readColor(findChild(node, 'lineColor')),
    lineWidth: readNumber(node.attributes.lineWidth),
    font: readFont(findChild(node, 'font')),
  };
  stylesByTag.set(node, style);
  return style;
}
