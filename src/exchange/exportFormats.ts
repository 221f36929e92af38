import type { Model, ModelFormat } from '../model/records';
import { exportArchiModel } from './archi/exportArchiModel';
import { exportModel } from './exportModel';

export const MODEL_FORMATS: readonly ModelFormat[] = ['exchange', 'archi'];

export const EXPORT_FORMATS = {
  exchange: { extension: 'xml', exportModel },
  archi: { extension: 'archimate', exportModel: exportArchiModel },
} as const satisfies Record<ModelFormat, unknown>;

/** The canvas's original format comes first. */
export function listExportFormats({ canvas }: Model): ModelFormat[] {
  const first = canvas.originalFormat ?? 'exchange';
  return [first, ...MODEL_FORMATS.filter((format) => format !== first)];
}
