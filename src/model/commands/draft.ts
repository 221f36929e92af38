import isEqual from 'fast-deep-equal';

import { updateTable } from '../collections/derivedValues';
import { PersistentMap } from '../collections/persistentMap';
import { createDiff, type OrderChange, type RecordChange, type RecordDiff } from '../history/diff';
import type { Tier } from '../limits';
import {
  getTable,
  mapTables,
  TABLE_NAMES,
  type Canvas,
  type Image,
  type Model,
  type ModelRecord,
  type RecordsByTable,
  type TableName,
} from '../records';
import { appendToGroup, findReferrers, getReferenceIds } from '../queries/references';

/** Pending changes on top of an immutable table. Its cost follows the changes, not the table size. */
export class DraftTable<Item extends ModelRecord> {
  /** A removed record maps to undefined. */
  private readonly pendingRecords = new Map<string, Item | undefined>();
  private readonly pendingReferrerIds = new Map<string, string[]>();
  size: number;
  /** The ids in the order that the table is to have. Without it, new records come last. */
  order?: readonly string[];

  constructor(private readonly base: ReadonlyMap<string, Item>) {
    this.size = base.size;
  }

  get(id: string): Item | undefined {
    return this.pendingRecords.has(id) ? this.pendingRecords.get(id) : this.base.get(id);
  }

  getAll(): Item[] {
    const ids = new Set([...this.base.keys(), ...this.pendingRecords.keys()]);
    return [...ids].flatMap((id) => this.get(id) ?? []);
  }

  /** The base table with the pending changes. */
  toTable(): ReadonlyMap<string, Item> {
    return updateTable(this.base, this.pendingRecords);
  }

  putRecord(record: Item): void {
    if (!this.get(record.id)) this.size += 1;
    this.pendingRecords.set(record.id, record);
    for (const id of getReferenceIds(record)) appendToGroup(this.pendingReferrerIds, id, record.id);
  }

  removeRecord(id: string): void {
    if (this.get(id)) this.size -= 1;
    this.pendingRecords.set(id, undefined);
  }

  /** An upper bound for the length of `findReferrers(id)`, in constant time. */
  estimateReferrerCount(id: string): number {
    return findReferrers(this.base, id).length + (this.pendingReferrerIds.get(id)?.length ?? 0);
  }

  findReferrers(id: string): Item[] {
    const referrers = findReferrers(this.base, id).filter(
      (record) => !this.pendingRecords.has(record.id),
    );
    for (const referrerId of new Set(this.pendingReferrerIds.get(id))) {
      const record = this.pendingRecords.get(referrerId);
      if (record && getReferenceIds(record).includes(id)) referrers.push(record);
    }
    return referrers;
  }

  /** Queries an index of the base table, and tests the pending records with `isMatch`. */
  findIndexed(
    queryIndex: (base: ReadonlyMap<string, Item>) => readonly Item[],
    isMatch: (record: Item) => boolean,
  ): Item[] {
    const matches = queryIndex(this.base).filter(({ id }) => !this.pendingRecords.has(id));
    for (const record of this.pendingRecords.values()) {
      if (record && isMatch(record)) matches.push(record);
    }
    return matches;
  }

  getChanges(): RecordChange<Item>[] {
    return [...this.pendingRecords]
      .map(([id, after]) => ({ id, before: this.base.get(id), after }))
      .filter(({ before, after }) => !isEqual(before, after));
  }

  /** Undefined when the changes alone result in `order`. */
  getOrderChange(): OrderChange | undefined {
    if (!this.order) return undefined;
    const table = PersistentMap.from(this.base);
    const isOrdered = isEqual([...table.update(this.pendingRecords).keys()], this.order);
    return isOrdered ? undefined : { before: table.getKeysBySlot(), after: this.order };
  }
}

type DraftTables = { readonly [Table in TableName]: DraftTable<RecordsByTable[Table]> };

/** The model as the commands of one batch see and change it. */
export interface Draft extends DraftTables {
  canvas: Canvas;
  images: Model['images'];
  readonly tier: Tier;
  /** The highest zIndex per view, computed on first use. */
  readonly topZIndexes: Map<string, number>;
}

/** What a query accepts when command handlers and operations both call it. */
export type ModelOrDraft = Model | Draft;

/** The records of a model's or a draft's table that refer to `id`. */
export function findTableReferrers<Item extends ModelRecord>(
  table: DraftTable<Item> | ReadonlyMap<string, Item>,
  id: string,
): readonly Item[] {
  return table instanceof DraftTable ? table.findReferrers(id) : findReferrers(table, id);
}

/** The records that refer to both ids. It reads those of the id with fewer, as the other can be a hub. */
export function findCommonReferrers<Item extends ModelRecord>(
  table: DraftTable<Item> | ReadonlyMap<string, Item>,
  firstId: string,
  secondId: string,
): Item[] {
  const estimateCount = (id: string) =>
    table instanceof DraftTable ? table.estimateReferrerCount(id) : findReferrers(table, id).length;
  const [rareId, otherId] =
    estimateCount(firstId) <= estimateCount(secondId) ? [firstId, secondId] : [secondId, firstId];
  return findTableReferrers(table, rareId).filter((record) =>
    getReferenceIds(record).includes(otherId),
  );
}

export function createDraft(model: Model, tier: Tier): Draft {
  return {
    tier,
    canvas: model.canvas,
    images: model.images,
    ...mapTables<DraftTables>(
      <Table extends TableName>(table: Table) =>
        new DraftTable(getTable(model, table)) as DraftTables[Table],
    ),
    topZIndexes: new Map(),
  };
}

export function getDraftDiff(model: Model, draft: Draft): RecordDiff {
  const tables: DraftTables = draft;
  const canvas = isEqual(model.canvas, draft.canvas)
    ? undefined
    : { before: model.canvas, after: draft.canvas };
  return createDiff(
    canvas,
    (table) => tables[table].getChanges(),
    (table) => tables[table].getOrderChange(),
  );
}

export function hasRecord(draft: Draft, id: string): boolean {
  return TABLE_NAMES.some((table) => draft[table].get(id));
}

export function getViewItems<Item extends RecordsByTable['nodes' | 'connections']>(
  table: DraftTable<Item>,
  viewId: string,
): Item[] {
  return table.findReferrers(viewId).filter((item) => item.viewId === viewId);
}

/** Returns a zIndex above every node and connection of the view. */
export function allocateZIndex(draft: Draft, viewId: string): number {
  const topZIndex =
    draft.topZIndexes.get(viewId) ??
    [...getViewItems(draft.nodes, viewId), ...getViewItems(draft.connections, viewId)].reduce(
      (top, item) => Math.max(top, item.zIndex),
      -1,
    );
  draft.topZIndexes.set(viewId, topZIndex + 1);
  return topZIndex + 1;
}

/** An image's id is its path in Archi's archive, which Archi makes unique, so a known id is kept. */
export function addImages(draft: Draft, images: readonly Image[]): void {
  const newImages = images.filter(({ id }) => !draft.images.has(id));
  if (newImages.length > 0)
    draft.images = new Map([
      ...draft.images,
      ...newImages.map((image) => [image.id, image] as const),
    ]);
}
