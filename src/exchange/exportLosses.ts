import { visitInTask, type PausableTask } from '../tasks/pausableTask';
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

function* countItems<Item>(
  items: Iterable<Item>,
  isCounted: (item: Item) => unknown,
): PausableTask<number> {
  let count = 0;
  yield* visitInTask([...items], (item) => (count += isCounted(item) ? 1 : 0));
  return count;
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
  if (!archi) return false;
  const names = Object.entries(archi.settings ?? {}).filter(([, value]) => value);
  return Boolean(archi.children) || names.some(([name]) => !SPELLING_NAMES.test(name));
}

function hasArchiOnlyStyle(model: Model, item: ViewNode | ViewConnection): boolean {
  const { style } = item;
  if (!style) return false;
  const hasSetting = ARCHI_ONLY_SETTINGS.some((name) => style[name] !== undefined);
  return hasSetting || ('kind' in item && hasOwnLayout(model, item));
}

function* listExchangeLosses(model: Model): PausableTask<ExportLoss[]> {
  const { views, nodes, connections, folders } = model;
  const items = [...nodes.values(), ...connections.values()];
  return [
    { label: 'Images', count: findUsedImages(model).length },
    {
      label: 'Archi sketches and canvases',
      count: yield* countItems(views.values(), ({ kind }) => kind),
      outcome: 'Become plain views',
    },
    {
      label: 'Label expressions',
      count: yield* countItems(items, ({ style }) => style?.labelExpression),
      outcome: 'Become plain text',
    },
    { label: 'Legends', count: yield* countItems(items, ({ style }) => style?.legend) },
    {
      label: 'Figures, line styles and text layout',
      count: yield* countItems(items, (item) => hasArchiOnlyStyle(model, item)),
    },
    {
      label: 'Connectors at right angles',
      count: yield* countItems(views.values(), ({ routing }) => routing),
    },
    {
      label: 'Properties of folders, shapes and connectors',
      count: yield* countItems(
        [...folders.values(), ...items],
        ({ properties }) => properties?.length,
      ),
    },
    {
      label: 'Other Archi settings',
      count: yield* countItems([...listNamedRecords(model), ...items], hasUninterpretedContent),
    },
  ];
}

function hasOtherLanguages(translations: Translations | undefined): boolean {
  return Boolean(translations?.others.length);
}

function* listArchiLosses(model: Model): PausableTask<ExportLoss[]> {
  const { canvas, views, folders, connections } = model;
  const translatedCount = yield* countItems(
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
      count: yield* countItems(connections.values(), (line) => !line.sourceId || !line.targetId),
    },
    {
      label: 'Data types of properties',
      count: yield* countItems(canvas.propertyDefinitions, ({ type }) => type !== 'string'),
    },
    {
      label: 'Viewpoints outside the standard',
      count: yield* countItems(
        views.values(),
        ({ viewpoint }) => viewpoint && !encodeViewpoint(viewpoint),
      ),
    },
    { label: 'Viewpoint definitions', count: canvas.viewpointDefinitions?.children.length ?? 0 },
    {
      label: "Connectors that miss their relationship's ends",
      count: (yield* findMismatchedConnectionIds(model)).size,
      outcome: 'Become plain lines',
    },
    { label: 'Metadata entries', count: canvas.metadata?.children.length ?? 0 },
    {
      label: 'Folder entries beyond a plain tree',
      count: otherItems.length + canvas.organizations.flat().length,
    },
  ];
}

function* findNestingLoss({ nodes }: Model, maxDepth: number): PausableTask<ExportLoss> {
  function isTooDeep({ parentId }: ViewNode, depth: number): boolean {
    const parent = nodes.get(parentId);
    return depth > maxDepth || (parent !== undefined && isTooDeep(parent, depth + 1));
  }
  return {
    label: `Shapes nested more than ${maxDepth} deep`,
    count: yield* countItems(nodes.values(), (node) => isTooDeep(node, 1)),
    outcome: 'Keep their positions, but not their nesting',
  };
}

/** Finds what an export in `format` leaves out. */
export function* createLossTask(model: Model, format: ModelFormat): PausableTask<ExportLoss[]> {
  const losses = yield* format === 'exchange' ? listExchangeLosses(model) : listArchiLosses(model);
  losses.push(yield* findNestingLoss(model, MAX_EXPORTED_NODE_DEPTHS[format]));
  return losses.filter(({ count }) => count > 0);
}
