import type { Color, Font, LegendOptions, Style } from '../../../model/appearance/style';
import { DEFAULT_LEGEND } from '../../../model/appearance/styleDefaults';
import { decodeIndex, encodeIndex, omitUndefined, type ArchiSettings } from './codec';

const HEX_COLOR = /^#[\da-f]{6}$/i;
const MAX_ALPHA = 255;
const MAX_LINE_WIDTH = 1000;
const MAX_FONT_SIZE = 1000;
const DEFAULT_FONT_SIZE = 9;
/** By SWT's style bits. */
const FONT_STYLES = [undefined, ['bold'], ['italic'], ['bold', 'italic']] as const;
/** By Archi's number. */
const TEXT_ALIGNMENTS = [undefined, 'left', 'center', undefined, 'right'] as const;

const LEGEND_FLAGS = [
  'hasElements',
  'hasRelationships',
  'hasElementSpecializations',
  'hasRelationshipSpecializations',
] as const;
const LEGEND_COLOR_SCHEMES = ['none', 'core', 'user'] as const;
const LEGEND_SORT_ORDERS = ['name', 'category'] as const;

/** Undefined for a text that is no number from `min` to `max`. */
function decodeNumber(text: string | undefined, min: number, max: number): number | undefined {
  const value = text ? Number(text) : NaN;
  return value >= min && value <= max ? value : undefined;
}

export function decodeHex(text: string | undefined): string | undefined {
  return text && HEX_COLOR.test(text) ? text.toLowerCase() : undefined;
}

export function decodeOpacity(alphaText: string | undefined): number | undefined {
  const alpha = decodeNumber(alphaText, 0, MAX_ALPHA);
  return alpha === undefined ? undefined : (alpha * 100) / MAX_ALPHA;
}

export function encodeOpacity(opacity = 100): string | undefined {
  const alpha = Math.round((opacity * MAX_ALPHA) / 100);
  return alpha === MAX_ALPHA ? undefined : String(alpha);
}

export function createColor(hex?: string, opacity?: number): Partial<Color> | undefined {
  return hex === undefined && opacity === undefined ? undefined : omitUndefined({ hex, opacity });
}

/** `fontData` is SWT's string, such as `1|Arial|14.0|1|WINDOWS|…`. */
function decodeFont(fontData: string | undefined, colorText: string | undefined): Font | undefined {
  const hex = decodeHex(colorText);
  if (!fontData && !hex) return undefined;
  const [, name, sizeText, styleBits] = fontData?.split('|') ?? [];
  const size = decodeNumber(sizeText, 1, MAX_FONT_SIZE);
  return omitUndefined({
    name: name || undefined,
    size: size && Math.round(size * 2) / 2,
    styles: decodeIndex(FONT_STYLES, styleBits),
    color: hex ? { hex } : undefined,
  });
}

function encodeFont({ name, size, styles }: Font): string | undefined {
  const styleBits = (styles?.includes('bold') ? 1 : 0) + (styles?.includes('italic') ? 2 : 0);
  if (!name && !size && !styleBits) return undefined;
  const sizeText = (size ?? DEFAULT_FONT_SIZE).toFixed(1);
  return `1|${name?.replaceAll('|', ' ') ?? ''}|${sizeText}|${styleBits}|`;
}

/** The settings that nodes and connections share. */
export function decodeSharedStyle(settings: ArchiSettings): Style {
  const lineWidth = decodeNumber(settings.lineWidth, 1, MAX_LINE_WIDTH);
  return {
    font: decodeFont(settings.font, settings.fontColor),
    lineWidth: lineWidth && Math.round(lineWidth),
    textAlignment: decodeIndex(TEXT_ALIGNMENTS, settings.textAlignment),
    labelExpression: settings['#labelExpression'] || undefined,
  };
}

export function encodeSharedStyle(style: Style): ArchiSettings {
  const lineWidth = Math.round(style.lineWidth ?? 1);
  return {
    font: style.font && encodeFont(style.font),
    fontColor: style.font?.color?.hex,
    lineWidth: lineWidth > 1 ? String(lineWidth) : undefined,
    textAlignment: encodeIndex(TEXT_ALIGNMENTS, style.textAlignment, 'center'),
    '#labelExpression': style.labelExpression || undefined,
  };
}

/** `text` is a list such as `display=15,rows=15,offset=0,color=1,sort=1`. */
export function decodeLegend(text: string): LegendOptions {
  const values = new Map(text.split(',').map((pair) => pair.split('=', 2) as [string, string]));
  const legend: LegendOptions = {
    ...DEFAULT_LEGEND,
    rowsPerColumn: decodeNumber(values.get('rows'), 1, 100) ?? DEFAULT_LEGEND.rowsPerColumn,
    columnWidthOffset: decodeNumber(values.get('offset'), -200, 200) ?? 0,
    colorScheme:
      decodeIndex(LEGEND_COLOR_SCHEMES, values.get('color')) ?? DEFAULT_LEGEND.colorScheme,
    sortOrder: decodeIndex(LEGEND_SORT_ORDERS, values.get('sort')) ?? DEFAULT_LEGEND.sortOrder,
  };
  const displayBits = decodeNumber(values.get('display'), 0, 15) ?? 15;
  LEGEND_FLAGS.forEach((flag, index) => (legend[flag] = (displayBits & (1 << index)) !== 0));
  return legend;
}

export function encodeLegend(legend: LegendOptions): string {
  return [
    `display=${LEGEND_FLAGS.reduce((bits, flag, index) => bits | (+legend[flag] << index), 0)}`,
    `rows=${legend.rowsPerColumn}`,
    `offset=${legend.columnWidthOffset}`,
    `color=${LEGEND_COLOR_SCHEMES.indexOf(legend.colorScheme)}`,
    `sort=${LEGEND_SORT_ORDERS.indexOf(legend.sortOrder)}`,
  ].join(',');
}
