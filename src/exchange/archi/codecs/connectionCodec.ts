import {
  LABEL_POSITIONS,
  type Anchor,
  type Arrowhead,
  type LineStyle,
  type Style,
} from '../../../model/appearance/style';
import { decodeIndex, encodeIndex, omitUndefined, type Codec, type ArchiSettings } from './codec';
import type { CodedViewItemFields } from './nodeCodec';
import { createColor, decodeHex, decodeSharedStyle, encodeSharedStyle } from './styleValues';

/** Archi's numbers for each value. Of several bits that are set, the first listed applies. */
type Codes<Value> = readonly (readonly [Value, number])[];

const LINE_STYLE_BITS: Codes<LineStyle> = [
  ['dashed', 2],
  ['dotted', 4],
];
const TARGET_ARROWHEAD_BITS: Codes<Arrowhead> = [
  ['filled', 1],
  ['open', 64],
  ['hollow', 16],
];
const SOURCE_ARROWHEAD_BITS: Codes<Arrowhead> = [
  ['filled', 8],
  ['open', 128],
  ['hollow', 32],
];
const LABEL_ANCHOR_CODES: Codes<Anchor> = [
  ['top', 1],
  ['bottom', 4],
  ['left', 8],
  ['topLeft', 9],
  ['bottomLeft', 12],
  ['right', 16],
  ['topRight', 17],
  ['bottomRight', 20],
];

function decodeBit<Value>(codes: Codes<Value>, bits: number): Value | undefined {
  return codes.find(([, bit]) => bits & bit)?.[0];
}

function getCode<Value>(codes: Codes<Value>, value: Value | undefined): number {
  return value === undefined ? 0 : (codes.find(([candidate]) => candidate === value)?.[1] ?? 0);
}

function formatNonZero(code: number): string | undefined {
  return code === 0 ? undefined : String(code);
}

function decodeStyle(settings: ArchiSettings): Style {
  const anchorText = settings['#textRelativePosition'];
  return {
    ...decodeSharedStyle(settings),
    lineColor: createColor(decodeHex(settings.lineColor)),
    isLabelHidden: settings['#nameVisible'] === 'false' || undefined,
    labelPosition: decodeIndex(LABEL_POSITIONS, settings.textPosition),
    labelAnchor: anchorText
      ? LABEL_ANCHOR_CODES.find(([, code]) => code === Number(anchorText))?.[0]
      : undefined,
  };
}

function encodeFields({ description, style = {} }: CodedViewItemFields): ArchiSettings {
  return {
    ...encodeSharedStyle(style),
    lineColor: style.lineColor?.hex,
    '#nameVisible': style.isLabelHidden ? 'false' : undefined,
    textPosition: encodeIndex(LABEL_POSITIONS, style.labelPosition, 'middle'),
    '#textRelativePosition': formatNonZero(getCode(LABEL_ANCHOR_CODES, style.labelAnchor)),
    documentation: description || undefined,
  };
}

function createFields(label: string, settings: ArchiSettings, style: Style): CodedViewItemFields {
  const fields = { label, description: settings.documentation ?? '' };
  const definedStyle = omitUndefined(style);
  return Object.keys(definedStyle).length > 0 ? { ...fields, style: definedStyle } : fields;
}

/** The connection of a relationship, which Archi labels with the relationship's name. */
export const RELATIONSHIP_CONNECTION_CODEC: Codec<CodedViewItemFields> = {
  decode: (settings) => createFields('', settings, decodeStyle(settings)),
  encode: encodeFields,
};

export const LINE_CODEC: Codec<CodedViewItemFields> = {
  decode(settings) {
    const bits = Number(settings.type);
    // Old files have the label in `text`.
    return createFields(settings.name ?? settings.text ?? '', settings, {
      ...decodeStyle(settings),
      lineStyle: decodeBit(LINE_STYLE_BITS, bits),
      sourceArrowhead: decodeBit(SOURCE_ARROWHEAD_BITS, bits),
      targetArrowhead: decodeBit(TARGET_ARROWHEAD_BITS, bits),
    });
  },
  encode(fields) {
    const { label, style } = fields;
    const bits =
      getCode(LINE_STYLE_BITS, style?.lineStyle) |
      getCode(SOURCE_ARROWHEAD_BITS, style?.sourceArrowhead) |
      getCode(TARGET_ARROWHEAD_BITS, style?.targetArrowhead);
    return { ...encodeFields(fields), name: label || undefined, type: formatNonZero(bits) };
  },
};
