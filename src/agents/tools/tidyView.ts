import { computeLayoutAsync } from '../../layout/layoutView';
import { getViewNodes } from '../../model/queries/queries';
import { getAddedRecords, type Workspace } from './workspace';

/**
 * Finishes a batch that called no layout. A view that holds only the batch's nodes is laid out.
 * On any other view just the new connections are routed, so that nothing of the user's moves.
 */
export async function tidyView(workspace: Workspace, signal: AbortSignal): Promise<void> {
  const { model, viewId, arrangement } = workspace;
  const diff = workspace.getDiff();
  const newConnections = getAddedRecords(diff.connections).filter((item) => item.viewId === viewId);
  if (arrangement || newConnections.length === 0) return;

  const newIds = new Set([...getAddedRecords(diff.nodes), ...newConnections].map(({ id }) => id));
  const options = getViewNodes(model, viewId).every(({ id }) => newIds.has(id))
    ? ({ algorithm: 'layered' } as const)
    : ({
        algorithm: 'connectors',
        nodeIds: newConnections.flatMap(({ sourceId }) => sourceId ?? []),
      } as const);
  const command = await computeLayoutAsync(model, viewId, { ...options, signal });
  if (command?.type !== 'setGeometry') return;
  const connections = command.connections.filter(({ id }) => newIds.has(id));
  workspace.applyCommands([{ ...command, connections }]);
}
