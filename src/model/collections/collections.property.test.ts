import fc from 'fast-check';

import { updateTable } from './derivedValues';
import { PersistentMap } from './persistentMap';
import { defineTableIndex } from './tableIndex';

interface Item {
  id: string;
  tags: string[];
}
type Table = ReadonlyMap<string, Item>;

const ID_COUNT = 700;
const OPTIONS = { seed: 1, numRuns: 40 };

const getTagIndex = defineTableIndex<Item>(({ tags }) => tags);

const changeArbitrary = fc.record({
  id: fc.nat(ID_COUNT).map(String),
  tags: fc.option(fc.subarray(['a', 'b', 'c', 'd']), { nil: undefined, freq: 3 }),
});

/** Each step changes one of the tables so far, so old tables are updated too. */
const scenarioArbitrary = fc.record({
  initialSize: fc.nat(300),
  steps: fc.array(
    fc.record({
      age: fc.constantFrom(0, 0, 0, 1, 3),
      changes: fc.array(changeArbitrary, { maxLength: 150, size: 'max' }),
    }),
    { maxLength: 14, size: 'max' },
  ),
});

/** Every table of the scenario, with its source and a Map with the same changes. */
function runScenario({ initialSize, steps }) {
  const ids = Array.from({ length: initialSize }, (_, index) => String(index));
  const initial: Table = new Map(ids.map((id) => [id, { id, tags: ['a'] }]));
  // A removed id maps to undefined, and so keeps its position.
  const versions = [{ source: initial, table: initial, slots: new Map(initial) }];
  for (const { age, changes } of steps) {
    const source = versions[Math.max(0, versions.length - 1 - age)];
    getTagIndex(source.table);
    const items = new Map(changes.map(({ id, tags }) => [id, tags && { id, tags }]));
    const slots = new Map(source.slots);
    for (const [id, item] of items) if (item || slots.has(id)) slots.set(id, item);
    versions.push({ source: source.table, table: updateTable(source.table, items), slots });
  }
  return versions.map(({ source, table, slots }) => ({
    source,
    table,
    expected: new Map([...slots].filter(([, item]) => item)),
  }));
}

function assertForEachTable(assertTable: (version: ReturnType<typeof runScenario>[0]) => void) {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => runScenario(scenario).forEach(assertTable)),
    OPTIONS,
  );
}

it('looks up what a Map does', () => {
  const ids = Array.from({ length: ID_COUNT + 1 }, (_, index) => String(index));

  assertForEachTable(({ table, expected }) => {
    expect(ids.filter((id) => table.get(id) !== expected.get(id))).toEqual([]);
  });
});

it('has the size of a Map', () => {
  assertForEachTable(({ table, expected }) => expect(table.size).toBe(expected.size));
});

it.each(['keys', 'values', 'entries'])('iterates its %s in order of first insertion', (method) => {
  assertForEachTable(({ table, expected }) => {
    expect(JSON.stringify([...table[method]()])).toBe(JSON.stringify([...expected[method]()]));
  });
});

it('carries an index forward as it would be created', () => {
  const formatIndex = (table: Table) => JSON.stringify([...getTagIndex(table)].sort());

  assertForEachTable(({ table, expected }) => {
    expect(formatIndex(table)).toBe(formatIndex(expected));
  });
});

it('includes every changed value in the unshared values', () => {
  assertForEachTable(({ source, table }) => {
    const unshared = new Set(
      PersistentMap.from(table).getUnsharedValues(PersistentMap.from(source)),
    );
    const changed = [...table.values()].filter((item) => item !== source.get(item.id));

    expect(changed.filter((item) => !unshared.has(item))).toEqual([]);
  });
});

it('reads only the changed record to update an index', () => {
  const getKeys = jest.fn(({ tags }: Item) => tags);
  const getIndex = defineTableIndex(getKeys);
  const table = new Map(['1', '2', '3'].map((id) => [id, { id, tags: ['a'] }]));
  getIndex(table);
  getKeys.mockClear();

  getIndex(updateTable(table, new Map([['2', { id: '2', tags: ['b'] }]])));

  expect(getKeys.mock.calls.map(([{ id }]) => id)).toEqual(['2', '2']);
});

it('prepares in steps the index that a first use creates', () => {
  const items = Array.from({ length: 2500 }, (_, index) => ({
    id: String(index),
    tags: [String(index % 7)],
  }));
  const table = new Map(items.map((item) => [item.id, item]));

  Array.from(getTagIndex.prepareIndex(table));

  expect(getTagIndex(table)).toEqual(getTagIndex(new Map(table)));
});
