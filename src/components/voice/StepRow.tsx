import { StyleSheet, View } from 'react-native';

import { ElementTile } from '../../canvas/ElementTile';
import { RelationshipGlyph } from '../../canvas/RelationshipGlyph';
import { useFeedback } from '../../hooks/useFeedback';
import { MAX_NAME_LENGTH } from '../../model/limits';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { describePlanStep } from '../../voice/describeStep';
import type { PlanStep, StepEdit } from '../../voice/plan';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { StepTypeButton } from './StepTypeButton';

const SYMBOL_SIZE = 30;

const ICONS: Partial<Record<PlanStep['kind'], IconName>> = {
  arrange: 'git-network-outline',
  addView: 'albums-outline',
  addNote: 'document-outline',
  setProperty: 'pricetag-outline',
  describe: 'document-text-outline',
  removeFromView: 'eye-off-outline',
};

function StepSymbol({ step }: { step: PlanStep }) {
  const icon = ICONS[step.kind];
  if (icon) return <Icon name={icon} color="mutedText" />;
  if (step.kind === 'deleteElement' || step.kind === 'deleteRelationship')
    return <Icon name="trash-outline" color="error" />;
  if ('relationship' in step) {
    const { type, accessType } = step.relationship;
    return <RelationshipGlyph type={type} accessType={accessType} width={SYMBOL_SIZE} />;
  }
  if ('element' in step) return <ElementTile type={step.element.type} size={SYMBOL_SIZE} />;
  return <Icon name="warning-outline" color="warning" />;
}

function getDetailColor(step: PlanStep) {
  if (step.isDropped) return 'mutedText';
  if (step.kind === 'deleteElement' && step.relationshipCount > 0) return 'error';
  const hasWarning =
    step.kind === 'matchLoosely' ||
    (step.kind === 'addElement' && (step.hasGuessedBoundary || step.similarName !== undefined)) ||
    (step.kind === 'describe' && step.isReplacement) ||
    (step.kind === 'changeType' && step.convertedCount > 0);
  return hasWarning ? 'warning' : 'mutedText';
}

function getEditableName(step: PlanStep): string | undefined {
  if (step.kind === 'addView') return step.name;
  return step.kind === 'addElement' || step.kind === 'renameElement'
    ? step.element.name
    : undefined;
}

/** A tap on the symbol changes the type, one on the text changes the name, and the cross drops the row. */
export function StepRow({ step, onEdit }: { step: PlanStep; onEdit?(edit: StepEdit): void }) {
  const { requestText } = useFeedback();
  const { title, detail } = describePlanStep(step);
  const { isDropped } = step;
  const editContent = isDropped ? undefined : onEdit;
  const editableName = getEditableName(step);
  const isGuess = step.kind === 'addElement' && step.guessedTypes !== undefined && !isDropped;

  async function renameStep(initialValue: string) {
    const name = await requestText({
      title: 'Change the name',
      label: 'Name',
      initialValue,
      confirmLabel: 'Rename',
      maxLength: MAX_NAME_LENGTH,
      blankError: 'Enter a name.',
    });
    if (name !== undefined) onEdit?.({ name });
  }

  const symbol = <StepSymbol step={step} />;
  const texts = (
    <>
      <AppText
        variant="emphasis"
        color={isDropped ? 'mutedText' : undefined}
        numberOfLines={3}
        style={isDropped && styles.droppedTitle}
      >
        {title}
      </AppText>
      <AppText variant="caption" color={getDetailColor(step)}>
        {isDropped ? 'Dropped' : detail}
        {isGuess && (
          <AppText variant="caption" color="warning">
            {' · guessed'}
          </AppText>
        )}
      </AppText>
    </>
  );

  return (
    <View role="listitem" style={styles.row}>
      {editContent && (step.kind === 'addElement' || step.kind === 'addRelationship') ? (
        <StepTypeButton step={step} title={title} onEdit={editContent} style={styles.symbol}>
          {symbol}
        </StepTypeButton>
      ) : (
        <View style={[styles.symbol, isDropped && styles.droppedSymbol]}>{symbol}</View>
      )}
      {editContent && editableName !== undefined ? (
        <Touchable
          aria-label={`Rename ${editableName}`}
          accessibilityHint={isGuess ? `${detail}, guessed` : detail}
          style={styles.texts}
          onPress={() => renameStep(editableName)}
        >
          {texts}
        </Touchable>
      ) : (
        <View accessible style={styles.texts}>
          {texts}
        </View>
      )}
      {onEdit && (
        <IconButton
          icon={isDropped ? 'arrow-undo-outline' : 'close-outline'}
          label={`${isDropped ? 'Restore' : 'Drop'} ${title}`}
          color={isDropped ? 'accent' : 'mutedText'}
          style={styles.dropButton}
          onPress={() => onEdit({ droppedStep: isDropped ? undefined : step })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  symbol: {
    width: MIN_TOUCH_SIZE + SPACING.xs,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  droppedSymbol: { opacity: 0.4 },
  texts: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  droppedTitle: { textDecorationLine: 'line-through' },
  dropButton: { marginRight: -SPACING.md },
});
