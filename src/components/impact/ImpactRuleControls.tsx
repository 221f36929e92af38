import { StyleSheet, View } from 'react-native';

import {
  DEPENDENCY_KINDS,
  IMPACT_DIRECTIONS,
  type DependencyKind,
  type ImpactRule,
} from '../../analysis/impact/impactRule';
import { DIRECTION_LABELS, KIND_LABELS } from '../../analysis/impact/impactWording';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { SegmentedControl } from '../ui/SegmentedControl';

const DIRECTION_OPTIONS = IMPACT_DIRECTIONS.map((value) => ({
  value,
  label: DIRECTION_LABELS[value],
}));
const DEPTH_OPTIONS = [1, 2, 3, 4, undefined].map((value) => ({
  value,
  label: String(value ?? 'All'),
}));

interface ImpactRuleControlsProps {
  rule: ImpactRule;
  onChange(rule: ImpactRule): void;
}

export function DepthControl({ rule, onChange }: ImpactRuleControlsProps) {
  return (
    <View style={styles.depthRow}>
      <AppText color="mutedText">Steps</AppText>
      <SegmentedControl
        label="Steps"
        options={DEPTH_OPTIONS}
        value={rule.maxDepth}
        style={styles.depths}
        onChange={(maxDepth) => onChange({ ...rule, maxDepth })}
      />
    </View>
  );
}

export function DirectionControl({ rule, onChange }: ImpactRuleControlsProps) {
  return (
    <SegmentedControl
      label="Direction"
      options={DIRECTION_OPTIONS}
      value={rule.direction}
      style={styles.directions}
      onChange={(direction) => onChange({ ...rule, direction })}
    />
  );
}

export function KindChips({ rule, onChange }: ImpactRuleControlsProps) {
  function toggleKind(toggledKind: DependencyKind): void {
    const kinds = DEPENDENCY_KINDS.filter(
      (kind) => rule.kinds.includes(kind) !== (kind === toggledKind),
    );
    onChange({ ...rule, kinds });
  }

  return (
    <View style={styles.chips}>
      {DEPENDENCY_KINDS.map((kind) => (
        <Chip
          key={kind}
          label={KIND_LABELS[kind]}
          isChecked={rule.kinds.includes(kind)}
          onPress={() => toggleKind(kind)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  directions: { marginHorizontal: SPACING.lg },
  depthRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    marginHorizontal: SPACING.lg,
  },
  depths: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
    marginHorizontal: SPACING.lg,
  },
});
