import type { Color, Font, Style } from '../../model/appearance/style';
import { createNode, type XmlNode } from '../xml/xmlNode';

export function createColorNode(name: string, { hex, opacity }: Color): XmlNode {
  const getChannel = (index: number) => String(parseInt(hex.slice(index, index + 2), 16));
  return createNode(name, {
    r: getChannel(1),
    g: getChannel(3),
    b: getChannel(5),
    a: opacity === undefined ? undefined : String(Math.round(opacity)),
  });
}

function writeColor(name: string, { hex, opacity }: Partial<Color> = {}): XmlNode[] {
  return hex ? [createColorNode(name, { hex, opacity })] : [];
}

function writeFont(font: Font | undefined): XmlNode[] {
  if (!font) return [];
  const attributes = {
    name: font.name,
    size: font.size?.toString(),
    style: font.styles?.join(' '),
  };
  return [createNode('font', attributes, writeColor('color', font.color))];
}

export function writeStyle(style: Style | undefined): XmlNode[] {
  if (!style) return [];
  return [
    createNode('style', { lineWidth: style.lineWidth?.toString() }, [
      ...writeColor('fillColor', style.fillColor),
      ...writeColor('lineColor', style.lineColor),
      ...writeFont(style.font),
    ]),
  ];
}
