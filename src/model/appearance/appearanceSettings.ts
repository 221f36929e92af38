import { isElementType, isJunctionType } from '../../notation/elementTypes';
import type { Model } from '../records';
import type { Color, Figure, Font, Style } from './style';
import { getDrawnType, getShownImageId, getStyleDefaults } from './styleDefaults';

type PlainSettingName =
  | 'gradientSide'
  | 'lineWidth'
  | 'lineStyle'
  | 'textAlignment'
  | 'textPosition'
  | 'figure'
  | 'isIconVisible'
  | 'areMarkersHidden'
  | 'labelExpression'
  | 'isLabelHidden'
  | 'labelPosition'
  | 'sourceArrowhead'
  | 'targetArrowhead';

/** The editable parts of a Style, each of which can change on its own. Undefined is the default. */
export interface AppearanceSettings extends Pick<Style, PlainSettingName> {
  fillHex?: string;
  fillOpacity?: number;
  lineHex?: string;
  lineOpacity?: number;
  textHex?: string;
  fontSize?: number;
  isBold?: boolean;
  isItalic?: boolean;
}

export type SettingName = keyof AppearanceSettings;

export type ItemKind =
  | 'element'
  | 'junction'
  | 'group'
  | 'note'
  | 'legend'
  | 'image'
  | 'actor'
  | 'viewReference'
  | 'relationship'
  | 'line';

const FONT = ['textHex', 'fontSize', 'isBold', 'isItalic'] as const;
const OUTLINE = ['lineHex', 'lineOpacity', 'lineWidth', 'lineStyle'] as const;
const BODY = ['fillHex', 'fillOpacity', 'gradientSide', ...OUTLINE, ...FONT] as const;
const SHAPE = [...BODY, 'textAlignment', 'textPosition', 'labelExpression'] as const;
const CONNECTOR = [
  'lineHex',
  'lineWidth',
  ...FONT,
  'labelExpression',
  'isLabelHidden',
  'labelPosition',
] as const;

export const SETTING_NAMES_BY_KIND: Record<ItemKind, readonly SettingName[]> = {
  element: [...SHAPE, 'figure', 'isIconVisible'],
  junction: ['fillHex', 'areMarkersHidden'],
  group: [...SHAPE, 'figure'],
  note: [...SHAPE, 'figure'],
  legend: BODY,
  image: ['fillOpacity', ...OUTLINE],
  actor: ['fillHex', 'lineHex', 'lineWidth', ...FONT],
  viewReference: [...SHAPE, 'isIconVisible'],
  relationship: CONNECTOR,
  line: [...CONNECTOR, 'lineStyle', 'sourceArrowhead', 'targetArrowhead'],
};

export const FIGURES_BY_KIND: Partial<Record<ItemKind, readonly Figure[]>> = {
  element: ['box', 'symbol'],
  group: ['symbol', 'box'],
  note: ['symbol', 'box', 'borderless'],
};

/** Undefined when `itemId` is neither a node nor a connection. */
export function getItemKind(model: Model, itemId: string): ItemKind | undefined {
  const connection = model.connections.get(itemId);
  if (connection) return connection.relationshipId === undefined ? 'line' : 'relationship';
  const node = model.nodes.get(itemId);
  if (!node) return undefined;
  const type = getDrawnType(model, node);
  if (isElementType(type)) return isJunctionType(type) ? 'junction' : 'element';
  const { figure, legend } = node.style ?? {};
  if (figure === 'image' || figure === 'actor') return figure;
  return legend ? 'legend' : type;
}

/** The settings that `style` states. */
export function readSettings(style: Style = {}): AppearanceSettings {
  const { fillColor, lineColor, isLineColorDerived, font, ...plainSettings } = style;
  return {
    ...plainSettings,
    fillHex: fillColor?.hex,
    fillOpacity: fillColor?.opacity,
    lineHex: isLineColorDerived ? undefined : lineColor?.hex,
    lineOpacity: lineColor?.opacity,
    textHex: font?.color?.hex,
    fontSize: font?.size,
    isBold: font?.styles?.includes('bold') || undefined,
    isItalic: font?.styles?.includes('italic') || undefined,
  };
}

/** What the absent settings of an item mean. Colours and the font size depend on the theme. */
export function getDefaultSettings(model: Model, itemId: string): AppearanceSettings {
  const shared = { lineOpacity: 100, lineWidth: 1, isBold: false, isItalic: false };
  const node = model.nodes.get(itemId);
  if (!node)
    return { ...shared, lineStyle: 'solid', labelPosition: 'middle', isLabelHidden: false };
  const defaults = getStyleDefaults(model, node);
  return {
    ...shared,
    ...defaults,
    fillOpacity: node.style?.fillColor?.hex ? 100 : defaults.fillOpacity,
    isIconVisible: getShownImageId(model, node) === undefined,
    areMarkersHidden: false,
  };
}

/** Without the keys whose value is undefined, and undefined if no key is left. */
function omitUndefinedFields<Value extends object>(value: Value): Value | undefined {
  const entries = Object.entries(value).filter(([, entry]) => entry !== undefined);
  return entries.length > 0 ? (Object.fromEntries(entries) as Value) : undefined;
}

function setFontStyle(font: Font | undefined, name: 'bold' | 'italic', isOn: boolean | undefined) {
  const others = (font?.styles ?? []).filter((other) => other !== name && other !== 'plain');
  const styles = isOn ? [...others, name].sort() : others;
  return omitUndefinedFields({ ...font, styles: styles.length > 0 ? styles : undefined });
}

function setColorPart(color: Partial<Color> | undefined, part: Partial<Color>) {
  return omitUndefinedFields({ ...color, ...part });
}

function getStyleChange(style: Style, name: SettingName, settings: AppearanceSettings): Style {
  const { fillColor, lineColor, font } = style;
  const { fillHex, fillOpacity, lineHex, lineOpacity, textHex } = settings;
  switch (name) {
    case 'fillHex':
      return { fillColor: setColorPart(fillColor, { hex: fillHex }) };
    case 'fillOpacity':
      return { fillColor: setColorPart(fillColor, { opacity: fillOpacity }) };
    case 'lineHex':
      return {
        lineColor: setColorPart(lineColor, { hex: lineHex }),
        isLineColorDerived: undefined,
      };
    case 'lineOpacity':
      return { lineColor: setColorPart(lineColor, { opacity: lineOpacity }) };
    case 'textHex':
      return {
        font: omitUndefinedFields({ ...font, color: textHex ? { hex: textHex } : undefined }),
      };
    case 'fontSize':
      return { font: omitUndefinedFields({ ...font, size: settings.fontSize }) };
    case 'isBold':
      return { font: setFontStyle(font, 'bold', settings.isBold) };
    case 'isItalic':
      return { font: setFontStyle(font, 'italic', settings.isItalic) };
    default:
      return { [name]: settings[name] };
  }
}

/** `style` with the setting `name` taken from `settings`. Undefined when it states nothing. */
export function writeSetting(
  style: Style = {},
  name: SettingName,
  settings: AppearanceSettings,
): Style | undefined {
  return omitUndefinedFields({ ...style, ...getStyleChange(style, name, settings) });
}
