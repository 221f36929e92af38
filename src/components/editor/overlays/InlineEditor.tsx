import { useState } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useEditor, useEditorState } from '../../../context/editorContext';
import { useAppStateChange } from '../../../hooks/useAppStateChange';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { findRejection } from '../../../model/commands/applyCommands';
import { describeRejection } from '../../../model/commands/rejection';
import {
  buildSetTextCommand,
  getRecordText,
  isMultilineText,
  type TextFieldName,
} from '../../../model/editing/recordText';
import type { Model } from '../../../model/records';
import { getLayer } from '../../../notation/elementTypes';
import type { ThemeColors } from '../../../theme/colors';
import { createStyleHook, useColors } from '../../../theme/theme';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_STYLES } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { AppTextInput } from '../../ui/AppTextInput';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useWorkspace, useWorkspaceState } from '../workspace/workspaceContext';

const SINGLE_LINE_WIDTH = 180;
/** Covers the selection outline too. */
const COVER_MARGIN = 8;
const MAX_COVERED_SIZE = { width: 260, height: 110 };

/** Makes the editor look like the element that it covers. A larger node keeps a plain field. */
function getNodeCoverStyle(
  model: Model,
  itemId: string,
  zoom: number,
  colors: ThemeColors,
): ViewStyle {
  const node = model.nodes.get(itemId);
  const element = model.elements.get(node?.elementId);
  if (!node || !element) return { width: SINGLE_LINE_WIDTH };
  const width = node.width * zoom + 2 * COVER_MARGIN;
  const height = node.height * zoom + 2 * COVER_MARGIN;
  if (width > MAX_COVERED_SIZE.width || height > MAX_COVERED_SIZE.height)
    return { width: SINGLE_LINE_WIDTH };
  return {
    width: Math.max(width, SINGLE_LINE_WIDTH),
    minHeight: height,
    backgroundColor: colors.layers[getLayer(element.type)].fill,
  };
}

function getFieldLabel(model: Model, itemId: string, field: TextFieldName): string {
  if (field === 'description') return 'Description';
  return model.nodes.get(itemId)?.kind === 'note' ? 'Note' : 'Name';
}

/** Says while the user types why the text would not be kept, such as a label that is a duplicate. */
function DraftError() {
  const styles = useStyles();
  const draft = useWorkspaceState((state) => state.draft);
  const model = useEditorState((state) => state.model);
  const tier = useEditorState((state) => state.tier);
  if (!draft?.isChanged) return null;
  const command = buildSetTextCommand(model, draft.itemId, draft.field, draft.text);
  const rejection = findRejection(model, [command], tier);
  if (!rejection) return null;
  return (
    <AppText variant="caption" color="error" role="alert" style={styles.error}>
      {describeRejection(rejection).title}
    </AppText>
  );
}

/** Edits a text of a node or connection on the canvas. Leaving the input keeps what was typed. */
export function InlineEditor({ itemId, field }: { itemId: string; field: TextFieldName }) {
  const styles = useStyles();
  const editor = useEditor();
  const workspace = useWorkspace();
  const [model] = useState(editor.getState().model);
  const colors = useColors();
  const zoom = useWorkspaceState((state) => state.zoom);
  const label = getFieldLabel(model, itemId, field);

  function finishOwnEdit(): void {
    // The blur of a replaced editor can arrive after the next edit has started.
    const { draft, finishTextEdit } = workspace.getState();
    if (draft?.itemId === itemId && draft.field === field) finishTextEdit();
  }

  // Android keeps the input focused after its back button has hidden the keyboard.
  useHardwareBack(finishOwnEdit);

  // The system can end a background process, and only committed text is saved.
  useAppStateChange((status) => {
    if (status === 'background') finishOwnEdit();
  });

  const { text, maxLength } = getRecordText(model, itemId, field);
  const inputProps = {
    'aria-label': `Edit ${label.toLowerCase()}`,
    autoFocus: true,
    defaultValue: text,
    maxLength,
    disableFullscreenUI: true,
    onChangeText: workspace.getInitialState().setDraftText,
    onBlur: finishOwnEdit,
  };

  if (!isMultilineText(model, itemId, field)) {
    return (
      <Card isFloating style={[styles.frame, getNodeCoverStyle(model, itemId, zoom, colors)]}>
        <AppTextInput
          {...inputProps}
          placeholder={label}
          selectTextOnFocus
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={finishOwnEdit}
          style={styles.singleLine}
        />
        <DraftError />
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
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    fontFamily: FONT_FAMILIES.medium,
    textAlign: 'center',
  },
  error: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm, textAlign: 'center' },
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
