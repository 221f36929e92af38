import CRC32 from 'crc-32';

import { getViewConnections, getViewNodes } from '../../model/queries/queries';
import { findReferrers } from '../../model/queries/references';
import type { Model, View } from '../../model/records';

function computeChecksum(model: Model, view: View): number {
  const items = [
    ...getViewNodes(model, view.id).map(({ id, x, y, width, height, label, style }) =>
      JSON.stringify([id, x, y, width, height, label, style]),
    ),
    ...getViewConnections(model, view.id).map(({ id, joints, label, style }) =>
      JSON.stringify([id, joints.map(({ x, y }) => [x, y]), label, style]),
    ),
  ];
  const { name, description, viewpoint, properties, folderId } = view;
  return CRC32.str(
    JSON.stringify([name, description, viewpoint, properties, folderId, items.sort()]),
  );
}

/** Marks the views that import laid out for a file that had none. */
export function markViewsAsGenerated(model: Model): Model {
  const views = [...model.views.values()].map((view) => {
    const archi = { generatedChecksum: computeChecksum(model, view) };
    return [view.id, { ...view, archi }] as const;
  });
  return { ...model, views: new Map(views) };
}

/** Such a view is not the author's, so it is exported only once the user has worked on it. */
export function isUntouchedGeneratedView(model: Model, view: View): boolean {
  const checksum = view.archi?.generatedChecksum;
  if (checksum === undefined) return false;
  const isLinked = [
    ...findReferrers(model.nodes, view.id),
    ...findReferrers(model.connections, view.id),
  ].some(({ referencedViewId }) => referencedViewId === view.id);
  return !isLinked && checksum === computeChecksum(model, view);
}
