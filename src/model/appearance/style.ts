export interface Color {
  /** Lower-case `#rrggbb`. */
  hex: string;
  /** 0 to 100, and not always an integer. */
  opacity?: number;
}

export interface Font {
  name?: string;
  /** In points. */
  size?: number;
  styles?: readonly ('plain' | 'bold' | 'italic' | 'underline')[];
  color?: Color;
}

/**
 * `box` is a rectangle, with the type's icon on an element. `symbol` is the notation's own outline:
 * an arrow for a process, a tab for a group, a folded corner for a note. The others are for notes:
 * text without an outline, an image that fills the bounds, and a sketch's stick figure.
 */
export const FIGURES = ['box', 'symbol', 'borderless', 'image', 'actor'] as const;
export const LINE_STYLES = ['solid', 'dashed', 'dotted', 'none'] as const;
export const TEXT_ALIGNMENTS = ['left', 'center', 'right'] as const;
export const TEXT_POSITIONS = ['top', 'middle', 'bottom'] as const;
export const LABEL_POSITIONS = ['source', 'middle', 'target'] as const;
export const ARROWHEADS = ['filled', 'hollow', 'open'] as const;
export const SIDES = ['top', 'left', 'right', 'bottom'] as const;
export const ANCHORS = [
  'topLeft',
  'top',
  'topRight',
  'left',
  'center',
  'right',
  'bottomLeft',
  'bottom',
  'bottomRight',
] as const;

export type Figure = (typeof FIGURES)[number];
export type LineStyle = (typeof LINE_STYLES)[number];
export type TextAlignment = (typeof TEXT_ALIGNMENTS)[number];
export type TextPosition = (typeof TEXT_POSITIONS)[number];
export type LabelPosition = (typeof LABEL_POSITIONS)[number];
export type Arrowhead = (typeof ARROWHEADS)[number];
export type GradientSide = (typeof SIDES)[number];
export type Anchor = (typeof ANCHORS)[number];

/** Makes a note list the types that its view shows. */
export interface LegendOptions {
  hasElements: boolean;
  hasRelationships: boolean;
  hasElementSpecializations: boolean;
  hasRelationshipSpecializations: boolean;
  rowsPerColumn: number;
  /** Added to the width of each column. */
  columnWidthOffset: number;
  /** `user` stands for the palette in the author's preferences, which no file holds. */
  colorScheme: 'none' | 'core' | 'user';
  sortOrder: 'name' | 'category';
}

interface SharedStyle {
  /** Without `hex`, the default colour at this opacity. */
  lineColor?: Partial<Color>;
  lineWidth?: number;
  /** Of a node's outline or a plain line. A relationship's type decides its own. */
  lineStyle?: LineStyle;
  font?: Font;
  textAlignment?: TextAlignment;
  /** Shown instead of the name or text, for example `${name}\n${property:Owner}`. */
  labelExpression?: string;
}

interface NodeStyle {
  /** Without `hex`, the default colour at this opacity. */
  fillColor?: Partial<Color>;
  /** The side that has the fill's colour, which fades towards the opposite side. */
  gradientSide?: GradientSide;
  /** True: a shade of the fill, whatever `lineColor.hex` is. False: grey if there is no `hex`. */
  isLineColorDerived?: boolean;
  figure?: Figure;
  textPosition?: TextPosition;
  /** Absent: the type's icon is shown unless there is an image. */
  isIconVisible?: boolean;
  /** Lower-case `#rrggbb`. */
  iconColor?: string;
  imageId?: string;
  /** Absent: `custom` if there is an `imageId`, and otherwise `specialization`. */
  imageSource?: 'specialization' | 'custom';
  /** Absent: `topRight`. */
  imagePosition?: Anchor | 'fill';
  /** Of a junction: connections end on it without their markers. */
  areMarkersHidden?: boolean;
  legend?: LegendOptions;
}

interface ConnectionStyle {
  isLabelHidden?: boolean;
  /** Absent: `middle`. */
  labelPosition?: LabelPosition;
  /** Where a middle label lies, seen from its point on the line. Absent: `center`. */
  labelAnchor?: Anchor;
  /** Of a plain line. */
  sourceArrowhead?: Arrowhead;
  targetArrowhead?: Arrowhead;
}

/** How a node or a connection is drawn. `getStyleDefaults` says what an absent setting means. */
export interface Style extends SharedStyle, NodeStyle, ConnectionStyle {}

export const AGGREGATIONS = ['sum', 'average'] as const;

export type Aggregation = (typeof AGGREGATIONS)[number];

/** The colour of one value of a property, in every view. Both keys are name keys. */
export interface CategoryColor {
  propertyKey: string;
  valueKey: string;
  /** Lower-case `#rrggbb`. */
  hex: string;
  /** Absent for an automatic colour, which is stored only so that it does not change. */
  isChosen?: boolean;
}

export interface ViewAppearance {
  /** The name of the element property whose values colour this view. */
  colorPropertyName?: string;
  /** Colours a container by the numbers of its parts. Absent: by its own value. */
  colorAggregation?: Aggregation;
  /** Routes every connection in right angles, and ignores its joints. */
  routing?: 'manhattan';
}
