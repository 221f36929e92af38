import type { CheckRule, Finding } from '../../model/checks/finding';
import { getConceptId } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import { appendToGroup } from '../../model/queries/references';

export type FindingListRow =
  | { kind: 'rule'; key: string; rule: CheckRule; findingCount: number; isExpanded: boolean }
  | { kind: 'finding'; key: string; finding: Finding };

/** A heading per rule that has findings, followed by them unless the rule is collapsed. */
export function buildFindingRows(
  findings: readonly Finding[],
  collapsedRules: ReadonlySet<CheckRule>,
): FindingListRow[] {
  const rowsByRule = new Map<CheckRule, FindingListRow[]>();
  for (const finding of findings) {
    const key = `${finding.rule} ${finding.recordIds[0]}`;
    appendToGroup(rowsByRule, finding.rule, { kind: 'finding', key, finding });
  }
  return [...rowsByRule].flatMap(([rule, rows]): FindingListRow[] => {
    const isExpanded = !collapsedRules.has(rule);
    const findingCount = rows.length;
    const heading: FindingListRow = { kind: 'rule', key: rule, rule, findingCount, isExpanded };
    return isExpanded ? [heading, ...rows] : [heading];
  });
}

/** The record that a finding leads to. Among duplicates it is the one after the selected one. */
export function getNextTargetId(
  model: Model,
  { rule, recordIds }: Finding,
  [selectedId = '']: readonly string[],
): string | undefined {
  if (rule !== 'duplicate-element') return recordIds[0];
  const selectedIndex = recordIds.indexOf(getConceptId(model, selectedId) ?? selectedId);
  return recordIds[(selectedIndex + 1) % recordIds.length];
}
