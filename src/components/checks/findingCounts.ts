import type { Finding } from '../../model/checks/finding';
import { formatCount } from '../../model/wording/wording';
import { RULE_DESCRIPTIONS } from './ruleDescriptions';

export function countErrors(findings: readonly Finding[]): number {
  return findings.filter(({ rule }) => RULE_DESCRIPTIONS[rule].severity === 'error').length;
}

/** "1 error · 2 suggestions", "No errors · 41 suggestions", "No issues". */
export function formatFindingCounts(findings: readonly Finding[]): string {
  if (findings.length === 0) return 'No issues';
  const errorCount = countErrors(findings);
  const suggestionCount = findings.length - errorCount;
  const errorText = errorCount > 0 ? formatCount(errorCount, 'error') : 'No errors';
  return suggestionCount > 0
    ? `${errorText} · ${formatCount(suggestionCount, 'suggestion')}`
    : errorText;
}
