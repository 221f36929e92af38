import type {
  AppearanceSettings,
  ItemKind,
  SettingName,
} from '../../../model/appearance/appearanceSettings';

type Value<Name extends SettingName> = AppearanceSettings[Name];

export interface Choice<Name extends SettingName> {
  name: Name;
  label: string;
  options: readonly (readonly [value: Value<Name>, label: string])[];
  /** For an imported value that is none of the options. */
  formatValue?(value: Value<Name>): string;
}

function defineChoice<Name extends SettingName>(
  name: Name,
  label: string,
  options: Choice<Name>['options'],
  formatValue?: Choice<Name>['formatValue'],
): Choice<Name> {
  return { name, label, options, formatValue };
}

const formatPercentage = (value = 100) => `${Math.round(value)}%`;
const formatPoints = (value = 0) => `${value} pt`;

const OPACITIES = [100, 75, 50, 25, 0].map((value) => [value, formatPercentage(value)] as const);
const LINE_STYLES = [
  ['solid', 'Solid'],
  ['dashed', 'Dashed'],
  ['dotted', 'Dotted'],
] as const;
const ARROWHEADS = [
  [undefined, 'None'],
  ['filled', 'Filled arrow'],
  ['hollow', 'Hollow arrow'],
  ['open', 'Open arrow'],
] as const;

export const CHOICES = {
  fontSize: defineChoice(
    'fontSize',
    'Text size',
    [
      [7, 'Small'],
      [undefined, 'Normal'],
      [16, 'Large'],
      [20, 'Larger'],
      [24, 'Title'],
      [32, 'Large title'],
    ],
    formatPoints,
  ),
  textAlignment: defineChoice('textAlignment', 'Text align', [
    ['left', 'Left'],
    ['center', 'Centre'],
    ['right', 'Right'],
  ]),
  textPosition: defineChoice('textPosition', 'Position', [
    ['top', 'Top'],
    ['middle', 'Middle'],
    ['bottom', 'Bottom'],
  ]),
  fillOpacity: defineChoice('fillOpacity', 'Opacity', OPACITIES, formatPercentage),
  gradientSide: defineChoice('gradientSide', 'Gradient', [
    [undefined, 'None'],
    ['top', 'From the top'],
    ['bottom', 'From the bottom'],
    ['left', 'From the left'],
    ['right', 'From the right'],
  ]),
  outlineStyle: defineChoice('lineStyle', 'Outline', [...LINE_STYLES, ['none', 'None']]),
  lineStyle: defineChoice('lineStyle', 'Line style', LINE_STYLES),
  lineWidth: defineChoice(
    'lineWidth',
    'Line width',
    [
      [1, 'Normal'],
      [2, 'Medium'],
      [3, 'Heavy'],
    ],
    formatPoints,
  ),
  lineOpacity: defineChoice('lineOpacity', 'Line opacity', OPACITIES, formatPercentage),
  isIconVisible: defineChoice('isIconVisible', 'Icon', [
    [true, 'Shown'],
    [false, 'Hidden'],
  ]),
  areMarkersHidden: defineChoice('areMarkersHidden', 'Arrowheads', [
    [false, 'Shown'],
    [true, 'Hidden'],
  ]),
  sourceArrowhead: defineChoice('sourceArrowhead', 'Start', ARROWHEADS),
  targetArrowhead: defineChoice('targetArrowhead', 'End', ARROWHEADS),
  labelPosition: defineChoice('labelPosition', 'Label at', [
    ['source', 'Start'],
    ['middle', 'Middle'],
    ['target', 'End'],
  ]),
};

const FIGURE_OPTIONS = {
  element: [
    ['box', 'Box'],
    ['symbol', 'Symbol'],
  ],
  group: [
    ['symbol', 'Tabbed'],
    ['box', 'Box'],
  ],
  note: [
    ['symbol', 'Note'],
    ['box', 'Box'],
    ['borderless', 'No border'],
  ],
} as const;

/** The figures are named after the kind of node. A mixed selection gets the two that all kinds have. */
export function getFigureChoice(kinds: ReadonlySet<ItemKind>): Choice<'figure'> {
  const [kind = 'element', otherKind] = (['element', 'group', 'note'] as const).filter((name) =>
    kinds.has(name),
  );
  return defineChoice(
    'figure',
    'Figure',
    FIGURE_OPTIONS[otherKind ? 'element' : kind],
    () => 'No border',
  );
}
