import { expect } from 'expect';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { ELEMENT_TYPES } from '../../src/notation/elementTypes';
import { getAllowedTypes } from '../../src/notation/relationshipTable';
import { getViewpointTypes, VIEWPOINT_NAMES } from '../../src/notation/viewpoints';

function readCsvRows(fileName) {
  const lines = readFileSync(path.join(process.env.REFERENCE_DIRECTORY, fileName), 'utf8')
    .trim()
    .split(/\r?\n/);
  return lines.slice(1).map((line) => line.split(','));
}

function splitNames(text) {
  return text.split(' ').filter(Boolean);
}

test('allows exactly the direct and derived relationships of all 3,600 pairs', () => {
  const rows = readCsvRows('relationship-table.csv');

  const actual = rows.map(([source, target]) => [
    source,
    target,
    [...getAllowedTypes(source, target)].sort(),
  ]);

  expect(actual).toHaveLength(3600);
  expect(actual).toEqual(
    rows.map(([source, target, direct, derived]) => [
      source,
      target,
      splitNames(`${direct} ${derived}`).sort(),
    ]),
  );
});

test('gives each of the 25 viewpoints its element types, junctions and Grouping', () => {
  const expected = readCsvRows('viewpoints.csv').map(([name, types]) => [
    name,
    new Set(
      types === 'all'
        ? ELEMENT_TYPES
        : [...splitNames(types), 'Grouping', 'AndJunction', 'OrJunction'],
    ),
  ]);

  expect(new Map(VIEWPOINT_NAMES.map((name) => [name, getViewpointTypes(name)]))).toEqual(
    new Map(expected),
  );
});
