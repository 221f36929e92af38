import type { Model, ModelFormat } from '../model/records';
import { createArchiExportTask, exportArchiModel } from './archi/exportArchiModel';
import { createExchangeExportTask, exportModel } from './exportModel';

export const MODEL_FORMATS: readonly ModelFormat[] = ['exchange', 'archi'];

export const EXPORT_FORMATS = {
  exchange: { extension: 'xml', exportModel, createExportTask: createExchangeExportTask },
  archi: {
    extension: 'archimate',
    exportModel: exportArchiModel,
    createExportTask: createArchiExportTask,
  },
} as const satisfies Record<ModelFormat, unknown>;

/** The canvas's original format comes first. */
export function listExportFormats({ canvas }: Model): ModelFormat[] {
  const first = canvas.originalFormat ?? 'exchange';
  return [first, ...MODEL_FORMATS.filter((format) => format !== first)];
}
