import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CheckRule, Finding } from '../../model/checks/finding';
import { SPACING } from '../../theme/tokens';
import { RestoringList } from '../editor/workspace/RestoringList';
import { usePanelState } from '../editor/workspace/usePanelState';
import { GroupHeading } from '../records/GroupHeading';
import type { JumpCallbacks } from '../records/useJumpToRecord';
import { AppText } from '../ui/AppText';
import { EmptyState, LoadingState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { PanelHeader } from '../ui/PanelHeader';
import { FindingCard } from './FindingCard';
import { formatFindingCounts } from './findingCounts';
import { buildFindingRows, mergeFindings, type FindingListRow } from './findingRows';
import { RULE_DESCRIPTIONS } from './ruleDescriptions';
import { useFindings, useFindingsStatus } from './useFindings';

const SEVERITY_ICONS = {
  error: { name: 'alert-circle-outline', color: 'error' },
  suggestion: { name: 'bulb-outline', color: 'mutedText' },
} as const;

interface RuleHeadingProps {
  row: Extract<FindingListRow, { kind: 'rule' }>;
  onToggle(rule: CheckRule): void;
}

function RuleHeading({ row: { rule, findingCount, isExpanded }, onToggle }: RuleHeadingProps) {
  const { title, explanation, severity } = RULE_DESCRIPTIONS[rule];
  return (
    <>
      <GroupHeading
        title={title}
        count={findingCount}
        leading={<Icon {...SEVERITY_ICONS[severity]} size={18} />}
        isExpanded={isExpanded}
        onPress={() => onToggle(rule)}
      />
      {isExpanded && (
        <AppText variant="caption" color="mutedText" style={styles.explanation}>
          {explanation}
        </AppText>
      )}
    </>
  );
}

function NoFindings() {
  if (useFindingsStatus() === 'unchecked') return <LoadingState label="Checking the model…" />;
  return (
    <EmptyState
      icon="checkmark-circle-outline"
      title="No issues found"
      detail="Lintel checks relationships, duplicates, unused items, viewpoints and nesting as you work."
    />
  );
}

export function ChecksPanel({ onClose, ...callbacks }: JumpCallbacks & { onClose(): void }) {
  const findings = useFindings();
  const [collapsedRules, setCollapsedRules] = usePanelState<CheckRule[]>('checks.collapsed', []);
  const [pinnedFindings, setPinnedFindings] = useState<Finding[]>([]);
  const pinFindings = () => setPinnedFindings(mergeFindings(pinnedFindings, findings));
  const rows = useMemo(
    () =>
      findings.length > 0
        ? buildFindingRows(findings, new Set(collapsedRules), pinnedFindings)
        : [],
    [findings, collapsedRules, pinnedFindings],
  );

  function toggleRule(rule: CheckRule): void {
    const otherRules = collapsedRules.filter((other) => other !== rule);
    setCollapsedRules(collapsedRules.includes(rule) ? otherRules : [...otherRules, rule]);
  }

  return (
    <View style={styles.panel}>
      <PanelHeader
        title="Model checks"
        detail={findings.length > 0 ? formatFindingCounts(findings) : 'In all views'}
        onClose={onClose}
      />
      <RestoringList
        stateKey="checks.offset"
        data={rows}
        windowSize={5}
        contentContainerStyle={styles.content}
        renderItem={({ item: row }) =>
          row.kind === 'rule' ? (
            <RuleHeading row={row} onToggle={toggleRule} />
          ) : (
            <FindingCard
              finding={row.finding}
              isResolved={row.isResolved}
              onFix={pinFindings}
              {...callbacks}
            />
          )
        }
        ListEmptyComponent={NoFindings}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  content: { paddingBottom: SPACING.lg },
  explanation: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
