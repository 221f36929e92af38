import { findUsedImages } from './archi/images';
import { encodeViewpoint } from './archi/codecs/viewCodec';
import { getStyleDefaults } from '../model/appearance/styleDefaults';
import type { Style } from '../model/appearance/style';
import type {
  ArchiExtras,
  Model,
  ModelFormat,
  Translations,
  ViewConnection,
  ViewNode,
} from '../model/records';
import { findMismatchedConnectionIds } from './connectionEnds';
import { MAX_EXPORTED_NODE_DEPTHS } from './limits';

/** The settings for which the exchange format has no tag, and Archi no default to apply. */
const ARCHI_ONLY_SETTINGS: readonly (keyof Style)[] = [
  'lineStyle',
  'gradientSide',
  'isIconVisible',
  'iconColor',
  'areMarkersHidden',
  'isLabelHidden',
  'labelPosition',
  'labelAnchor',
  'sourceArrowhead',
  'targetArrowhead',
];
/** Other spellings of what the record's fields hold, whose loss changes nothing. */
const SPELLING_NAMES = /^(font|version|name|xmlns.*|.*Color|.*schemaLocation)$/;

function countItems<Item>(items: Iterable<Item>, isCounted: (item: Item) => unknown): number {
  return [...items].filter(isCounted).length;
}

/** A kind of content that an export leaves out, in the user's words. */
export interface ExportLoss {
  label: string;
  /** Of the records that have it. */
  count: number;
  /** What is written instead, if anything. */
  outcome?: string;
}

function listNamedRecords({ canvas, elements, relationships, views, folders }: Model) {
  return [
    canvas,
    ...elements.values(),
    ...relationships.values(),
    ...views.values(),
    ...folders.values(),
  ];
}

/** A reader of the export applies Lintel's defaults or Archi's, so either is no loss. */
function hasOwnLayout(model: Model, node: ViewNode): boolean {
  const { figure, textAlignment, textPosition } = node.style ?? {};
  if (!figure && !textAlignment && !textPosition) return false;
  const defaults = getStyleDefaults(model, node);
  const isGrouping = model.elements.get(node.elementId)?.type === 'Grouping';
  return Boolean(
    (figure && figure !== defaults.figure && !isGrouping) ||
    (textAlignment && textAlignment !== defaults.textAlignment) ||
    (textPosition && textPosition !== defaults.textPosition && textPosition !== 'top'),
  );
}

function hasUninterpretedContent({ archi }: { archi?: ArchiExtras }): boolean {
  const names = Object.entries(archi?.settings ?? {}).filter(([, value]) => value);
  return Boolean(archi?.children) || names.some(([name]) => !SPELLING_NAMES.test(name));
}

function hasArchiOnlyStyle(model: Model, item: ViewNode | ViewConnection): boolean {
  const hasSetting = ARCHI_ONLY_SETTINGS.some((name) => item.style?.[name] !== undefined);
  return hasSetting || ('kind' in item && hasOwnLayout(model, item));
}

function listExchangeLosses(model: Model): ExportLoss[] {
  const { views, nodes, connections, folders } = model;
  const items = [...nodes.values(), ...connections.values()];
  return [
    { label: 'Images', count: findUsedImages(model).length },
    {
      label: 'Archi sketches and canvases',
      count: countItems(views.values(), ({ kind }) => kind),
      outcome: 'Become plain views',
    },
    {
      label: 'Label expressions',
      count: countItems(items, ({ style }) => style?.labelExpression),
      outcome: 'Become plain text',
    },
    { label: 'Legends', count: countItems(items, ({ style }) => style?.legend) },
    {
      label: 'Figures, line styles and text layout',
      count: countItems(items, (item) => hasArchiOnlyStyle(model, item)),
    },
    { label: 'Manhattan routing', count: countItems(views.values(), ({ routing }) => routing) },
    {
      label: 'Properties of folders, shapes and connectors',
      count: countItems([...folders.values(), ...items], ({ properties }) => properties?.length),
    },
    {
      label: 'Other Archi settings',
      count: countItems([...listNamedRecords(model), ...items], hasUninterpretedContent),
    },
  ];
}

function hasOtherLanguages(translations: Translations | undefined): boolean {
  return Boolean(translations?.others.length);
}

function listArchiLosses(model: Model): ExportLoss[] {
  const { canvas, views, folders, connections } = model;
  const translatedCount = countItems(
    listNamedRecords(model),
    ({ nameTranslations, descriptionTranslations, properties }) =>
      hasOtherLanguages(nameTranslations) ||
      hasOtherLanguages(descriptionTranslations) ||
      properties.some(({ valueTranslations }) => hasOtherLanguages(valueTranslations)),
  );
  const otherItems = [...folders.values()].flatMap((folder) => folder.otherItems ?? []);
  return [
    { label: 'Texts in other languages', count: translatedCount },
    {
      label: 'Lines with a loose end',
      count: countItems(connections.values(), (line) => !line.sourceId || !line.targetId),
    },
    {
      label: 'Data types of properties',
      count: countItems(canvas.propertyDefinitions, ({ type }) => type !== 'string'),
    },
    {
      label: 'Viewpoints outside the standard',
      count: countItems(
        views.values(),
        ({ viewpoint }) => viewpoint && !encodeViewpoint(viewpoint),
      ),
    },
    { label: 'Viewpoint definitions', count: canvas.viewpointDefinitions?.children.length ?? 0 },
    {
      label: 'Connectors that miss their relationship’s ends',
      count: findMismatchedConnectionIds(model).size,
      outcome: 'Become plain lines',
    },
    { label: 'Metadata entries', count: canvas.metadata?.children.length ?? 0 },
    {
      label: 'Folder entries beyond a plain tree',
      count: otherItems.length + canvas.organizations.flat().length,
    },
  ];
}

function getNestingLoss({ nodes }: Model, maxDepth: number): ExportLoss {
  function isTooDeep({ parentId }: ViewNode, depth: number): boolean {
    const parent = nodes.get(parentId);
    return depth > maxDepth || (parent !== undefined && isTooDeep(parent, depth + 1));
  }
  return {
    label: `Shapes nested more than ${maxDepth} deep`,
    count: countItems(nodes.values(), (node) => isTooDeep(node, 1)),
    outcome: 'Keep their positions, but not their nesting',
  };
}

/** What an export in `format` leaves out and the other format holds. */
export function listExportLosses(model: Model, format: ModelFormat): ExportLoss[] {
  const losses = format === 'exchange' ? listExchangeLosses(model) : listArchiLosses(model);
  losses.push(getNestingLoss(model, MAX_EXPORTED_NODE_DEPTHS[format]));
  return losses.filter(({ count }) => count > 0);
}
