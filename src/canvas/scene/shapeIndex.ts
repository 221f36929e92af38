import type { BBox } from 'rbush';

import type { HeatMap } from '../../analysis/heatMaps/heatMap';
import { BoxGrid } from '../../geometry/boxGrid';
import { areBoxesTouching, toIndexBox } from '../../geometry/indexBox';
import type { LabelPlacement } from '../../layout/labels/labelCandidates';
import type { Model, ViewConnection, ViewNode } from '../../model/records';
import { createConnectionShape, orderByDependency } from './connectionShape';
import { createConnectionBox, createNodeBox, createRoutedBox, type ItemBox } from './itemBoxes';
import { createNodeShape } from './nodeShape';
import { getExtent, isDrawn, type NodeShape, type Shape } from './shapes';

/** The inputs of a shape, which are read when it is first used. */
interface ShapeInputs {
  model: Model;
  heatMap: HeatMap | undefined;
  getSharedFontSize(shape: NodeShape): number | undefined;
  getLabelPlacement(connectionId: string): LabelPlacement;
}

/** The items of a view by id and by position. A shape is built when it is first asked for. */
export class ShapeIndex {
  private readonly items = new Map<string, ItemBox>();
  private readonly grid = new BoxGrid<ItemBox>();
  /** Contains the box of every item. It does not shrink when one is removed. */
  readonly outerBox: BBox = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  /** The connections that do not join two different nodes, and are built at once. */
  readonly routedIds = new Set<string>();

  constructor(private readonly inputs: ShapeInputs) {}

  get size(): number {
    return this.items.size;
  }

  readonly has = (id: string): boolean => this.items.has(id);

  readonly get = (id: string | undefined): Shape | undefined => {
    const item = this.getItem(id);
    return item && this.getShape(item);
  };

  getBuiltShape(id: string): Shape | undefined {
    return this.items.get(id)?.shape;
  }

  listIds(): string[] {
    return [...this.items.keys()];
  }

  addItems(nodes: readonly ViewNode[], connections: readonly ViewConnection[]): void {
    const { model } = this.inputs;
    const routedConnections: ViewConnection[] = [];
    nodes.forEach((node) => this.addItem(createNodeBox(node)));
    connections.forEach((connection) => {
      const source = this.getItem(connection.sourceId)?.record;
      const target = this.getItem(connection.targetId)?.record;
      if (source && target && source !== target && 'width' in source && 'width' in target)
        this.addItem(createConnectionBox(model, connection, source, target));
      else routedConnections.push(connection);
    });
    for (const connection of orderByDependency(routedConnections)) {
      const shape = this.buildConnectionShape(connection);
      if (!shape) continue;
      this.addItem(createRoutedBox(connection, shape));
      this.routedIds.add(connection.id);
    }
  }

  removeItem(id: string): void {
    const item = this.items.get(id);
    if (item) this.grid.remove(item);
    this.items.delete(id);
    this.routedIds.delete(id);
  }

  /** `shape` must differ from the item's current one only in the position or size of its label. */
  replaceShape(shape: Shape): void {
    const item = this.items.get(shape.id);
    if (!item) throw new RangeError(`shape.id ${shape.id} is not in the index`);
    item.shape = shape;
    item.extent = undefined;
  }

  /** A superset of the items at `box`, for which no shape is built. */
  findItems(box: BBox): readonly ItemBox[] {
    return this.grid.search(box);
  }

  /** The drawn shapes of `items` whose extent touches `box`. */
  findShapes(box: BBox, items = this.findItems(box)): Shape[] {
    const shapes: Shape[] = [];
    items.forEach((item) => {
      const shape = item.shape ?? this.getShape(item);
      if (!shape) return;
      item.extent ??= toIndexBox(getExtent(shape));
      if (areBoxesTouching(item.extent, box) && isDrawn(shape)) shapes.push(shape);
    });
    return shapes;
  }

  private getItem(id: string | undefined): ItemBox | undefined {
    return id === undefined ? undefined : this.items.get(id);
  }

  private addItem(item: ItemBox): void {
    this.items.set(item.id, item);
    this.grid.insert(item);
    const { outerBox } = this;
    if (item.minX < outerBox.minX) outerBox.minX = item.minX;
    if (item.minY < outerBox.minY) outerBox.minY = item.minY;
    if (item.maxX > outerBox.maxX) outerBox.maxX = item.maxX;
    if (item.maxY > outerBox.maxY) outerBox.maxY = item.maxY;
  }

  private getShape(item: ItemBox): Shape | undefined {
    const { record } = item;
    item.shape ??=
      'width' in record ? this.buildNodeShape(record) : this.buildConnectionShape(record);
    return item.shape;
  }

  private buildNodeShape(node: ViewNode): Shape {
    const shape = createNodeShape(this.inputs.model, node, this.inputs.heatMap);
    shape.sharedFontSize = this.inputs.getSharedFontSize(shape);
    return shape;
  }

  private buildConnectionShape(connection: ViewConnection): Shape | undefined {
    const { model, heatMap } = this.inputs;
    const shape = createConnectionShape(model, connection, heatMap, this.get);
    if (shape?.label) shape.labelPlacement = this.inputs.getLabelPlacement(shape.id);
    return shape;
  }
}
