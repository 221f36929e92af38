import { useState } from 'react';

import { useEditor } from '../../context/editorContext';
import type { EditorStore } from '../../stores/editor/editorStore';

const draftsByEditor = new WeakMap<EditorStore, string>();

/** The text outlives the sheet, so that closing it by accident loses nothing. */
export function useTranscript(): [transcript: string, setTranscript: (text: string) => void] {
  const editor = useEditor();
  const [transcript, setTranscript] = useState(draftsByEditor.get(editor) ?? '');
  return [
    transcript,
    (text) => {
      draftsByEditor.set(editor, text);
      setTranscript(text);
    },
  ];
}
