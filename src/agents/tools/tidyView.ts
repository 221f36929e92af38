import { runTaskInSlices } from '../../layout/layoutTask';
import { routeAdditions, tidyAdditions } from '../../layout/showOnView';
import { getAddedRecords, type Workspace } from './workspace';

/** Finishes each view that the batch added to. A view that it arranged itself keeps that layout. */
export async function tidyView(workspace: Workspace, signal: AbortSignal): Promise<void> {
  const diff = workspace.getDiff();
  const addedItems = [...getAddedRecords(diff.nodes), ...getAddedRecords(diff.connections)];
  for (const viewId of new Set(addedItems.map((item) => item.viewId))) {
    const finishView = workspace.arrangedViewIds.has(viewId) ? routeAdditions : tidyAdditions;
    const task = finishView(workspace.baseModel, workspace.model, viewId);
    workspace.applyCommands((await runTaskInSlices(task, { signal })) ?? []);
  }
}
