import { useState } from 'react';
import { View } from 'react-native';

import { useEditor } from '../../context/editorContext';
import {
  getItemText,
  getMaxTextLength,
  isMultilineText,
  type TextField,
} from '../../model/editing/itemText';
import type { Model } from '../../model/records';
import { createStyleHook } from '../../theme/theme';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_STYLES } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { useWorkspace } from './workspaceContext';

function getFieldLabel(model: Model, itemId: string, field: TextField): string {
  if (field === 'description') return 'Description';
  if (model.connections.has(itemId)) return 'Label';
  return model.nodes.get(itemId)?.kind === 'note' ? 'Note' : 'Name';
}

/** Edits a text of a node or connection on the canvas. Leaving the input keeps what was typed. */
export function InlineEditor({ itemId, field }: { itemId: string; field: TextField }) {
  const styles = useStyles();
  const editor = useEditor();
  const workspace = useWorkspace();
  const [model] = useState(editor.getState().model);
  const label = getFieldLabel(model, itemId, field);

  function finishOwnEdit(): void {
    // The blur of a replaced editor can arrive after the next edit has started.
    const { draft, finishTextEdit } = workspace.getState();
    if (draft?.itemId === itemId && draft.field === field) finishTextEdit();
  }

  const inputProps = {
    'aria-label': `Edit ${label.toLowerCase()}`,
    autoFocus: true,
    defaultValue: getItemText(model, itemId, field),
    maxLength: getMaxTextLength(model, itemId, field),
    disableFullscreenUI: true,
    onChangeText: workspace.getInitialState().setDraftText,
    onBlur: finishOwnEdit,
  };

  if (!isMultilineText(model, itemId, field)) {
    return (
      <Card isFloating style={styles.frame}>
        <AppTextInput
          {...inputProps}
          placeholder={label}
          selectTextOnFocus
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={finishOwnEdit}
          style={styles.singleLine}
        />
      </Card>
    );
  }
  return (
    <Card isFloating style={styles.frame}>
      <View style={styles.header}>
        <AppText variant="label" color="mutedText">
          {label}
        </AppText>
        <Button variant="link" label="Done" onPress={finishOwnEdit} />
      </View>
      <AppTextInput {...inputProps} multiline style={styles.multiline} />
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { borderColor: colors.selectionStroke, borderWidth: 2, borderRadius: RADIUS.md },
  singleLine: {
    width: 200,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    fontFamily: FONT_FAMILIES.medium,
    textAlign: 'center',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
  },
  multiline: {
    width: 280,
    height: 100,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
    lineHeight: TEXT_STYLES.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
