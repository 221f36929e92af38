import { pickBounds, type Bounds } from '../../geometry/bounds';
import type { ViewNode } from '../records';
import { followEndNodes, type BoundsChange } from './connectionFollowing';
import type { Draft } from './draft';

/** Stores new bounds for `nodes` and lets their connections follow. The caller restores containment. */
export function writeNodeBounds(
  draft: Draft,
  nodes: readonly ViewNode[],
  getBounds: (node: ViewNode) => Bounds,
): void {
  const changes = new Map<string | undefined, BoundsChange>();
  const connections = new Set(nodes.flatMap((node) => draft.connections.findReferrers(node.id)));
  for (const node of nodes) {
    const after = { ...node, ...pickBounds(getBounds(node)) };
    changes.set(node.id, { before: node, after });
    draft.nodes.putRecord(after);
  }
  for (const connection of connections) {
    const { joints, sourceId, targetId, sourceAttachment, targetAttachment } = connection;
    if (joints.length === 0 && !sourceAttachment && !targetAttachment) continue;
    const geometry = followEndNodes(connection, changes.get(sourceId), changes.get(targetId));
    draft.connections.putRecord({ ...connection, ...geometry });
  }
}
