import { runSubtask, visitInTask, type LayoutTask } from '../layout/layoutTask';
import { appendToGroup } from '../model/queries/references';
import type { Model, ViewConnection, ViewNode } from '../model/records';

/** Each in stacking order. */
export interface ViewContent {
  nodes: ViewNode[];
  connections: ViewConnection[];
}

export type GetViewContent = (viewId: string) => ViewContent;

function sortByZIndex<Item extends { zIndex: number }>(items: Item[] = []): Item[] {
  return items.sort((first, second) => first.zIndex - second.zIndex);
}

/** For an export. The first call of `getViewNodes` indexes a whole table, and cannot pause. */
export function* groupViewContents(model: Model): LayoutTask<GetViewContent> {
  const nodesByViewId = new Map<string, ViewNode[]>();
  const connectionsByViewId = new Map<string, ViewConnection[]>();
  const groupNodes = visitInTask([...model.nodes.values()], (node) =>
    appendToGroup(nodesByViewId, node.viewId, node),
  );
  yield* runSubtask(groupNodes, 0, 0.5);
  const groupConnections = visitInTask([...model.connections.values()], (connection) =>
    appendToGroup(connectionsByViewId, connection.viewId, connection),
  );
  yield* runSubtask(groupConnections, 0.5, 1);
  return (viewId) => ({
    nodes: sortByZIndex(nodesByViewId.get(viewId)),
    connections: sortByZIndex(connectionsByViewId.get(viewId)),
  });
}
