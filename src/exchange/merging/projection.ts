import { strToU8 } from 'fflate';

import type { IdMap } from '../../model/ids';
import type { Model, ViewConnection, ViewNode } from '../../model/records';
import { chooseVersion } from '../archi/write/chooseVersion';
import { EXPORT_FORMATS } from '../exportFormats';
import { importModel, type ImportOptions } from '../importModel';
import { matchIds } from './matchIds';

/** An exchange export spells out the label of an expression or a view link, which is no text of the item's own. */
function adoptDerivedLabels<Item extends ViewNode | ViewConnection>(
  projected: IdMap<Item>,
  original: IdMap<Item>,
  incoming: IdMap<Item>,
): IdMap<Item> {
  const items = new Map(projected);
  projected.forEach((item, id) => {
    const { label, style } = original.get(id) ?? {};
    // An expression can refer to records that the excerpt lacks, and then gives no text.
    if (
      label === '' &&
      (item.label !== '' || (style?.labelExpression && !item.style?.labelExpression))
    )
      items.set(id, { ...item, label: incoming.get(id)?.label ?? '' });
  });
  return items;
}

/** `model` after an export in the format of `theirs` and an import, with its own ids. */
export function projectModel(model: Model, theirs: Model, options: ImportOptions): Model {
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
export function pinArchiVersion(model: Model): Model {
  const { archi } = model.canvas;
  if (!archi?.settings?.version) return model;
  const settings = { ...archi.settings, version: chooseVersion(model) };
  return { ...model, canvas: { ...model.canvas, archi: { ...archi, settings } } };
}
