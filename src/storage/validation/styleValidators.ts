import {
  AGGREGATIONS,
  ANCHORS,
  ARROWHEADS,
  FIGURES,
  LABEL_POSITIONS,
  LINE_STYLES,
  SIDES,
  TEXT_ALIGNMENTS,
  TEXT_POSITIONS,
  type CategoryColor,
  type Color,
  type Font,
  type LegendOptions,
  type Style,
} from '../../model/appearance/style';
import {
  arrayOf,
  isBoolean,
  isNumber,
  isString,
  objectOf,
  oneOf,
  optional,
  type Validator,
} from './validator';

const isHex: Validator<string> = (value): value is string =>
  typeof value === 'string' && /^#[\da-f]{6}$/i.test(value);

const isPartialColor = objectOf<Partial<Color>>({
  hex: optional(isHex),
  opacity: optional(isNumber),
});

const isFont = objectOf<Font>({
  name: optional(isString),
  size: optional(isNumber),
  styles: optional(arrayOf(oneOf(['plain', 'bold', 'italic', 'underline']))),
  color: optional(objectOf<Color>({ hex: isHex, opacity: optional(isNumber) })),
});

const isLegendOptions = objectOf<LegendOptions>({
  hasElements: isBoolean,
  hasRelationships: isBoolean,
  hasElementSpecializations: isBoolean,
  hasRelationshipSpecializations: isBoolean,
  rowsPerColumn: isNumber,
  columnWidthOffset: isNumber,
  colorScheme: oneOf(['none', 'core', 'user']),
  sortOrder: oneOf(['name', 'category']),
});

export const isStyle = objectOf<Style>({
  lineColor: optional(isPartialColor),
  lineWidth: optional(isNumber),
  lineStyle: optional(oneOf(LINE_STYLES)),
  font: optional(isFont),
  textAlignment: optional(oneOf(TEXT_ALIGNMENTS)),
  labelExpression: optional(isString),

  fillColor: optional(isPartialColor),
  gradientSide: optional(oneOf(SIDES)),
  isLineColorDerived: optional(isBoolean),
  figure: optional(oneOf(FIGURES)),
  textPosition: optional(oneOf(TEXT_POSITIONS)),
  isIconVisible: optional(isBoolean),
  iconColor: optional(isHex),
  imageId: optional(isString),
  imageSource: optional(oneOf(['specialization', 'custom'])),
  imagePosition: optional(oneOf([...ANCHORS, 'fill'])),
  areMarkersHidden: optional(isBoolean),
  legend: optional(isLegendOptions),

  isLabelHidden: optional(isBoolean),
  labelPosition: optional(oneOf(LABEL_POSITIONS)),
  labelAnchor: optional(oneOf(ANCHORS)),
  sourceArrowhead: optional(oneOf(ARROWHEADS)),
  targetArrowhead: optional(oneOf(ARROWHEADS)),
});

export const isAggregation = oneOf(AGGREGATIONS);

export const isCategoryColor = objectOf<CategoryColor>({
  propertyKey: isString,
  valueKey: isString,
  hex: isHex,
  isChosen: optional(isBoolean),
});
