import { EXPORT_FORMATS } from '../../exchange/exportFormats';
import { runTaskInSlices } from '../../tasks/pausableTask';
import type { Model, ModelFormat } from '../../model/records';
import type { CoreStores } from '../coreStores';

/** An export that ends sooner shows no dialog, which would only flash. */
const PROGRESS_DELAY_MS = 150;

/**
 * Writes the model of an open canvas, and saves it as a version. Resolves with undefined, and saves
 * no version, when the user cancels.
 */
export async function exportCanvas(
  { feedback, library }: Pick<CoreStores, 'feedback' | 'library'>,
  model: Model,
  format: ModelFormat,
): Promise<string | Uint8Array | undefined> {
  const { setExportProgress } = feedback.getState();
  const abortController = new AbortController();
  const startTime = Date.now();
  const cancel = () => abortController.abort();
  try {
    const content = await runTaskInSlices(EXPORT_FORMATS[format].createExportTask(model), {
      signal: abortController.signal,
      onProgress(fraction) {
        if (Date.now() - startTime >= PROGRESS_DELAY_MS)
          setExportProgress({ format, fraction, cancel });
      },
    });
    if (content !== undefined)
      library.getState().queueVersion(model.canvas.id, { kind: 'export', model });
    return content;
  } finally {
    setExportProgress(undefined);
  }
}
