import { StyleSheet, View } from 'react-native';

import { ElementTile } from '../../canvas/ElementTile';
import { RelationshipGlyph } from '../../canvas/RelationshipGlyph';
import { SPACING } from '../../theme/tokens';
import { describeStep } from '../../voice/describeStep';
import type { PlanStep } from '../../voice/plan';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const SYMBOL_SIZE = 30;

function StepSymbol({ step }: { step: PlanStep }) {
  switch (step.kind) {
    case 'problem':
      return <Icon name="warning-outline" color="warning" />;
    case 'arrange':
      return <Icon name="git-network-outline" color="mutedText" />;
    case 'deleteElement':
    case 'deleteRelationship':
      return <Icon name="trash-outline" color="error" />;
    case 'addRelationship':
    case 'reuseRelationship': {
      const { type, accessType } = step.relationship;
      return <RelationshipGlyph type={type} accessType={accessType} width={SYMBOL_SIZE} />;
    }
    default:
      return <ElementTile type={step.element.type} size={SYMBOL_SIZE} />;
  }
}

function getDetailColor(step: PlanStep) {
  if (step.kind === 'deleteElement' && step.relationshipCount > 0) return 'error';
  const needsAttention =
    step.kind === 'matchLoosely' ||
    (step.kind === 'addElement' && (step.isGuessed || step.similarName !== undefined)) ||
    (step.kind === 'changeType' && step.convertedCount > 0);
  return needsAttention ? 'warning' : 'mutedText';
}

function StepRow({ step }: { step: PlanStep }) {
  const { title, detail } = describeStep(step);
  const isProblem = step.kind === 'problem';
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.symbol}>
        <StepSymbol step={step} />
      </View>
      <View style={[styles.texts, !isProblem && styles.inlineTexts]}>
        <AppText variant="emphasis" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color={getDetailColor(step)}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

function StepList({ title, steps }: { title: string; steps: readonly PlanStep[] }) {
  if (steps.length === 0) return null;
  return (
    <View role="list" aria-label={title} style={styles.list}>
      <AppText variant="label" color="mutedText">
        {title}
      </AppText>
      {steps.map((step, index) => (
        <StepRow key={index} step={step} />
      ))}
    </View>
  );
}

const GROUP_TITLES = ['Check these names', 'Will delete', "Won't build", 'Will build'] as const;

function getGroupTitle({ kind }: PlanStep): (typeof GROUP_TITLES)[number] {
  if (kind === 'matchLoosely') return 'Check these names';
  if (kind === 'deleteElement' || kind === 'deleteRelationship') return 'Will delete';
  return kind === 'problem' ? "Won't build" : 'Will build';
}

/** Loose matches, deletions and problems come first, so that they are seen without scrolling. */
export function PlanPreview({ steps }: { steps: readonly PlanStep[] }) {
  return GROUP_TITLES.map((title) => (
    <StepList
      key={title}
      title={title}
      steps={steps.filter((step) => getGroupTitle(step) === title)}
    />
  ));
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 2 },
  symbol: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
  inlineTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
  },
  title: { flexShrink: 1 },
});
