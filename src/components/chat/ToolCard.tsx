import { View } from 'react-native';

import { hasRemainingChange } from '../../agents/batchSummary';
import type { AppliedBatch } from '../../agents/chat';
import { useStores } from '../../context/appContext';
import { useEditor, useEditorState } from '../../context/editorContext';
import { undoBatch } from '../../stores/agents/batchUndo';
import { createStyleHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ToolCardProps {
  messageId: string;
  batch: AppliedBatch;
  /** Called when the card shows its changes on the canvas. */
  onReveal?: () => void;
}

export function ToolCard({ messageId, batch, onReveal }: ToolCardProps) {
  const styles = useStyles();
  const stores = useStores();
  const editor = useEditor();
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  const { title, detail, diff } = batch;
  const isReverted = useEditorState(({ model }) => !!diff && !hasRemainingChange(model, diff));
  const isUndone = batch.isUndone || isReverted;

  function revealChanges() {
    onReveal?.();
    const { model, setActiveView, setSelection, requestReveal, revealRecord } = editor.getState();
    const items = [
      ...(diff?.nodes ?? []).flatMap(({ id }) => model.nodes.get(id) ?? []),
      ...(diff?.connections ?? []).flatMap(({ id }) => model.connections.get(id) ?? []),
    ];
    const viewId = items[0]?.viewId;
    if (viewId === undefined) {
      const change = diff?.elements[0] ?? diff?.views[0];
      if (change) revealRecord(change.id);
      return;
    }
    const ids = items.filter((item) => item.viewId === viewId).map(({ id }) => id);
    setActiveView(viewId);
    setSelection(ids);
    requestReveal(ids);
  }

  const summary = (
    <>
      <Icon
        name={isUndone ? 'arrow-undo-circle-outline' : 'checkmark-circle'}
        size={18}
        color={isUndone ? 'mutedText' : 'success'}
      />
      <View style={styles.texts}>
        <AppText
          variant="emphasis"
          color={isUndone ? 'mutedText' : 'primaryText'}
          numberOfLines={2}
          style={isUndone && styles.struck}
        >
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="caption" color="mutedText" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </View>
    </>
  );

  const isRevertible = diff !== undefined && !isUndone;
  return (
    <View style={[styles.card, !isUndone && styles.applied]}>
      {isRevertible ? (
        <Touchable
          aria-label={`Show on the view: ${title} ${detail}`}
          onPress={revealChanges}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      {isRevertible && (
        <Button
          variant="link"
          label="Undo"
          aria-label={`Undo: ${title}`}
          disabled={isReadOnly}
          onPress={() => void undoBatch(editor, messageId, stores)}
        />
      )}
      {isUndone && (
        <AppText variant="label" color="mutedText">
          {batch.isUndone ? 'Undone' : 'Reverted'}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
  },
  applied: { backgroundColor: colors.insetBackground },
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm + 2,
  },
  texts: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
