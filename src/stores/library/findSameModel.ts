import { getModelKey, matchIds, sharesElements } from '../../exchange/merging/matchIds';
import { logError, logRejection } from '../../logging/log';
import type { Model } from '../../model/records';
import { listModelIdentifiers } from '../../storage/modelIdentifiers';
import type { CoreStores } from '../coreStores';

/** Each one is loaded to check its elements. */
const MAX_MATCH_COUNT = 3;

/** The ids of the canvases that `model` is a version of, the most recently edited first. Incomplete once `signal` aborts. */
export async function findSameModel(
  { database, library }: Pick<CoreStores, 'database' | 'library'>,
  model: Model,
  signal: AbortSignal,
): Promise<string[]> {
  const { saveAllCanvases, openCanvas } = library.getState();
  await saveAllCanvases();
  const identifiers = await listModelIdentifiers(database).catch(
    logRejection("Listing the models' identifiers failed"),
  );
  const summaries = (identifiers ?? [])
    .filter((canvas) => getModelKey(canvas) === getModelKey(model.canvas))
    .flatMap(({ id }) => library.getState().summaries.get(id) ?? [])
    .sort((first, second) => second.updatedAt - first.updatedAt);

  const canvasIds: string[] = [];
  for (const { id } of summaries.slice(0, MAX_MATCH_COUNT)) {
    const editor = await openCanvas(id, { signal }).catch((error: unknown) => {
      if (!signal.aborted) logError('Opening a canvas failed', error);
    });
    if (signal.aborted) break;
    const ours = editor?.getState().model;
    // Some tools give every model the same identifier.
    if (ours && sharesElements(ours, matchIds(model, [ours]))) canvasIds.push(id);
  }
  return canvasIds;
}
