import type { IdMap } from '../ids';

const CHUNK_BIT_COUNT = 7;
const CHUNK_SIZE = 1 << CHUNK_BIT_COUNT;
const CHUNK_MASK = CHUNK_SIZE - 1;
/** Above this size, `recentSlots` is merged into a copy of `baseSlots`. */
const MAX_RECENT_SLOT_COUNT = 256;

/** The new value per key. Undefined removes the key. */
export type MapChanges<Value> = ReadonlyMap<string, Value | undefined>;

type Chunk<Value> = readonly (Value | undefined)[];

/** The result of `PersistentMap.from` per plain map, which must not be mutated after that call. */
const copiesByMap = new WeakMap<object, unknown>();

/**
 * An immutable map whose updates share all unchanged storage. Each key has a slot, which is an index
 * into the values. The values are stored in chunks, and an update copies only the chunks it changes.
 *
 * Iteration is in slot order. That is insertion order, except that a removed key keeps its slot, so
 * a record that Undo restores returns to its position.
 */
export class PersistentMap<Value extends object> implements IdMap<Value> {
  private constructor(
    private readonly baseSlots: IdMap<number>,
    /** The slots after `baseSlots`. They are kept apart so that adding a key copies only these. */
    private readonly recentSlots: IdMap<number>,
    private readonly chunks: readonly Chunk<Value>[],
    readonly size: number,
  ) {}

  static from<Value extends object>(map: ReadonlyMap<string, Value>): PersistentMap<Value> {
    if (map instanceof PersistentMap) return map as PersistentMap<Value>;
    const cached = copiesByMap.get(map);
    if (cached) return cached as PersistentMap<Value>;
    const slots = new Map<string, number>();
    for (const key of map.keys()) slots.set(key, slots.size);
    const chunks = splitIntoChunks(Array.from(map.values()));
    const copy = new PersistentMap(slots, new Map(), chunks, map.size);
    copiesByMap.set(map, copy);
    return copy;
  }

  get(key: string | undefined): Value | undefined {
    const slot = this.baseSlots.get(key) ?? this.recentSlots.get(key);
    return slot === undefined
      ? undefined
      : this.chunks[slot >> CHUNK_BIT_COUNT]?.[slot & CHUNK_MASK];
  }

  has(key: string | undefined): boolean {
    return this.get(key) !== undefined;
  }

  /** Slots ascend in iteration order. Undefined for a key that the map has never had. */
  getSlot(key: string): number | undefined {
    return this.baseSlots.get(key) ?? this.recentSlots.get(key);
  }

  update(changes: MapChanges<Value>): PersistentMap<Value> {
    const { baseSlots, recentSlots } = this.allocateSlots(changes);
    const chunks = this.chunks.slice();
    const copiedChunks = new Map<number, (Value | undefined)[]>();
    let { size } = this;
    changes.forEach((value, key) => {
      const slot = baseSlots.get(key) ?? recentSlots.get(key);
      if (slot === undefined) return;
      const chunkIndex = slot >> CHUNK_BIT_COUNT;
      let chunk = copiedChunks.get(chunkIndex);
      if (!chunk) {
        chunk = chunks[chunkIndex]?.slice() ?? [];
        copiedChunks.set(chunkIndex, chunk);
        chunks[chunkIndex] = chunk;
      }
      size += (value ? 1 : 0) - (chunk[slot & CHUNK_MASK] ? 1 : 0);
      chunk[slot & CHUNK_MASK] = value;
    });
    return new PersistentMap(baseSlots, recentSlots, chunks, size);
  }

  /** The same entries with `keys` first, in that order. An absent key among them keeps a slot. */
  reorderKeys(keys: readonly string[]): PersistentMap<Value> {
    const orderedKeys = [...new Set([...keys, ...this.getKeysBySlot()])];
    const slots = new Map(orderedKeys.map((key, slot) => [key, slot]));
    const chunks = splitIntoChunks(orderedKeys.map((key) => this.get(key)));
    return new PersistentMap(slots, new Map(), chunks, this.size);
  }

  /** The values from the lowest slot among `keys` to the last slot. */
  getValuesFromFirstOf(keys: readonly string[]): Value[] {
    const slotCount = this.baseSlots.size + this.recentSlots.size;
    const slot = keys.reduce((min, key) => Math.min(min, this.getSlot(key) ?? min), slotCount);
    return joinChunks(this.chunks.slice(slot >> CHUNK_BIT_COUNT))
      .slice(slot & CHUNK_MASK)
      .filter(isPresent);
  }

  /** The values of the chunks that `other` does not share. They include every value that differs. */
  getUnsharedValues(other: PersistentMap<Value>): Value[] {
    const chunks = this.chunks.filter((chunk, index) => chunk !== other.chunks[index]);
    return joinChunks(chunks).filter(isPresent);
  }

  values(): MapIterator<Value> {
    const values = joinChunks(this.chunks);
    return (values.length === this.size ? (values as Value[]) : values.filter(isPresent)).values();
  }

  keys(): MapIterator<string> {
    const keys = this.getKeysBySlot();
    if (keys.length === this.size) return keys.values();
    const values = joinChunks(this.chunks);
    return keys.filter((_, slot) => values[slot]).values();
  }

  entries(): MapIterator<[string, Value]> {
    const entries: [string, Value][] = [];
    this.forEach((value, key) => entries.push([key, value]));
    return entries.values();
  }

  [Symbol.iterator](): MapIterator<[string, Value]> {
    return this.entries();
  }

  forEach(visit: (value: Value, key: string, map: this) => void): void {
    const values = joinChunks(this.chunks);
    this.getKeysBySlot().forEach((key, slot) => {
      const value = values[slot];
      if (value) visit(value, key, this);
    });
  }

  /** Without this, `JSON.stringify` would write the chunks and omit the keys. */
  toJSON(): [string, Value][] {
    return [...this.entries()];
  }

  /** Includes the removed keys. */
  getKeysBySlot(): string[] {
    return Array.from(this.baseSlots.keys()).concat(Array.from(this.recentSlots.keys()));
  }

  /** `baseSlots` and `recentSlots`, with a new slot for each key of `changes` that has none. */
  private allocateSlots(changes: MapChanges<Value>) {
    const { baseSlots, recentSlots } = this;
    const newKeys: string[] = [];
    changes.forEach((value, key) => {
      if (value && this.getSlot(key) === undefined) newKeys.push(key);
    });
    if (newKeys.length === 0) return { baseSlots, recentSlots };

    const slotCount = baseSlots.size + recentSlots.size;
    const slots = new Map(recentSlots);
    newKeys.forEach((key, index) => slots.set(key, slotCount + index));
    if (slots.size <= MAX_RECENT_SLOT_COUNT) return { baseSlots, recentSlots: slots };
    const mergedSlots = new Map(baseSlots);
    slots.forEach((slot, key) => mergedSlots.set(key, slot));
    return { baseSlots: mergedSlots, recentSlots: new Map<string, number>() };
  }
}

function isPresent<Value>(value: Value | undefined): value is Value {
  return value !== undefined;
}

function splitIntoChunks<Value>(values: Chunk<Value>): Chunk<Value>[] {
  const chunks = [];
  for (let slot = 0; slot < values.length; slot += CHUNK_SIZE)
    chunks.push(values.slice(slot, slot + CHUNK_SIZE));
  return chunks;
}

/** `concat` copies whole chunks, and is many times faster than `flat`. */
function joinChunks<Value>(chunks: readonly Chunk<Value>[]): (Value | undefined)[] {
  return ([] as (Value | undefined)[]).concat(...chunks);
}
