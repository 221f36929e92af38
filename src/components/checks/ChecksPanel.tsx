import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToggledSet } from '../../hooks/useToggledSet';
import type { CheckRule } from '../../model/checks/finding';
import { formatCount } from '../../model/wording/wording';
import { SPACING } from '../../theme/tokens';
import { GroupHeading } from '../records/GroupHeading';
import type { JumpCallbacks } from '../records/useJumpToRecord';
import { AppText } from '../ui/AppText';
import { EmptyState, LoadingState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { PanelHeader } from '../ui/PanelHeader';
import { PanelFlatList } from '../ui/PanelScrolling';
import { FindingCard } from './FindingCard';
import { buildFindingRows, type FindingListRow } from './findingRows';
import { RULE_DESCRIPTIONS } from './ruleDescriptions';
import { useFindings, useFindingsStatus } from './useFindings';

const SEVERITY_ICONS = { error: 'alert-circle-outline', warning: 'warning-outline' } as const;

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
        leading={<Icon name={SEVERITY_ICONS[severity]} size={18} color={severity} />}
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
  const [collapsedRules, toggleRule] = useToggledSet<CheckRule>();
  const rows = useMemo(
    () => buildFindingRows(findings, collapsedRules),
    [findings, collapsedRules],
  );
  return (
    <View style={styles.panel}>
      <PanelHeader
        title="Model checks"
        detail={
          findings.length > 0
            ? `${formatCount(findings.length, 'issue')} in all views`
            : 'In all views'
        }
        onClose={onClose}
      />
      <PanelFlatList
        data={rows}
        windowSize={5}
        contentContainerStyle={styles.content}
        renderItem={({ item: row }) =>
          row.kind === 'rule' ? (
            <RuleHeading row={row} onToggle={toggleRule} />
          ) : (
            <FindingCard finding={row.finding} {...callbacks} />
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
