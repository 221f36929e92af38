import { DEFAULT_VIEW_NAME } from '../model/defaults';
import { getViewDisplayName } from '../model/queries/queries';
import type { Model, View } from '../model/records';

export interface ViewTitle {
  /** Also the name of the file. */
  title: string;
  subtitle?: string;
}

export function requireView(model: Model, viewId: string): View {
  const view = model.views.get(viewId);
  if (!view) throw new RangeError(`viewId ${viewId} is not a view of the model`);
  return view;
}

/**
 * The view's name as title and the canvas's as subtitle. An only view with its default name takes
 * the canvas's name.
 */
export function getViewTitle(model: Model, viewId: string): ViewTitle {
  const name = getViewDisplayName(requireView(model, viewId));
  const canvasName = model.canvas.name;
  const isUnnamed = model.views.size === 1 && name === DEFAULT_VIEW_NAME;
  if (isUnnamed || name === canvasName) return { title: canvasName };
  return { title: name, subtitle: canvasName };
}
