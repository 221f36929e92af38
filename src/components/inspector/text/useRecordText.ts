import { useEffect, useRef, useState } from 'react';

import { useEditor, useEditorState } from '../../../context/editorContext';
import { useShowRejection } from '../../../hooks/useExecute';
import {
  buildSetTextCommand,
  getRecordText,
  type TextFieldName,
} from '../../../model/editing/recordText';

const DUPLICATE_NAME_ERROR = 'These two are already connected that way. Use another name.';

interface Edit {
  typedText: string;
  /** What the model made of `typedText`: a name is trimmed, and a blank one is replaced. */
  storedText: string;
  maxLength: number;
  /** Why the model does not hold `typedText`. */
  error?: string;
}

/**
 * Binds an input to a record's text. Every keystroke is written to the model, so there is never
 * unsaved text to lose, and the keystrokes up to `endEdit` share one undo step.
 */
export function useRecordText(recordId: string, field: TextFieldName) {
  const editor = useEditor();
  const showRejection = useShowRejection();
  const model = useEditorState((state) => state.model);
  const stepIdRef = useRef<string>(undefined);
  const [lastEdit, setLastEdit] = useState<Edit>();

  const stored = getRecordText(model, recordId, field);
  const { text, translations, limit } = stored;
  // A change from outside, such as Undo or an inline rename, replaces what was typed.
  const edit = lastEdit?.storedText === text ? lastEdit : undefined;
  const maxLength = edit?.maxLength ?? stored.maxLength;

  function endEdit(): void {
    stepIdRef.current = undefined;
    setLastEdit(undefined);
  }

  const isTyping = lastEdit !== undefined;
  useEffect(
    () => (isTyping ? editor.getState().registerTextInput({ commit: endEdit }) : undefined),
    [editor, isTyping],
  );

  /** "Order" can be on the way to "Order lines", so it stays in the input and out of the model. */
  function holdDuplicateName(typedText: string): void {
    const result = editor.getState().amendStep(stepIdRef.current, []);
    stepIdRef.current = result.stepId;
    const storedText = getRecordText(result.model, recordId, field).text;
    setLastEdit({ typedText, storedText, maxLength, error: DUPLICATE_NAME_ERROR });
  }

  function changeText(typedText: string): void {
    const command = buildSetTextCommand(model, recordId, field, typedText);
    const result = editor.getState().amendStep(stepIdRef.current, [command]);
    const [rejection] = result.rejections;
    if (rejection?.code === 'duplicateRelationship') return holdDuplicateName(typedText);
    if (rejection) return showRejection(rejection);
    stepIdRef.current = result.stepId;
    const storedText = getRecordText(result.model, recordId, field).text;
    setLastEdit({ typedText, storedText, maxLength });
  }

  return {
    text: edit?.typedText ?? text,
    error: edit?.error,
    translations,
    limit,
    maxLength,
    changeText,
    endEdit,
  };
}
