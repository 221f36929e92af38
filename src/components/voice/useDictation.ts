import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../context/appContext';
import { useEditor } from '../../context/editorContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useFeedback } from '../../hooks/useFeedback';
import { createDictationStore } from '../../stores/voice/dictationStore';
import { getRecognitionHints } from '../../voice/recognitionHints';

export type Dictation = ReturnType<typeof useDictation>;

/** Appends speech to `text`. The microphone is released on unmount and in the background. */
export function useDictation(text: string, onChangeText: (text: string) => void) {
  const { speech } = useServices();
  const editor = useEditor();
  const { requestConfirmation } = useFeedback();
  const [store] = useState(() =>
    createDictationStore(speech, (audioRecipient) =>
      requestConfirmation({
        title: 'Send your voice for recognition?',
        message: `This device can't promise to recognise English by itself, so your audio may go to ${audioRecipient}. Lintel receives none of it. You can type instead.`,
        confirmLabel: 'Allow',
        cancelLabel: 'Type instead',
      }),
    ),
  );
  const { status, recognizer, failure, interimLength, start, stop, abort, checkReadiness } =
    useStore(store);

  useEffect(() => abort, [abort]);

  // Android reports its permission dialog as the background, so a pending start is left alone.
  useAppStateChange((appState) => {
    if (appState === 'background' && store.getState().status !== 'starting') abort();
  });

  function toggleListening() {
    if (status === 'listening') return stop();
    if (status === 'stopping') return abort();
    Keyboard.dismiss();
    void start({ text, onChangeText, vocabulary: getRecognitionHints(editor.getState().model) });
  }

  return {
    isListening: status === 'listening' || status === 'stopping',
    recognizer,
    failure,
    interimLength,
    toggleListening,
    abort,
    checkReadiness,
  };
}
