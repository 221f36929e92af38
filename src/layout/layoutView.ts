import type { Command } from '../model/command';
import { getViewConnections, getViewNodes } from '../model/queries';
import type { Model } from '../model/records';

export interface LayoutOptions {
  algorithm: 'layered' | 'grid' | 'connectors';
  /** The nodes to arrange, with their descendants. Absent for the whole view. */
  nodeIds?: readonly string[];
}

export function computeLayout(model: Model, viewId: string, _options: LayoutOptions): Command {
  const nodes = getViewNodes(model, viewId).map(({ id, width, height }, index) => ({
    id,
    width,
    height,
    x: 40 + (index % 5) * 200,
    y: 40 + Math.floor(index / 5) * 120,
  }));
  const connections = getViewConnections(model, viewId).map(({ id }) => ({ id, joints: [] }));
  return { type: 'setGeometry', nodes, connections };
}

export async function computeLayoutAsync(
  model: Model,
  viewId: string,
  options: LayoutOptions & { signal?: AbortSignal; onProgress?(fraction: number): void },
): Promise<Command | undefined> {
  return options.signal?.aborted ? undefined : computeLayout(model, viewId, options);
}
