import { expect } from 'expect';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { importModel } from '../../src/exchange/importModel';
import { runChecks } from '../../src/model/checks/runChecks';
import { planDeletion } from '../../src/model/editing/deletion';
import { planElementMerge } from '../../src/model/editing/elementMerge';
import { getConvertedIds, planTypeChange } from '../../src/model/editing/typeChange';
import { findDanglingReferences } from '../../src/model/queries/integrity';
import { getFirstView, getRelationshipConnections } from '../../src/model/queries/queries';
import { getConfirmation } from '../../src/model/wording/confirmation';
import { getAppearances } from '../../src/model/wording/recordSummary';
import { applyOrThrow } from '../support/modelBuilder';

function readModel(fileName: string) {
  const result = importModel(readFileSync(path.join(process.env.REFERENCE_DIRECTORY, fileName)));
  if (result.code === 'refused') throw new Error(`${fileName} was refused: ${result.refusal.code}`);
  return result.model;
}

function getFindings(model, ...rules: string[]) {
  return runChecks(model).filter(({ rule }) => rules.includes(rule));
}

function countErrors(model): number {
  return getFindings(model, 'invalid-relationship', 'mixed-junction').length;
}

const archiMetal = readModel('models/v2-archi-archimetal.xml');
const archiSurance = readModel('models/archi-archisurance.xml');

test('a plateau that aggregates a junction is no error', () => {
  expect(countErrors(readModel('cases/plateau-aggregates-junction-false-finding.xml'))).toBe(0);
});

test('no type change in ArchiMetal adds an error or changes a relationship unannounced', () => {
  const viewId = getFirstView(archiMetal).id;
  const errorCount = countErrors(archiMetal);
  const elements = [...archiMetal.elements.values()].filter(
    ({ type }) => type === 'BusinessProcess',
  );
  for (const { id } of elements) {
    for (const type of ['BusinessObject', 'OrJunction'] as const) {
      const operation = planTypeChange(archiMetal, viewId, id, type);
      const result = applyOrThrow(archiMetal, operation.commands);
      const changedIds = [...archiMetal.relationships.values()]
        .filter((before) => result.relationships.get(before.id)?.type !== before.type)
        .map((before) => before.id);

      expect(countErrors(result)).toBeLessThanOrEqual(errorCount);
      expect(getConvertedIds(operation).sort()).toEqual(changedIds.sort());
    }
  }
});

test("merging ArchiMetal's duplicates keeps every node and leaves no dangling reference", () => {
  const viewId = getFirstView(archiMetal).id;
  const findings = getFindings(archiMetal, 'duplicate-element');
  const result = findings.reduce(
    (model, { recordIds: [id, ...duplicateIds] }) =>
      applyOrThrow(model, planElementMerge(model, viewId, id, duplicateIds).commands),
    archiMetal,
  );

  expect(findings.length).toBeGreaterThan(0);
  expect(getFindings(result, 'duplicate-element')).toEqual([]);
  expect(result.nodes.size).toBe(archiMetal.nodes.size);
  expect(findDanglingReferences(result)).toEqual([]);
});

test('deleting a relationship that ArchiSurance shows only by nesting asks first', () => {
  const viewId = getFirstView(archiSurance).id;
  const nestedIds = [...archiSurance.relationships.keys()].filter(
    (id) =>
      getRelationshipConnections(archiSurance, id).length === 0 &&
      getAppearances(archiSurance, id).length > 0,
  );

  expect(nestedIds).toHaveLength(61);
  expect(
    nestedIds.filter(
      (id) => !getConfirmation(archiSurance, [planDeletion(archiSurance, viewId, [id])]),
    ),
  ).toEqual([]);
});
