import { containsBounds } from '../../geometry/bounds';
import { updateTable } from '../collections/derivedValues';
import { getChildNodes } from '../queries/queries';
import type { Model, ViewNode } from '../records';
import type { RecordDiff } from './diff';

function isOutsideParent({ nodes }: Model, node: ViewNode | undefined): boolean {
  const parent = nodes.get(node?.parentId);
  return !!node && !!parent && !containsBounds(parent, node);
}

/**
 * The nodes that the reversal of `diff`, from `model` to `reverted`, leaves outside their parent,
 * because one of the two was moved or nested since.
 */
export function findDisplacedNodes(
  model: Model,
  reverted: Model,
  diff: RecordDiff,
  editedIds: readonly string[],
): ViewNode[] {
  const candidates = new Set(
    diff.nodes.flatMap(({ id }) =>
      [reverted.nodes.get(id) ?? [], getChildNodes(reverted, id)].flat(),
    ),
  );
  // A node that only `diff` changed returns to where it was, which in an import can be outside.
  const exactIds = new Set(diff.nodes.filter(({ after }) => after).map(({ id }) => id));
  for (const id of editedIds) exactIds.delete(id);
  return [...candidates].filter(
    (node) =>
      !exactIds.has(node.id) &&
      isOutsideParent(reverted, node) &&
      !isOutsideParent(model, model.nodes.get(node.id)),
  );
}

export function detachNodes(model: Model, detached: readonly ViewNode[]): Model {
  const changes = new Map(detached.map((node) => [node.id, { ...node, parentId: undefined }]));
  return { ...model, nodes: updateTable<ViewNode>(model.nodes, changes) };
}
