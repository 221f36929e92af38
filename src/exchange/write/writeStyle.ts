import type { Color, Font, Style } from '../../model/records';
import { createNode, type XmlNode } from '../xml/xmlNode';

export function createColorNode(name: string, { hex, opacity }: Color): XmlNode {
  const getChannel = (index: number) => String(parseInt(hex.slice(index, index + 2), 16));
  return createNode(name, {
    r: getChannel(1),
    g: getChannel(3),
    b: getChannel(5),
    a: opacity?.toString(),
  });
}

function writeColor(name: string, color: Color | undefined): XmlNode[] {
  return color ? [createColorNode(name, color)] : [];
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
