import { useState } from 'react';
import { View } from 'react-native';

import { buildTable } from '../../../analysis/tables/buildTable';
import { ElementTile } from '../../../canvas/ElementTile';
import { useEditor } from '../../../context/editorContext';
import { useExecute } from '../../../hooks/useExecute';
import { useFeedback } from '../../../hooks/useFeedback';
import { ensureElement } from '../../../model/editing/ensure';
import { MAX_NAME_LENGTH } from '../../../model/limits';
import type { SavedElementTable } from '../../../model/savedTable';
import { ELEMENT_DEFINITIONS, type ElementType } from '../../../notation/elementTypes';
import { createStyleHook } from '../../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/tokens';
import { ElementTypeSheet } from '../../editor/ElementTypeSheet';
import { AppTextInput } from '../../ui/AppTextInput';
import { Button } from '../../ui/Button';
import { LISTED_TYPES } from '../TypeSheet';

interface AddRowProps {
  definition: SavedElementTable;
  onAdd(elementId: string): void;
}

/** Return adds the typed name and keeps the field open, so that a list is entered without a tap. */
export function AddRow({ definition, onAdd }: AddRowProps) {
  const styles = useStyles();
  const editor = useEditor();
  const execute = useExecute();
  const { showToast } = useFeedback();
  const [type, setType] = useState<ElementType>();
  const [isChoosingType, setIsChoosingType] = useState(false);
  const [name, setName] = useState('');
  const types = definition.elementTypes.length > 0 ? definition.elementTypes : LISTED_TYPES;
  const onlyType = types.length === 1 ? types[0] : undefined;
  const getNoun = (elementType?: ElementType) =>
    elementType ? ELEMENT_DEFINITIONS[elementType].label.toLowerCase() : 'element';

  /** Returns false when the element was refused, which keeps its name in the field. */
  function addElement(elementType: ElementType): boolean {
    const request = { type: elementType, name };
    const { id, isExisting, commands } = ensureElement(editor.getState().model, request);
    const { model, rejections } = execute(commands);
    if (rejections.some(Boolean)) return false;
    const isHidden =
      !!definition.filters?.length &&
      !buildTable(model, definition).rows.some(({ element }) => element.id === id);
    if (isExisting || isHidden)
      showToast({
        tone: 'info',
        title: isExisting ? `“${name.trim()}” is already in the model` : `Added “${name.trim()}”`,
        detail: isHidden ? 'A filter hides its row.' : undefined,
      });
    setName('');
    onAdd(id);
    return true;
  }

  if (type && types.includes(type)) {
    const isBlank = name.trim() === '';
    return (
      <View style={[styles.row, styles.form]}>
        <ElementTile type={type} size={28} />
        <AppTextInput
          aria-label={`Name of the new ${getNoun(type)}`}
          placeholder="Name, then Return for the next"
          autoFocus
          autoCorrect={false}
          value={name}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          style={styles.input}
          onFocus={() => editor.getState().textInput?.commit()}
          onChangeText={setName}
          onSubmitEditing={() => (isBlank ? setType(undefined) : addElement(type))}
        />
        <Button
          label="Done"
          variant="link"
          onPress={() => (isBlank || addElement(type)) && setType(undefined)}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Button
        label={`Add ${getNoun(onlyType)}`}
        icon="add"
        variant="link"
        onPress={() => (onlyType ? setType(onlyType) : setIsChoosingType(true))}
      />
      {isChoosingType && (
        <ElementTypeSheet
          title="Type of the new rows"
          types={types}
          onSelect={(chosenType) => {
            setIsChoosingType(false);
            setType(chosenType);
          }}
          onClose={() => setIsChoosingType(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    marginTop: -1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  form: { gap: SPACING.md },
  input: {
    flex: 1,
    maxWidth: 420,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.md,
    borderColor: colors.accent,
  },
}));
