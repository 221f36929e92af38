import type { Size } from '../../geometry/bounds';
import type { Figure } from '../../model/appearance/style';
import type { ViewNode } from '../../model/records';

/** One of Archi's classes of shape. */
export interface ArchiNodeType {
  /** The xsi:type. */
  name: string;
  kind: ViewNode['kind'];
  /** For a width or height of -1. */
  size: Size;
  /** By the number in the setting `figureKey`, whose default is 0. */
  figures: readonly Figure[];
  figureKey?: 'type' | 'borderType';
  labelKey?: 'name' | 'content';
  descriptionKey?: 'documentation' | 'notes';
  /** True when the outline's colour is `borderColor`, without which there is no outline. */
  hasBorderColor?: boolean;
}

export const ELEMENT_NODE: ArchiNodeType = {
  name: 'archimate:DiagramObject',
  kind: 'element',
  size: { width: 120, height: 55 },
  figures: ['box', 'symbol'],
  figureKey: 'type',
};
export const GROUP_NODE: ArchiNodeType = {
  name: 'archimate:Group',
  kind: 'group',
  size: { width: 400, height: 140 },
  figures: ['symbol', 'box'],
  figureKey: 'borderType',
  labelKey: 'name',
  descriptionKey: 'documentation',
};
export const NOTE_NODE: ArchiNodeType = {
  name: 'archimate:Note',
  kind: 'note',
  size: { width: 185, height: 80 },
  figures: ['symbol', 'box', 'borderless'],
  figureKey: 'borderType',
  labelKey: 'content',
};
export const REFERENCE_NODE: ArchiNodeType = {
  name: 'archimate:DiagramModelReference',
  kind: 'note',
  size: ELEMENT_NODE.size,
  figures: ['box'],
};
const IMAGE_NODE: ArchiNodeType = {
  name: 'archimate:DiagramModelImage',
  kind: 'note',
  size: { width: 200, height: 150 },
  figures: ['image'],
  labelKey: 'name',
  descriptionKey: 'documentation',
  hasBorderColor: true,
};
const ACTOR_NODE: ArchiNodeType = {
  name: 'archimate:SketchModelActor',
  kind: 'note',
  size: { width: 75, height: 100 },
  figures: ['actor'],
  labelKey: 'name',
  descriptionKey: 'documentation',
};
const STICKY_NODE: ArchiNodeType = {
  name: 'archimate:SketchModelSticky',
  kind: 'group',
  size: { width: 135, height: 70 },
  figures: ['box'],
  labelKey: 'content',
};
const CANVAS_NODES: ArchiNodeType[] = [
  { ...IMAGE_NODE, name: 'canvas:CanvasModelImage' },
  {
    ...STICKY_NODE,
    name: 'canvas:CanvasModelBlock',
    size: { width: 200, height: 200 },
    hasBorderColor: true,
  },
  {
    ...STICKY_NODE,
    name: 'canvas:CanvasModelSticky',
    kind: 'note',
    size: { width: 75, height: 63 },
    descriptionKey: 'notes',
    hasBorderColor: true,
  },
];

const NODE_TYPES_BY_LOCAL_NAME = new Map([
  ...[ELEMENT_NODE, GROUP_NODE, NOTE_NODE, REFERENCE_NODE, IMAGE_NODE, ACTOR_NODE, STICKY_NODE]
    .concat(CANVAS_NODES)
    .map((type) => [type.name.replace(/.*:/, ''), type] as const),
  // coArchi writes the names of the classes.
  ['DiagramModelArchimateObject', ELEMENT_NODE],
  ['DiagramModelGroup', GROUP_NODE],
  ['DiagramModelNote', NOTE_NODE],
]);

export function findNodeType(localName: string): ArchiNodeType | undefined {
  return NODE_TYPES_BY_LOCAL_NAME.get(localName);
}

/** The type that a node's own fields imply. */
export function inferNodeType({
  kind,
  referencedViewId,
  style,
}: Pick<ViewNode, 'kind' | 'referencedViewId' | 'style'>): ArchiNodeType {
  if (kind === 'element') return ELEMENT_NODE;
  if (kind === 'group') return GROUP_NODE;
  if (style?.figure === 'image') return IMAGE_NODE;
  if (style?.figure === 'actor') return ACTOR_NODE;
  return referencedViewId ? REFERENCE_NODE : NOTE_NODE;
}
