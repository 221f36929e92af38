import {
  ANCHORS,
  LINE_STYLES,
  SIDES,
  TEXT_POSITIONS,
  type Style,
} from '../../../model/appearance/style';
import type { ViewNode } from '../../../model/records';
import type { ElementType } from '../../../notation/elementTypes';
import type { VersionRules } from '../archiVersion';
import { ELEMENT_NODE, GROUP_NODE, type ArchiNodeType } from '../nodeTypes';
import { decodeIndex, encodeIndex, omitUndefined, type Codec, type ArchiSettings } from './codec';
import {
  createColor,
  decodeHex,
  decodeLegend,
  decodeOpacity,
  decodeSharedStyle,
  encodeLegend,
  encodeOpacity,
  encodeSharedStyle,
} from './styleValues';

export type CodedViewItemFields = Pick<ViewNode, 'label' | 'description' | 'style'>;

/** Holds the description of a shape that has none in Archi, which keeps any feature. */
const DESCRIPTION_FEATURE = '#lintel.description';
/** The name by which Archi knows a legend. */
const LEGEND_NAME = 'DiagramModelLegend';
const DEFAULT_BORDER_COLOR = '#000000';
const IMAGE_POSITIONS = [...ANCHORS, 'fill'] as const;
const IMAGE_SOURCES = ['specialization', 'custom'] as const;
const ICON_VISIBILITIES = [undefined, true, false] as const;
const SWAPPED_FIGURES = ['symbol', 'box'] as const;
const TYPES_WITH_SWAPPED_FIGURES = new Set<ElementType | undefined>([
  'ApplicationComponent',
  'Artifact',
  'BusinessObject',
  'Contract',
  'DataObject',
  'Deliverable',
  'Device',
  'Grouping',
  'Meaning',
  'Node',
  'Product',
  'Representation',
  'Value',
]);

function decodeOutline(settings: ArchiSettings, type: ArchiNodeType, rules: VersionRules): Style {
  const hex = decodeHex(type.hasBorderColor ? settings.borderColor : settings.lineColor);
  const alpha = rules.isLineOpacityShared ? settings.alpha : settings['#lineAlpha'];
  const lineColor = createColor(hex, decodeOpacity(alpha));
  const lineStyle = decodeIndex(LINE_STYLES, settings['#lineStyle']);
  if (type.hasBorderColor) return { lineColor, lineStyle: hex ? lineStyle : 'none' };

  const isDerived = settings['#deriveElementLineColor'] !== 'false';
  return { lineColor, lineStyle, isLineColorDerived: isDerived && !hex ? undefined : isDerived };
}

function encodeOutline({ lineColor, lineStyle, isLineColorDerived }: Style, type: ArchiNodeType) {
  const isBorderless = type.hasBorderColor && lineStyle === 'none';
  const settings: ArchiSettings = {
    '#lineAlpha': encodeOpacity(lineColor?.opacity),
    '#lineStyle': isBorderless ? undefined : encodeIndex(LINE_STYLES, lineStyle),
  };
  if (type.hasBorderColor) {
    settings.borderColor = isBorderless ? undefined : (lineColor?.hex ?? DEFAULT_BORDER_COLOR);
  } else {
    settings.lineColor = lineColor?.hex;
    const isDerived = isLineColorDerived ?? !lineColor?.hex;
    settings['#deriveElementLineColor'] = isDerived ? undefined : 'false';
  }
  return settings;
}

function decodeDecoration(settings: ArchiSettings, type: ArchiNodeType): Style {
  const imageId = settings.imagePath || undefined;
  const imageSource = decodeIndex(IMAGE_SOURCES, settings['#imageSource']);
  const legendText = settings['#legend'];
  return {
    gradientSide: decodeIndex(SIDES, settings['#gradient']),
    isIconVisible: decodeIndex(ICON_VISIBILITIES, settings['#iconVisible']),
    iconColor: decodeHex(settings['#iconColor']),
    imageId,
    imageSource:
      type === ELEMENT_NODE ? (imageSource ?? (imageId ? 'specialization' : undefined)) : undefined,
    imagePosition: decodeIndex(IMAGE_POSITIONS, settings.imagePosition),
    areMarkersHidden: settings['#hideJunctionArrows'] === 'true' || undefined,
    legend: legendText === undefined ? undefined : decodeLegend(legendText),
  };
}

function encodeDecoration(style: Style, type: ArchiNodeType): ArchiSettings {
  const imageSource = style.imageSource ?? (style.imageId ? 'custom' : undefined);
  return {
    '#gradient': encodeIndex(SIDES, style.gradientSide),
    '#iconVisible': encodeIndex(ICON_VISIBILITIES, style.isIconVisible),
    '#iconColor': style.iconColor,
    imagePath: style.imageId,
    '#imageSource': type === ELEMENT_NODE && imageSource === 'custom' ? '1' : undefined,
    imagePosition: encodeIndex(IMAGE_POSITIONS, style.imagePosition, 'topRight'),
    '#hideJunctionArrows': style.areMarkersHidden ? 'true' : undefined,
    '#legend': style.legend && encodeLegend(style.legend),
  };
}

/** True when Archi moves a centred name to the left, in a file of a version with `isGroupCenterLeft`. */
export function isGroupShape(type: ArchiNodeType, elementType: ElementType | undefined): boolean {
  return type === GROUP_NODE || elementType === 'Grouping';
}

/**
 * Archi's defaults differ from Lintel's. `decode` therefore always sets the figure and the text's
 * alignment and position, and the style that `encode` receives must have Lintel's defaults applied.
 */
export function createNodeCodec(
  type: ArchiNodeType,
  elementType: ElementType | undefined,
  rules: VersionRules,
): Codec<CodedViewItemFields> {
  const isSwapped = rules.areFiguresSwapped && TYPES_WITH_SWAPPED_FIGURES.has(elementType);
  const figures = isSwapped ? SWAPPED_FIGURES : type.figures;
  const isCenterLeft = rules.isGroupCenterLeft && isGroupShape(type, elementType);
  const { labelKey, figureKey, descriptionKey = DESCRIPTION_FEATURE } = type;

  return {
    decode(settings) {
      const shared = decodeSharedStyle(settings);
      const textAlignment = shared.textAlignment ?? 'center';
      // A grouping without a fill colour is transparent in Lintel, and opaque in Archi.
      const opacity =
        decodeOpacity(settings.alpha) ?? (elementType === 'Grouping' ? 100 : undefined);
      const style = omitUndefined<Style>({
        ...shared,
        ...decodeOutline(settings, type, rules),
        ...decodeDecoration(settings, type),
        fillColor: createColor(decodeHex(settings.fillColor), opacity),
        figure: decodeIndex(figures, figureKey && settings[figureKey]) ?? figures[0],
        textAlignment: isCenterLeft && textAlignment === 'center' ? 'left' : textAlignment,
        textPosition: decodeIndex(TEXT_POSITIONS, settings.textPosition) ?? 'top',
      });
      return {
        label: (labelKey && settings[labelKey]) ?? '',
        description: settings[descriptionKey] ?? '',
        style,
      };
    },
    encode({ label, description, style = {} }) {
      const settings: ArchiSettings = {
        ...encodeSharedStyle(style),
        ...encodeOutline(style, type),
        ...encodeDecoration(style, type),
        fillColor: style.fillColor?.hex,
        alpha: encodeOpacity(style.fillColor?.opacity),
        textPosition: encodeIndex(TEXT_POSITIONS, style.textPosition, 'top'),
        [descriptionKey]: description || undefined,
      };
      if (figureKey) settings[figureKey] = encodeIndex(figures, style.figure, figures[0]);
      if (style.legend) settings.name = LEGEND_NAME;
      if (labelKey) settings[labelKey] = label || undefined;
      return settings;
    },
  };
}
