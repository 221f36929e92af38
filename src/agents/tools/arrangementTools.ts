import { z } from 'zod';

import { getUnionBounds, translateBounds, type Bounds, type Point } from '../../geometry/bounds';
import { snapPoint } from '../../geometry/snapping';
import { computeLayoutAsync, type LayoutOptions } from '../../layout/layoutView';
import type { Command } from '../../model/commands/command';
import { CONTAINER_HEADER_HEIGHT, CONTAINER_PADDING } from '../../model/commands/containerBounds';
import { GROUP_SIZE } from '../../model/defaults';
import { isSameName } from '../../model/identity';
import { createId } from '../../model/ids';
import { collectSubtreeIds, getChildNodes, getViewNodes } from '../../model/queries/queries';
import { getViewElements } from '../../model/queries/viewElements';
import type { Model, ViewNode } from '../../model/records';
import { formatCount } from '../../model/wording/wording';
import { formatViewReference } from '../modelText';
import { formatNode } from '../viewText';
import { ELEMENT_REFERENCE, resolveNodes, resolveView, VIEW_REFERENCE } from './lookup';
import type { PendingBatch } from './pendingBatch';
import { checkViewChange } from './permissions';
import { tidyViews } from './tidyViews';
import { createKeywordSchema, defineTool, ToolError, type ToolContext } from './tool';

const SIDES = ['top', 'bottom', 'left', 'right'] as const;
/** Between the moved nodes and the rest of the view. */
const SIDE_GAP = 60;

type Side = (typeof SIDES)[number];

async function applyLayout({ batch, signal }: ToolContext, viewId: string, options: LayoutOptions) {
  const command = await computeLayoutAsync(batch.model, viewId, { ...options, signal });
  if (!command) throw new ToolError('The layout was cancelled.');
  batch.applyCommands([command]);
}

export const layoutTool = defineTool({
  label: 'Arrange views',
  description:
    'Rearranges a whole view. layered stacks the layers and follows the relationships; nested also puts parts inside their wholes; grid suits catalogues; connectors only reroutes lines.',
  isEditing: true,
  schema: z.object({
    algorithm: createKeywordSchema(['layered', 'nested', 'grid', 'connectors']),
    view: VIEW_REFERENCE.optional(),
  }),
  async run({ algorithm, view: viewReference }, context) {
    const { batch } = context;
    const view = resolveView(batch, viewReference);
    checkViewChange(context, view, 'rearrange');
    batch.flushView(view.id);
    await applyLayout(context, view.id, { algorithm });

    batch.layout = { algorithm, elementCount: getViewElements(batch.model, view.id).length };
    batch.arrangedViewIds.add(view.id);
    return `Arranged view ${formatViewReference(batch.model, view)} (${algorithm}).`;
  },
});

/** The top-left corner at which `block` lies at `side` of `content`, centred along that side. */
function getSidePosition(block: Omit<Bounds, 'x' | 'y'>, content: Bounds, side: Side): Point {
  const x = content.x + (content.width - block.width) / 2;
  const y = content.y + (content.height - block.height) / 2;
  return {
    top: { x, y: content.y - SIDE_GAP - block.height },
    bottom: { x, y: content.y + content.height + SIDE_GAP },
    left: { x: content.x - SIDE_GAP - block.width, y },
    right: { x: content.x + content.width + SIDE_GAP, y },
  }[side];
}

function getNodes(model: Model, ids: Iterable<string>): ViewNode[] {
  return [...ids].flatMap((id) => model.nodes.get(id) ?? []);
}

function moveToSide(batch: PendingBatch, viewId: string, ids: readonly string[], side: Side): void {
  const movedIds = collectSubtreeIds(batch.model, ids);
  const block = getUnionBounds(getNodes(batch.model, ids));
  const otherNodes = getViewNodes(batch.model, viewId).filter(({ id }) => !movedIds.has(id));
  const content = getUnionBounds(otherNodes);
  if (!block || !content) return;
  const { x, y } = snapPoint(getSidePosition(block, content, side), batch.model.canvas);
  const offset = { x: x - block.x, y: y - block.y };
  batch.applyCommands([{ type: 'moveNodes', ids, offset, isExact: true }]);
}

/** The visual group named `label`. A missing one is created to the right of the view's content. */
function ensureGroup(batch: PendingBatch, viewId: string, label: string): ViewNode | undefined {
  const nodes = getViewNodes(batch.model, viewId);
  const existing = nodes.find((node) => node.kind === 'group' && isSameName(node.label, label));
  const content = getUnionBounds(nodes);
  if (existing || !content) return existing;
  const id = createId();
  const position = getSidePosition(GROUP_SIZE, content, 'right');
  batch.applyCommands([
    { type: 'createNode', id, viewId, content: { kind: 'group' }, position, fields: { label } },
  ]);
  return batch.model.nodes.get(id);
}

/** Stacks `nodes` at the first position inside `parent`, for a layout of `parent` to spread them. */
function buildNestingCommand(model: Model, nodes: readonly ViewNode[], parent: ViewNode): Command {
  const geometry = nodes.flatMap((root) => {
    const offset = {
      x: parent.x + CONTAINER_PADDING - root.x,
      y: parent.y + CONTAINER_HEADER_HEIGHT - root.y,
    };
    return getNodes(model, collectSubtreeIds(model, [root.id])).map((node) => ({
      id: node.id,
      ...translateBounds(node, offset),
      parentId: node === root ? parent.id : undefined,
    }));
  });
  return { type: 'setGeometry', nodes: geometry, connections: [] };
}

/** The `nodes` that lie within no other of them. */
function getOutermostNodes(model: Model, nodes: readonly ViewNode[]): ViewNode[] {
  const childIds = nodes.flatMap(({ id }) => getChildNodes(model, id)).map(({ id }) => id);
  const descendantIds = collectSubtreeIds(model, childIds);
  return [...new Set(nodes)].filter(({ id }) => !descendantIds.has(id));
}

export const groupElementsTool = defineTool({
  label: 'Group and position',
  description:
    'Gathers elements of a view into a block, and leaves the rest of the view in place. With group, the block is a labelled visual group, new or existing. With inside, it is nested in that element, which creates no relationship. With side, it moves to that edge of the view.',
  isEditing: true,
  schema: z.object({
    elements: z.array(ELEMENT_REFERENCE),
    group: z.string().describe("The group's label").optional(),
    inside: ELEMENT_REFERENCE.optional(),
    side: createKeywordSchema(SIDES).optional(),
    view: VIEW_REFERENCE.optional(),
  }),
  async run({ elements, group, inside, side, view: viewReference }, context) {
    const { batch, signal } = context;
    if (elements.length === 0) throw new ToolError('No elements were named.');
    if (group && inside) throw new ToolError('A block goes in a group or in an element, not both.');
    const view = resolveView(batch, viewReference);
    checkViewChange(context, view, 'rearrange');
    batch.flushView(view.id);
    if (side) {
      // A new view gets its layout now, because a later one would undo the move.
      await tidyViews(batch, signal);
      batch.arrangedViewIds.add(view.id);
    }

    const shownNodes = elements.flatMap((element) =>
      resolveNodes(batch, element, view).slice(0, 1),
    );
    const [container] = inside ? resolveNodes(batch, inside, view) : [];
    const parent = group ? ensureGroup(batch, view.id, group) : container;
    const nodes = getOutermostNodes(batch.model, shownNodes);
    const nodeIds = (parent ? [parent] : nodes).map(({ id }) => id);
    batch.applyCommands([
      parent
        ? buildNestingCommand(batch.model, nodes, parent)
        : { type: 'setParent', ids: nodeIds, parentId: undefined },
    ]);
    await applyLayout(context, view.id, { algorithm: 'grid', nodeIds });
    if (side) {
      moveToSide(batch, view.id, nodeIds, side);
      await applyLayout(context, view.id, { algorithm: 'connectors', nodeIds });
    }

    const destination = parent ? ` in ${formatNode(batch.model, parent)}` : '';
    return `Gathered ${formatCount(shownNodes.length, 'element')}${destination}${side ? ` at the ${side}` : ''}.`;
  },
});
