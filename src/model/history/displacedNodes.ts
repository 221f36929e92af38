import { containsBounds } from '../../geometry/bounds';
import { updateTable } from '../collections/derivedValues';
import { getChildNodes } from '../queries/queries';
import type { Model, ViewNode } from '../records';
import type { RecordDiff } from './diff';

function isOutsideParent({ nodes }: Model, node: ViewNode | undefined): boolean {
  const parent = nodes.get(node?.parentId);
  return !!node && !!parent && !containsBounds(parent, node);
}

/** The nodes of `diff`, and their children, that lie outside their parent in `after` but not in `before`. */
export function findDisplacedNodes(before: Model, after: Model, diff: RecordDiff): ViewNode[] {
  const candidates = new Set(
    diff.nodes.flatMap(({ id }) => [after.nodes.get(id) ?? [], getChildNodes(after, id)].flat()),
  );
  return [...candidates].filter(
    (node) => isOutsideParent(after, node) && !isOutsideParent(before, before.nodes.get(node.id)),
  );
}

export function detachNodes(model: Model, detached: readonly ViewNode[]): Model {
  const changes = new Map(detached.map((node) => [node.id, { ...node, parentId: undefined }]));
  return { ...model, nodes: updateTable<ViewNode>(model.nodes, changes) };
}
