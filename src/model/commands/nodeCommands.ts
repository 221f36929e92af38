import { snapPoint } from '../../geometry/snapping';
import type { NodeContent, ViewItemFields } from './command';
import { canContainNodes, getExistingNodes, isContainer, restoreContainment } from './containment';
import { getDefaultSize, GROUP_SIZE, NOTE_SIZE } from '../defaults';
import { allocateZIndex, getViewItems, type Draft } from './draft';
import type { ViewNode } from '../records';
import type { Rejection } from './rejection';
import {
  rejectMissingRecord,
  validateNewId,
  validateTexts,
  type CommandHandler,
} from './validation';

/** A label is the body of a note, so the description limit applies to it. */
export function validateViewItemTexts(
  fields: ViewItemFields,
  previous: ViewItemFields = {},
): Rejection | undefined {
  return (
    validateTexts({ description: fields.label }, { description: previous.label }) ??
    validateTexts(
      { description: fields.style?.labelExpression },
      { description: previous.style?.labelExpression },
    ) ??
    validateTexts(fields, previous)
  );
}

export function validateNodeIds(draft: Draft, ids: readonly string[]): Rejection | undefined {
  const missingId = ids.find((id) => !draft.nodes.get(id));
  return missingId === undefined ? undefined : rejectMissingRecord(missingId);
}

export function validateParent(
  draft: Draft,
  child: Pick<ViewNode, 'id' | 'viewId'>,
  parentId: string | undefined,
  getParentId = (id: string) => draft.nodes.get(id)?.parentId,
): Rejection | undefined {
  if (parentId === undefined) return undefined;
  const parent = draft.nodes.get(parentId);
  if (!parent) return rejectMissingRecord(parentId);
  if (parent.viewId !== child.viewId || !canContainNodes(draft, parent))
    return { code: 'invalidParent' };

  const ancestorIds = new Set([parentId]);
  for (const id of ancestorIds) ancestorIds.add(getParentId(id) ?? id);
  return ancestorIds.has(child.id) ? { code: 'invalidParent' } : undefined;
}

function validateContent(draft: Draft, content: NodeContent): Rejection | undefined {
  if (content.kind === 'element' && !draft.elements.get(content.elementId))
    return rejectMissingRecord(content.elementId);
  if (
    content.kind === 'note' &&
    content.referencedViewId &&
    !draft.views.get(content.referencedViewId)
  ) {
    return rejectMissingRecord(content.referencedViewId);
  }
  return undefined;
}

export const createNode: CommandHandler<'createNode'> = (
  draft,
  { id, viewId, content, position, size, parentId, fields = {} },
) => {
  if (!draft.views.get(viewId)) return rejectMissingRecord(viewId);
  const rejection =
    validateNewId(draft, id) ??
    validateContent(draft, content) ??
    validateParent(draft, { id, viewId }, parentId) ??
    validateViewItemTexts(fields);
  if (rejection) return rejection;

  const element = content.kind === 'element' ? draft.elements.get(content.elementId) : undefined;
  const shapeSize = content.kind === 'group' ? GROUP_SIZE : NOTE_SIZE;
  const { width, height } = size ?? (element ? getDefaultSize(element.type) : shapeSize);
  const node: ViewNode = {
    id,
    viewId,
    ...content,
    ...snapPoint(position, draft.canvas),
    width,
    height,
    parentId,
    zIndex: allocateZIndex(draft, viewId),
    label: fields.label ?? '',
    description: fields.description ?? '',
    style: fields.style,
  };
  draft.nodes.putRecord(node);
  // Looking for enclosed nodes reads the whole view, which a batch of plain elements need not do.
  if (parentId !== undefined || isContainer(draft, node)) restoreContainment(draft, [id]);
};

export const setParent: CommandHandler<'setParent'> = (draft, { ids, parentId }) => {
  const nodes = getExistingNodes(draft, ids);
  const rejection =
    validateNodeIds(draft, ids) ??
    nodes.map((node) => validateParent(draft, node, parentId)).find(Boolean);
  if (rejection) return rejection;

  const changedNodes = nodes.filter((node) => node.parentId !== parentId);
  for (const node of changedNodes)
    draft.nodes.putRecord({ ...node, parentId, zIndex: allocateZIndex(draft, node.viewId) });
  const changedIds = changedNodes.map(({ id }) => id);
  restoreContainment(draft, changedIds, changedIds);
};

export const reorderNodes: CommandHandler<'reorderNodes'> = (draft, { ids, placement }) => {
  const rejection = validateNodeIds(draft, ids);
  if (rejection) return rejection;

  const nodes = getExistingNodes(draft, ids).sort((first, second) => first.zIndex - second.zIndex);
  if (placement === 'front') {
    for (const node of nodes)
      draft.nodes.putRecord({ ...node, zIndex: allocateZIndex(draft, node.viewId) });
    return;
  }
  const viewNodes = [...new Set(nodes.map((node) => node.viewId))].flatMap((viewId) =>
    getViewItems(draft.nodes, viewId),
  );
  const bottomZIndex = viewNodes.reduce((bottom, node) => Math.min(bottom, node.zIndex), 0);
  nodes.forEach((node, index) =>
    draft.nodes.putRecord({ ...node, zIndex: bottomZIndex - nodes.length + index }),
  );
};

export const updateViewItem: CommandHandler<'updateViewItem'> = (draft, { id, fields }) => {
  const node = draft.nodes.get(id);
  const connection = draft.connections.get(id);
  const item = node ?? connection;
  if (!item) return rejectMissingRecord(id);
  const rejection = validateViewItemTexts(fields, item);
  if (rejection) return rejection;

  const changes = {
    ...fields,
    label: fields.label ?? item.label,
    description: fields.description ?? item.description,
  };
  if (node) draft.nodes.putRecord({ ...node, ...changes });
  if (connection) draft.connections.putRecord({ ...connection, ...changes });
};
