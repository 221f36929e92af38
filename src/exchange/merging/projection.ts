import { strToU8 } from 'fflate';

import type { LayoutTask } from '../../layout/layoutTask';
import type { IdMap } from '../../model/ids';
import { createWorkingModel, putRecord } from '../../model/merge/workingModel';
import { TABLE_NAMES, type Model, type ViewConnection, type ViewNode } from '../../model/records';
import { chooseVersion } from '../archi/write/chooseVersion';
import { EXPORT_FORMATS } from '../exportFormats';
import { importModel, type ImportOptions } from '../importModel';
import { createExcerpt, planExcerpts } from './excerpt';
import { matchIds } from './matchIds';

/** An exchange export spells out the label of an expression or a view link, which is no text of the item's own. */
function adoptDerivedLabels<Item extends ViewNode | ViewConnection>(
  projected: IdMap<Item>,
  original: IdMap<Item>,
  incoming: IdMap<Item>,
): IdMap<Item> {
  const items = new Map(projected);
  projected.forEach((item, id) => {
    if (item.label !== '' && original.get(id)?.label === '')
      items.set(id, { ...item, label: incoming.get(id)?.label ?? '' });
  });
  return items;
}

/** `model` after an export in the format of `theirs` and an import, with its own ids. */
function convertModel(model: Model, theirs: Model, options: ImportOptions): Model {
  const content = EXPORT_FORMATS[theirs.canvas.originalFormat ?? 'exchange'].exportModel(model);
  const result = importModel(typeof content === 'string' ? strToU8(content) : content, options);
  if (result.code === 'refused') return model;
  const projection = matchIds(result.model, [model]);
  return {
    ...projection,
    nodes: adoptDerivedLabels(projection.nodes, model.nodes, theirs.nodes),
    connections: adoptDerivedLabels(projection.connections, model.connections, theirs.connections),
  };
}

/** Archi's file version depends on every node, so an excerpt could get another than the whole model. */
function pinArchiVersion(model: Model): Model {
  const { archi } = model.canvas;
  if (!archi?.settings?.version) return model;
  const settings = { ...archi.settings, version: chooseVersion(model) };
  return { ...model, canvas: { ...model.canvas, archi: { ...archi, settings } } };
}

/**
 * `model` as it would come out of a file in the format of `theirs`. Only the records that differ in
 * `theirs` are converted, since the others are no change. The task pauses between excerpts.
 */
export function* projectModel(
  model: Model,
  theirs: Model,
  options: ImportOptions,
): LayoutTask<Model> {
  const source = pinArchiVersion(model);
  const projection = createWorkingModel(model);
  const droppedIds = new Set<string>();
  const excerpts = planExcerpts(model, theirs);
  for (const [index, ids] of excerpts.entries()) {
    yield index / excerpts.length;
    const excerpt = createExcerpt(source, ids);
    const converted = convertModel(excerpt, theirs, options);
    projection.canvas = converted.canvas;
    for (const table of TABLE_NAMES) {
      converted[table].forEach((record) => putRecord(projection, table, record));
      for (const id of excerpt[table].keys()) if (!converted[table].has(id)) droppedIds.add(id);
    }
  }
  for (const table of TABLE_NAMES) for (const id of droppedIds) projection[table].delete(id);
  return projection;
}
