import type { BBox } from 'rbush';

import type { Bounds } from '../../geometry/bounds';
import { getMaxLabelSide } from '../../layout/labels/labelSizes';
import { ICON_NAME_SIZE, isIconSize } from '../../model/appearance/iconSize';
import { getConnectionLabel } from '../../model/appearance/labels/itemLabels';
import type { Model, ViewConnection, ViewNode } from '../../model/records';
import { EXTENT_MARGIN, type Shape } from './shapes';

/** Covers the gap between a label and its line, and the spacing that other labels keep. */
const LABEL_MARGIN = 14;

/** An item of a view. Its box contains the extent of its shape, wherever its label is placed. */
export interface ItemBox extends BBox {
  id: string;
  record: ViewNode | ViewConnection;
  /** Built on first use. */
  shape: Shape | undefined;
  /** The extent of `shape`, computed on first use. */
  extent: BBox | undefined;
}

function createItemBox(
  record: ItemBox['record'],
  left: number,
  top: number,
  right: number,
  bottom: number,
  margin: number,
): ItemBox {
  return {
    minX: left - margin,
    minY: top - margin,
    maxX: right + margin,
    maxY: bottom + margin,
    id: record.id,
    record,
    shape: undefined,
    extent: undefined,
  };
}

function getConnectionMargin(label: string, style: ViewConnection['style']): number {
  return label ? EXTENT_MARGIN + LABEL_MARGIN + getMaxLabelSide({ label, style }) : EXTENT_MARGIN;
}

export function createNodeBox(node: ViewNode): ItemBox {
  const { x, y, width, height } = node;
  const isIcon = isIconSize(node);
  const margin = isIcon ? EXTENT_MARGIN + ICON_NAME_SIZE.width / 2 : EXTENT_MARGIN;
  const box = createItemBox(node, x, y, x + width, y + height, margin);
  // Only an icon has a label outside its bounds.
  if (!isIcon) box.extent = box;
  return box;
}

/** A route between two different nodes stays within the bounds around both nodes and its joints. */
export function createConnectionBox(
  model: Model,
  connection: ViewConnection,
  source: Bounds,
  target: Bounds,
): ItemBox {
  const left = Math.min(source.x, target.x);
  const top = Math.min(source.y, target.y);
  const right = Math.max(source.x + source.width, target.x + target.width);
  const bottom = Math.max(source.y + source.height, target.y + target.height);
  const margin = getConnectionMargin(getConnectionLabel(model, connection), connection.style);
  const box = createItemBox(connection, left, top, right, bottom, margin);
  connection.joints.forEach(({ x, y }) => {
    box.minX = Math.min(box.minX, x - margin);
    box.minY = Math.min(box.minY, y - margin);
    box.maxX = Math.max(box.maxX, x + margin);
    box.maxY = Math.max(box.maxY, y + margin);
  });
  return box;
}

/** For a connection that does not join two different nodes, and so needs its built `shape`. */
export function createRoutedBox(connection: ViewConnection, shape: Shape): ItemBox {
  const { x, y, width, height } = shape.bounds;
  const margin = getConnectionMargin(shape.label, shape.style);
  return { ...createItemBox(connection, x, y, x + width, y + height, margin), shape };
}
