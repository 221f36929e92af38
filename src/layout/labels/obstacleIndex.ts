import RBush, { type BBox } from 'rbush';

import { EMPTY_BOUNDS, expandBounds, getUnionBounds, type Bounds } from '../../geometry/bounds';
import { areBoxesTouching, toIndexBox } from '../../geometry/indexBox';
import type { LabeledLine } from './labelCandidates';
import {
  getNodeExtent,
  listNodeObstacles,
  listRouteObstacles,
  MARKER_LENGTH,
  type LabelObstacle,
  type ObstacleNode,
} from './labelObstacles';

/** A node or a drawn connection, with or without a label. */
export type LabelLayoutItem = ObstacleNode | LabeledLine;

interface Entry extends BBox {
  item: LabelLayoutItem;
  /** Listed on first use, because most items are near no label. */
  obstacles: LabelObstacle[] | undefined;
}

function createEntry(item: LabelLayoutItem): Entry {
  const extent =
    'route' in item
      ? expandBounds(getUnionBounds(item.route) ?? EMPTY_BOUNDS, MARKER_LENGTH)
      : getNodeExtent(item);
  const { minX, minY, maxX, maxY } = toIndexBox(extent);
  return { minX, minY, maxX, maxY, item, obstacles: undefined };
}

function getObstacles(entry: Entry): LabelObstacle[] {
  const { item } = entry;
  entry.obstacles ??=
    'route' in item ? listRouteObstacles(item.id, item.route) : listNodeObstacles(item);
  return entry.obstacles;
}

/** The obstacles that the nodes and lines of a view are to its labels. */
export class ObstacleIndex {
  private readonly entries = new Map<string, Entry>();
  private readonly tree = new RBush<Entry>();

  addItems(items: readonly LabelLayoutItem[]): void {
    const entries = items.map(createEntry);
    for (const entry of entries) this.entries.set(entry.item.id, entry);
    this.tree.load(entries);
  }

  removeItem(id: string): void {
    const entry = this.entries.get(id);
    if (entry) this.tree.remove(entry);
    this.entries.delete(id);
  }

  getItemObstacles(id: string): LabelObstacle[] {
    const entry = this.entries.get(id);
    return entry ? getObstacles(entry) : [];
  }

  findObstacles(area: Bounds): LabelObstacle[] {
    const box = toIndexBox(area);
    return this.tree
      .search(box)
      .flatMap(getObstacles)
      .filter((obstacle) => areBoxesTouching(obstacle, box));
  }
}
