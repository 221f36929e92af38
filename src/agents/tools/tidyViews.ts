import { runTaskInSlices } from '../../tasks/pausableTask';
import { routeAdditions, tidyAdditions } from '../../layout/showOnView';
import { getAddedRecords, type PendingBatch } from './pendingBatch';

/** Lays out or routes the additions of `batch` on each view. Views in `batch.arrangedViewIds` are only routed. */
export async function tidyViews(batch: PendingBatch, signal: AbortSignal): Promise<void> {
  const diff = batch.getDiff();
  const addedItems = [...getAddedRecords(diff.nodes), ...getAddedRecords(diff.connections)];
  for (const viewId of new Set(addedItems.map((item) => item.viewId))) {
    const finishView = batch.arrangedViewIds.has(viewId) ? routeAdditions : tidyAdditions;
    const task = finishView(batch.baseModel, batch.model, viewId);
    batch.applyCommands((await runTaskInSlices(task, { signal })) ?? []);
  }
}
