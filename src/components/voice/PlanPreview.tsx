import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import type { PlanStep, StepEdit } from '../../voice/plan';
import { AppText } from '../ui/AppText';
import { StepRow } from './StepRow';

interface PlanPreviewProps {
  steps: readonly PlanStep[];
  /** Without it the rows cannot be edited. */
  onEditStep?(key: string, edit: StepEdit): void;
}

const GROUP_TITLES = ['Check these names', 'Will delete', "Won't build", 'Will build'] as const;

function getGroupTitle({ kind }: PlanStep): (typeof GROUP_TITLES)[number] {
  if (kind === 'matchLoosely') return 'Check these names';
  if (kind === 'deleteElement' || kind === 'deleteRelationship') return 'Will delete';
  return kind === 'problem' ? "Won't build" : 'Will build';
}

/** Loose matches, deletions and problems come first, so that they are seen without scrolling. */
export function PlanPreview({ steps, onEditStep }: PlanPreviewProps) {
  return GROUP_TITLES.map((title) => {
    const groupSteps = steps.filter((step) => getGroupTitle(step) === title);
    if (groupSteps.length === 0) return null;
    return (
      <View key={title} role="list" aria-label={title}>
        <AppText variant="label" color="mutedText" style={styles.title}>
          {title}
        </AppText>
        {groupSteps.map((step, index) => {
          const { key } = step;
          const onEdit =
            onEditStep && key !== undefined ? (edit: StepEdit) => onEditStep(key, edit) : undefined;
          return <StepRow key={key ?? index} step={step} onEdit={onEdit} />;
        })}
      </View>
    );
  });
}

const styles = StyleSheet.create({ title: { marginBottom: SPACING.xs } });
