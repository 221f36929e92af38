import { buildModel } from '../../../test/support/modelBuilder';
import type { CheckRule, Finding } from '../../model/checks/finding';
import { buildFindingRows, getNextTargetId } from './findingRows';

const model = buildModel({ elements: { A: 'Node', B: 'Node' } });
const duplicate: Finding = { rule: 'duplicate-element', recordIds: ['A', 'B'], message: 'Twice' };
const findings: Finding[] = [
  duplicate,
  { rule: 'unused-element', recordIds: ['C'], message: 'C is unused' },
  { rule: 'unused-element', recordIds: ['D'], message: 'D is unused' },
];

function getRowTexts(collapsedRules: CheckRule[]): string[] {
  return buildFindingRows(findings, new Set(collapsedRules)).map((row) =>
    row.kind === 'rule' ? `${row.rule} (${row.findingCount})` : row.finding.message,
  );
}

it('groups findings under a heading per rule', () => {
  expect(getRowTexts([])).toEqual([
    'duplicate-element (1)',
    'Twice',
    'unused-element (2)',
    'C is unused',
    'D is unused',
  ]);
});

it('keeps only the heading of a collapsed rule', () => {
  expect(getRowTexts(['unused-element']).at(-1)).toBe('unused-element (2)');
});

it.each([
  [[], 'A'],
  [['A-node'], 'B'],
  [['B-node'], 'A'],
])('leads from the selection %j to the duplicate %s', (selectedIds, expected) => {
  expect(getNextTargetId(model, duplicate, selectedIds)).toBe(expected);
});

it('keeps the row of a pinned finding that is resolved', () => {
  const rows = buildFindingRows(findings.slice(2), new Set(), findings.slice(1));

  expect(rows).toMatchObject([
    { kind: 'rule', findingCount: 1 },
    { key: 'unused-element C', isResolved: true },
    { key: 'unused-element D', isResolved: false },
  ]);
});
