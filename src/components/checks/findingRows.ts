import type { CheckRule, Finding } from '../../model/checks/finding';
import { getConceptId } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import { appendToGroup } from '../../model/queries/references';

export type FindingListRow =
  | { kind: 'rule'; key: string; rule: CheckRule; findingCount: number; isExpanded: boolean }
  | { kind: 'finding'; key: string; finding: Finding; isResolved: boolean };

function getFindingKey({ rule, recordIds }: Finding): string {
  return `${rule} ${recordIds[0]}`;
}

/**
 * A heading per rule that has findings, followed by them unless the rule is collapsed. Each of
 * `pinnedFindings` keeps its row once it is resolved, so that no other fix moves under the finger.
 */
export function buildFindingRows(
  findings: readonly Finding[],
  collapsedRules: ReadonlySet<CheckRule>,
  pinnedFindings: readonly Finding[] = [],
): FindingListRow[] {
  const openKeys = new Set(findings.map(getFindingKey));
  const findingsByRule = new Map<CheckRule, Finding[]>();
  for (const finding of mergeFindings(pinnedFindings, findings))
    appendToGroup(findingsByRule, finding.rule, finding);
  return [...findingsByRule].flatMap(([rule, ruleFindings]): FindingListRow[] => {
    const rows = ruleFindings.map((finding) => {
      const key = getFindingKey(finding);
      return { kind: 'finding' as const, key, finding, isResolved: !openKeys.has(key) };
    });
    const isExpanded = !collapsedRules.has(rule);
    const findingCount = rows.filter(({ isResolved }) => !isResolved).length;
    const heading: FindingListRow = { kind: 'rule', key: rule, rule, findingCount, isExpanded };
    return isExpanded ? [heading, ...rows] : [heading];
  });
}

/** `earlier` in its order, updated from `later`, and then the rest of `later`. */
export function mergeFindings(earlier: readonly Finding[], later: readonly Finding[]): Finding[] {
  const entries = [...earlier, ...later].map(
    (finding) => [getFindingKey(finding), finding] as const,
  );
  return [...new Map(entries).values()];
}

/** The record that a finding leads to. Among duplicates it is the one after the selected one. */
export function getNextTargetId(
  model: Model,
  { rule, recordIds }: Finding,
  [selectedId]: readonly string[],
): string | undefined {
  if (rule !== 'duplicate-element' || selectedId === undefined) return recordIds[0];
  const selectedIndex = recordIds.indexOf(getConceptId(model, selectedId) ?? selectedId);
  return recordIds[(selectedIndex + 1) % recordIds.length];
}
